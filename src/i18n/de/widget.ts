import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  moreEvents: '+{{eventCount}} mehr',
  nextDay: 'Danach: {{day}}, {{time}}',
  noEvents: 'Es steht nichts an',
  openApp: 'Öffne Belfry, um deinen Stundenplan zu sehen',
};
