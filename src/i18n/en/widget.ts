export const widget = {
  moreEvents: '+{{eventCount}} more',
  nextDay: 'Next: {{day}}, {{time}}',
  noEvents: 'Nothing coming up',
  openApp: 'Open Belfry to see your schedule',
};
