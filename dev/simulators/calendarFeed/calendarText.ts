export const VIENNA_OBSERVANCES = [
  'BEGIN:STANDARD',
  'DTSTART:19961027T030000',
  'TZOFFSETFROM:+0200',
  'TZOFFSETTO:+0100',
  'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:19810329T020000',
  'TZOFFSETFROM:+0100',
  'TZOFFSETTO:+0200',
  'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU',
  'END:DAYLIGHT',
];

/** `yyyyMMddTHHmmss` */
export function formatDateTime(wallTimeMs: number): string {
  return new Date(wallTimeMs).toISOString().replace(/[-:]|\..*/g, '');
}

export function renderComponent(name: string, lines: string[]): string {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function renderCalendar(
  components: string[],
  productId = '-//Belfry//Simulator//EN',
): string {
  return `${renderComponent('VCALENDAR', ['VERSION:2.0', `PRODID:${productId}`, ...components])}\r\n`;
}
