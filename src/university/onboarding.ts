import type { AccountScope } from '../services/scopes';

export function needsOnboarding(_account: AccountScope): boolean {
  return false;
}
