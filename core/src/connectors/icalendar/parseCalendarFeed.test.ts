import { describe, expect, it } from 'vitest';

import {
  PARSE_OPTIONS,
  parseEvents,
  parseStarts,
  renderEvent,
  renderFeed,
} from './fixtures/feedText';
import { parseCalendarFeed } from './parseCalendarFeed';

const START = 'DTSTART:20270301T090000Z';
const SERIES = renderEvent('UID:s', START, 'RRULE:FREQ=WEEKLY;COUNT=3', 'SUMMARY:Logic');
const parseIds = (...lines) => parseEvents(...lines).map((event) => event.externalId);

describe('external ids', () => {
  it('omit the download time of a TISS UID', () => {
    const event = renderEvent('UID:20240303T172756Z-4743490@tiss.example', START);

    expect(parseIds(event)).toEqual(['4743490@tiss.example']);
  });

  it("keep the timestamp in another producer's UID", () => {
    expect(parseIds(renderEvent('UID:20240303T172756Z-1@host', START))).toEqual([
      '20240303T172756Z-1@host',
    ]);
  });

  it.each([
    'RECURRENCE-ID:20270308T090000Z',
    'RECURRENCE-ID;TZID=Europe/Vienna:20270308T100000',
    'RECURRENCE-ID;VALUE=DATE:20270308',
  ])('stay the same when %s moves an occurrence', (recurrenceId) => {
    const override = renderEvent('UID:s', recurrenceId, 'DTSTART:20270310T150000Z');

    expect(parseIds(SERIES, override)).toEqual(parseIds(SERIES));
  });

  it('differ for events with one UID, title and start', () => {
    const events = ['A', 'B'].map((room) => renderEvent('UID:s', START, `LOCATION:${room}`));

    expect(new Set(parseIds(...events)).size).toBe(2);
  });
});

describe('revisions and overrides', () => {
  it('lists a repeated VEVENT once', () => {
    expect(parseEvents(SERIES, SERIES)).toHaveLength(3);
  });

  it('takes the highest SEQUENCE', () => {
    const revision = renderEvent('UID:s', 'SEQUENCE:2', 'DTSTART:20270302T090000Z');

    expect(parseStarts(revision, renderEvent('UID:s', 'SEQUENCE:1', START))).toEqual([
      '2027-03-02T09:00:00Z',
    ]);
  });

  it('keeps an override without its series', () => {
    expect(parseStarts(renderEvent('UID:s', 'RECURRENCE-ID:20270308T090000Z', START))).toEqual([
      '2027-03-01T09:00:00Z',
    ]);
  });

  it('omits an occurrence that moved out of the range', () => {
    const override = renderEvent(
      'UID:s',
      'RECURRENCE-ID:20270308T090000Z',
      'DTSTART:20290101T090000Z',
    );

    expect(parseStarts(SERIES, override)).toEqual(['2027-03-01T09:00:00Z', '2027-03-15T09:00:00Z']);
  });

  it("gives a bare cancellation the series' title", () => {
    const override = renderEvent('UID:s', 'RECURRENCE-ID:20270308T090000Z', 'STATUS:CANCELLED');

    expect(parseEvents(SERIES, override)[1]).toMatchObject({ title: 'Logic', cancelled: true });
  });

  it('applies RANGE=THISANDFUTURE to the later occurrences', () => {
    const override = renderEvent(
      'UID:s',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T090000Z',
      'DTSTART:20270308T110000Z',
    );

    expect(parseStarts(SERIES, override)).toEqual([
      '2027-03-01T09:00:00Z',
      '2027-03-08T11:00:00Z',
      '2027-03-15T11:00:00Z',
    ]);
  });
});

it.each([
  ['a blank LOCATION', 'LOCATION: ', { room: null }],
  ['a line break', 'LOCATION:HS 1\\nMain Building', { room: 'HS 1\nMain Building' }],
  ['an empty continuation line', 'SUMMARY:Lo\r\n\tgic\r\n\t', { title: 'Logic' }],
  ['an unfolded line', 'DESCRIPTION:Bring\r\na pen; no notes\r\nSUMMARY:Logic', { title: 'Logic' }],
  [
    'unfolded text that resembles BEGIN and END',
    'DESCRIPTION:Times\r\nEnd: 12:00\r\nBegin: at noon\r\nSUMMARY:Logic',
    { title: 'Logic' },
  ],
  ['several CATEGORIES', 'CATEGORIES:A\\, B,C\r\nCATEGORIES:D', { categories: ['A, B', 'C', 'D'] }],
  [
    "an alarm's DESCRIPTION",
    'BEGIN:VALARM\r\nDESCRIPTION:Soon\r\nEND:VALARM',
    { description: null },
  ],
])('reads an event with %s', (_, line, expected) => {
  expect(parseEvents(renderEvent(START, line))).toMatchObject([expected]);
});

it('reads a feed that wraps each event in its own VCALENDAR', () => {
  const calendars = Array.from({ length: 200 }, (_, index) =>
    renderFeed(renderEvent(`UID:${index}`, 'DTSTART;TZID=Europe/Berlin:20270301T090000')),
  );

  expect(parseCalendarFeed(calendars.join('\r\n'), PARSE_OPTIONS).events).toHaveLength(200);
});

describe('damaged feeds', () => {
  it.each([
    ['DTSTART:20270230T090000Z'],
    ['SUMMARY:No start'],
    [START, 'DTEND:soon'],
    [START, 'RRULE:FREQ=SOMETIMES'],
    [START, 'SUMMARY;X="a:b'],
  ])('skips the event %j %j and reports the feed as incomplete', (...lines) => {
    const result = parseCalendarFeed(
      renderFeed(renderEvent(...lines), renderEvent('UID:valid', START)),
      PARSE_OPTIONS,
    );

    expect(result).toMatchObject({ isComplete: false, events: [{ externalId: 'valid' }] });
  });

  it.each([
    ['empty text', '', 'not-icalendar'],
    ['a feed without a readable event', renderFeed(renderEvent('DTSTART:soon')), 'not-icalendar'],
    ['a feed without its end', `BEGIN:VCALENDAR\r\n${SERIES}`, 'truncated'],
    ['more than 5 MB of UTF-8', renderFeed(`X-PADDING:${'ä'.repeat(2_700_000)}`), 'too-large'],
  ])('refuses %s', (_, text, error) => {
    expect(parseCalendarFeed(text, PARSE_OPTIONS)).toEqual({ ok: false, error });
  });

  it('accepts a calendar without events', () => {
    expect(parseEvents()).toEqual([]);
  });
});

describe('recurrence limits', () => {
  it('accepts 20,000 occurrences', () => {
    expect(parseEvents(renderEvent(START, 'RRULE:FREQ=MINUTELY;COUNT=20000'))).toHaveLength(20_000);
  });

  it.each(['FREQ=MINUTELY;COUNT=20001', 'FREQ=SECONDLY', 'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30'])(
    'refuses %s',
    (rule) => {
      const result = parseCalendarFeed(
        renderFeed(renderEvent(START, `RRULE:${rule}`)),
        PARSE_OPTIONS,
      );

      expect(result).toEqual({ ok: false, error: 'too-many-events' });
    },
  );

  it.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
    'FREQ=WEEKLY;INTERVAL=999999999999',
    'FREQ=YEARLY;INTERVAL=999999999999',
  ])('gives only DTSTART for %s', (rule) => {
    expect(parseStarts(renderEvent(START, `RRULE:${rule}`))).toEqual(['2027-03-01T09:00:00Z']);
  });
});
