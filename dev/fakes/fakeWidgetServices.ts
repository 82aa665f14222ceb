import type { WidgetServices } from '../../src/services/widget';

export function createFakeWidgetServices(): WidgetServices {
  return {};
}
