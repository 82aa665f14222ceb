import { describe, expect, it } from 'vitest';

import { parseEvents, parseStarts, renderEvent } from './fixtures/feedText';

function renderOutlookZone(tzid) {
  return [
    `BEGIN:VTIMEZONE\nTZID:${tzid}`,
    'BEGIN:STANDARD\nDTSTART:16010101T020000\nTZOFFSETFROM:-0400\nTZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11\nEND:STANDARD',
    'BEGIN:DAYLIGHT\nDTSTART:16010101T020000\nTZOFFSETFROM:-0500\nTZOFFSETTO:-0400',
    'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3\nEND:DAYLIGHT',
    'END:VTIMEZONE',
  ].join('\n');
}

describe('time zones', () => {
  it.each([
    ['Eastern Standard Time', '2027-07-01T13:00:00Z'],
    ['"GMT Standard Time"', '2027-07-01T08:00:00Z'],
    ['India Standard Time', '2027-07-01T03:30:00Z'],
    ['/mozilla.org/20070129_1/America/Chicago', '2027-07-01T14:00:00Z'],
    ['"(UTC+01:00) Amsterdam, Berlin, Vienna"', '2027-07-01T07:00:00Z'],
    ['Customized Time Zone', '2027-07-01T07:00:00Z'],
    ['campus-2027', '2027-07-01T07:00:00Z'],
    ['GMT-0500', '2027-07-01T14:00:00Z'],
    ['UTC-08', '2027-07-01T17:00:00Z'],
    ['UTC', '2027-07-01T09:00:00Z'],
  ])('resolves TZID=%s without a VTIMEZONE', (tzid, expected) => {
    expect(parseStarts(renderEvent(`DTSTART;TZID=${tzid}:20270701T090000`))).toEqual([expected]);
  });

  it.each(['Customized Time Zone', '(UTC-05:00) Eastern Time (US & Canada)'])(
    'follows the VTIMEZONE of %s across daylight saving',
    (tzid) => {
      const event = renderEvent(
        `DTSTART;TZID="${tzid}":20270311T090000`,
        'RRULE:FREQ=WEEKLY;UNTIL=20270318T130000Z',
      );

      expect(parseStarts(event, renderOutlookZone(tzid))).toEqual([
        '2027-03-11T14:00:00Z',
        '2027-03-18T13:00:00Z',
      ]);
    },
  );

  it('reads floating times in X-WR-TIMEZONE', () => {
    const event = renderEvent('DTSTART;VALUE=DATE-TIME:20270301T090000');

    expect(parseStarts('X-WR-TIMEZONE:Asia/Tokyo', event)).toEqual(['2027-03-01T00:00:00Z']);
  });

  it('reads all-day events in timeZone despite X-WR-TIMEZONE', () => {
    expect(parseStarts('X-WR-TIMEZONE:Asia/Tokyo', renderEvent('DTSTART:20270301'))).toEqual([
      '2027-02-28T23:00:00Z',
    ]);
  });
});

it.each([
  ['DTSTART;VALUE=DATE:20270301', 'DTEND;VALUE=DATE:20270301', '2027-03-01T23:00:00Z'],
  ['DTSTART;VALUE=DATE:20261220', 'DTEND;VALUE=DATE:20270107', '2027-01-06T23:00:00Z'],
  ['DTSTART:20270327T120000', 'DURATION:P1D', '2027-03-28T10:00:00Z'],
  ['DTSTART:20270327T120000', 'DURATION:PT24H', '2027-03-28T11:00:00Z'],
  ['DTSTART:20270301T090000', 'DTEND:20270301T100000Z', '2027-03-01T10:00:00Z'],
  ['DTSTART:20270301T090000Z', 'DTEND:20270301T080000Z', '2027-03-01T09:00:00Z'],
  ['DTSTART:20270301T090000Z', 'DURATION:PT', '2027-03-01T09:00:00Z'],
])('ends %s with %s at %s', (start, end, endsAt) => {
  expect(parseEvents(renderEvent(start, end))).toMatchObject([{ endsAt }]);
});

it('reads an UNTIL without Z in the zone of the series', () => {
  const event = renderEvent(
    'DTSTART;TZID=America/Toronto:20270301T180000',
    'RRULE:FREQ=WEEKLY;UNTIL=20270308T180000',
  );

  expect(parseStarts(event)).toEqual(['2027-03-01T23:00:00Z', '2027-03-08T23:00:00Z']);
});

it("removes the day's class for an EXDATE with another time and a trailing comma", () => {
  const event = renderEvent(
    'DTSTART;TZID=Europe/Berlin:20270301T101500',
    'RRULE:FREQ=WEEKLY;COUNT=2;',
    'EXDATE:20270308T000000Z,',
  );

  expect(parseStarts(event)).toEqual(['2027-03-01T09:15:00Z']);
});

it('ignores the EXDATE values of a UTC series that match no occurrence', () => {
  const event = renderEvent(
    'DTSTART:20270322T020000Z',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'EXDATE:20270405T020000Z,20260101T020000Z,20270329T060000Z',
  );

  expect(parseStarts(event)).toEqual(['2027-03-22T02:00:00Z', '2027-03-29T02:00:00Z']);
});

it('gives an RDATE period its own end', () => {
  const event = renderEvent('DTSTART:20270301T090000Z', 'RDATE;VALUE=PERIOD:20270302T090000Z/PT3H');

  expect(parseEvents(event)[1]).toMatchObject({
    startsAt: '2027-03-02T09:00:00Z',
    endsAt: '2027-03-02T12:00:00Z',
  });
});

it('lists a start that RDATE repeats once', () => {
  expect(parseStarts(renderEvent('DTSTART:20270301T090000Z', 'RDATE:20270301T090000Z'))).toEqual([
    '2027-03-01T09:00:00Z',
  ]);
});
