import { createEventRecord } from '../../dev/seed/records';
import { resolveEvent } from '../../src/calendar/events';

/** `start` and `end` are ISO 8601 instants. */
export function parseTimes(start, end) {
  return { startsAt: Date.parse(start), endsAt: Date.parse(end) };
}

/** `getJanuaryTimes(12, '10:15', '11:45')` is on Tuesday, 12 January 2027, in Vienna. */
export function getJanuaryTimes(day, startTime, endTime) {
  return parseTimes(`2027-01-${day}T${startTime}+01:00`, `2027-01-${day}T${endTime}+01:00`);
}

export function createCalendarEvent(fields) {
  return { ...resolveEvent(createEventRecord('user', fields), new Map()), ...fields };
}

export function createCalendarData(events, properties = {}) {
  return { events, coursework: [], countryCode: null, timeZone: 'Europe/Vienna', ...properties };
}

export const TERM_BREAK = createCalendarEvent({
  title: 'Term break',
  allDay: true,
  ...parseTimes('2026-12-01T00:00+01:00', '2027-03-01T00:00+01:00'),
});
