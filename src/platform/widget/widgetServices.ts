import type { WidgetServices } from '../../services/widget';

export function createWidgetServices(): WidgetServices {
  return {};
}
