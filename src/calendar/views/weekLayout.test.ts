import { describe, expect, it } from 'vitest';

import {
  createCalendarData,
  createCalendarEvent,
  getJanuaryTimes,
  parseTimes,
  TERM_BREAK,
} from '../../../test/support/calendarData';
import { buildCalendarDays } from '../calendarDays';
import { layOutAllDayBars } from './allDayLayout';
import { layOutWeek, selectWeekDays } from './weekLayout';

function buildWeek(eventFields, firstDate = '2027-01-11') {
  const events = eventFields.map((fields) => createCalendarEvent(fields));
  return buildCalendarDays(createCalendarData(events), { firstDate, dayCount: 7 });
}

function layOutEvents(eventFields, firstDate) {
  return layOutWeek(buildWeek(eventFields, firstDate), 'Europe/Vienna');
}

const OVERNIGHT_TIMES = parseTimes('2027-01-11T22:00+01:00', '2027-01-12T02:00+01:00');

describe('layOutWeek', () => {
  it('shows 08:00 to 18:00 in an empty week', () => {
    expect(layOutEvents([]).hours).toEqual({ start: 8, end: 18 });
  });

  it('extends the hours to early and late classes', () => {
    const events = [getJanuaryTimes(11, '07:30', '09:00'), getJanuaryTimes(12, '19:00', '21:15')];

    expect(layOutEvents(events).hours).toEqual({ start: 7, end: 22 });
  });

  it('puts overlapping events side by side, and gives a later one the full width', () => {
    const { columns } = layOutEvents([
      getJanuaryTimes(11, '09:00', '12:00'),
      getJanuaryTimes(11, '09:30', '10:30'),
      getJanuaryTimes(11, '10:30', '11:30'),
      getJanuaryTimes(11, '12:00', '13:00'),
    ]);

    expect(columns[0].blocks).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  it('splits an overnight event at midnight', () => {
    const blocks = layOutEvents([OVERNIGHT_TIMES]).columns.flatMap((column) => column.blocks);

    expect(blocks).toMatchObject([
      { start: 22, end: 24 },
      { start: 0, end: 2 },
    ]);
  });

  it('opens at the morning although an overnight event extends the hours', () => {
    expect(layOutEvents([OVERNIGHT_TIMES])).toMatchObject({ hours: { start: 0 }, initialHour: 8 });
  });

  it('gives an event without duration at 23:59 a block inside the day', () => {
    const { columns } = layOutEvents([getJanuaryTimes(11, '23:59', '23:59')]);

    expect(columns[0].blocks).toMatchObject([{ start: 23.5, end: 24 }]);
  });

  it('positions by the wall clock on the day that daylight saving starts', () => {
    const times = parseTimes('2027-03-28T10:00+02:00', '2027-03-28T11:00+02:00');

    const { columns } = layOutEvents([times], '2027-03-28');

    expect(columns[0].blocks).toMatchObject([{ start: 10, end: 11 }]);
  });
});

describe('selectWeekDays', () => {
  const listWeekendDates = (eventFields, today = '2027-01-12') =>
    selectWeekDays(buildWeek(eventFields), today)
      .slice(5)
      .map((day) => day.date);

  it('adds a weekend day that has an event', () => {
    expect(listWeekendDates([getJanuaryTimes(16, '09:00', '10:00')])).toEqual(['2027-01-16']);
  });

  it('adds a weekend day that is today', () => {
    expect(listWeekendDates([], '2027-01-17')).toEqual(['2027-01-17']);
  });

  it('adds no weekend for a term break', () => {
    expect(listWeekendDates([TERM_BREAK])).toEqual([]);
  });
});

describe('layOutAllDayBars', () => {
  it('draws a term break as one bar', () => {
    expect(layOutAllDayBars(buildWeek([TERM_BREAK]))).toMatchObject([[{ start: 0, end: 7 }]]);
  });

  it('gives a one-day event a lane before the breaks, and counts the omitted ones', () => {
    const fair = { title: 'Fair', allDay: true, ...getJanuaryTimes(13, '00:00', '24:00') };

    const lanes = layOutAllDayBars(buildWeek([TERM_BREAK, TERM_BREAK, TERM_BREAK, fair]));

    expect(lanes.map(([firstBar]) => firstBar)).toMatchObject([
      { event: { title: 'Fair' }, start: 2, end: 3 },
      { event: { title: 'Term break' } },
      { kind: 'overflow', count: 2 },
    ]);
  });
});
