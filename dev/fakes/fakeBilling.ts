import type { Billing } from '../../src/services/billing';

export function createFakeBilling(): Billing {
  return {};
}
