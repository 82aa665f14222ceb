import { describe, expect, it } from 'vitest';

import {
  createCalendarData,
  createCalendarEvent,
  getJanuaryTimes,
  parseTimes,
  TERM_BREAK,
} from '../../test/support/calendarData';
import { buildCalendarDay, buildCalendarDays } from './calendarDays';

function listEventDates(times, timeZone = 'Europe/Vienna') {
  const data = createCalendarData([createCalendarEvent(times)], { timeZone });
  return buildCalendarDays(data, { firstDate: '2027-01-01', dayCount: 365 })
    .filter((day) => day.timedEvents.length > 0)
    .map((day) => day.date);
}

describe('buildCalendarDays', () => {
  it.each([
    ['Pacific/Noumea', '2027-01-11T08:00+11:00', '2027-01-11'],
    ['America/Martinique', '2027-01-11T21:00-04:00', '2027-01-11'],
    ['Europe/Vienna', '2027-03-29T00:15+02:00', '2027-03-29'],
    ['Europe/Vienna', '2027-10-31T23:00+01:00', '2027-10-31'],
  ])('in %s puts a class at %s on %s', (timeZone, start, expectedDate) => {
    expect(listEventDates({ startsAt: Date.parse(start) }, timeZone)).toEqual([expectedDate]);
  });

  it('puts an overnight event on both days', () => {
    const times = parseTimes('2027-01-15T22:00+01:00', '2027-01-16T02:00+01:00');

    expect(listEventDates(times)).toEqual(['2027-01-15', '2027-01-16']);
  });

  it('keeps an event that ends at midnight out of the next day', () => {
    expect(listEventDates(getJanuaryTimes(15, '22:00', '24:00'))).toEqual(['2027-01-15']);
  });

  it('keeps an event without duration at midnight', () => {
    expect(listEventDates(getJanuaryTimes(15, '00:00', '00:00'))).toEqual(['2027-01-15']);
  });
});

describe('buildCalendarDay', () => {
  it.each(['America/Chicago', 'Asia/Tokyo'])(
    'keeps the date of a Vienna all-day event in %s',
    (timeZone) => {
      const event = createCalendarEvent({ allDay: true, ...getJanuaryTimes(13, '00:00', '24:00') });
      const data = createCalendarData([event], { timeZone });

      const days = ['2027-01-12', '2027-01-13', '2027-01-14'].map((date) =>
        buildCalendarDay(data, date),
      );

      expect(days.map((day) => day.allDayEvents.length)).toEqual([0, 1, 0]);
    },
  );

  it('treats a months-long event with clock times as all-day', () => {
    const day = buildCalendarDay(
      createCalendarData([{ ...TERM_BREAK, allDay: false }]),
      '2027-01-12',
    );

    expect(day).toMatchObject({ timedEvents: [], allDayEvents: [{ title: 'Term break' }] });
  });

  it('lists the deadlines before its midnight', () => {
    const coursework = [
      { id: 'today', dueAt: Date.parse('2027-01-12T23:59+01:00') },
      { id: 'tomorrow', dueAt: Date.parse('2027-01-13T00:00+01:00') },
      { id: 'undated', dueAt: null },
    ];

    const day = buildCalendarDay(createCalendarData([], { coursework }), '2027-01-12');

    expect(day.deadlines).toMatchObject([{ id: 'today' }]);
  });
});
