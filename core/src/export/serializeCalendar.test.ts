import { describe, expect, it } from 'vitest';

import { parseCalendarFeed } from '../connectors/icalendar/parseCalendarFeed';
import { serializeCalendar } from './serializeCalendar';

const OPTIONS = { timeZone: 'Europe/Vienna', nowMs: Date.parse('2027-01-08') };
const LECTURE = {
  uid: 'lecture@belfry',
  title: 'Linear Algebra',
  subtitle: 'Group 4',
  room: 'HS 8',
  startsAt: Date.parse('2027-01-12T10:15+01:00'),
  endsAt: Date.parse('2027-01-12T11:45+01:00'),
  allDay: false,
  cancelled: false,
};

function importEvents(text) {
  const range = { rangeStart: new Date('2027-01-01'), rangeEnd: new Date('2028-01-01') };
  return parseCalendarFeed(text, { ...OPTIONS, ...range }).events.map((event) => ({
    ...event,
    uid: event.externalId,
    subtitle: event.description,
    startsAt: Date.parse(event.startsAt),
    endsAt: Date.parse(event.endsAt),
  }));
}

describe('serializeCalendar', () => {
  it.each([
    ['a lecture', {}],
    ['a cancelled event', { cancelled: true }],
    ['an event without texts', { title: '', subtitle: null, room: null }],
    ['an event without duration', { endsAt: LECTURE.startsAt }],
    ['reserved characters', { title: 'C++; a, b: "c" \\n', room: 'Hall\nEND:VEVENT' }],
    ['a folded non-ASCII title', { title: 'Prüfung🎓線形代数'.repeat(20) }],
    [
      'all-day dates around a daylight-saving change',
      {
        allDay: true,
        startsAt: Date.parse('2027-03-27T00:00+01:00'),
        endsAt: Date.parse('2027-03-30T00:00+02:00'),
      },
    ],
  ])('writes %s so that it imports back unchanged', (_description, fields) => {
    const event = { ...LECTURE, ...fields };

    expect(importEvents(serializeCalendar([event], OPTIONS))).toMatchObject([event]);
  });

  it('keeps a carriage return from starting a property', () => {
    const text = serializeCalendar([{ ...LECTURE, title: 'A\rURL:x' }], OPTIONS);

    expect(text).toContain('SUMMARY:A\\nURL:x\r\n');
  });
});
