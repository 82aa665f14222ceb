import { overlapsRange } from '@belfry/core/import/overlapsRange';
import type { TimeRange } from '@belfry/core/model/primitives';
import { DAY_MS } from '@belfry/core/time/durations';
import { getOccupiedRange } from '@belfry/core/time/eventDates';
import { addLocalDays, getDayRange, type LocalDate } from '@belfry/core/time/localDate';

import type { CourseworkItem } from '../coursework/coursework';
import { isTimedEvent, type CalendarEvent } from './events';
import { listHolidays, type Holiday } from './holidays/holidays';

const MIN_LONG_EVENT_DURATION_MS = 4 * DAY_MS;

export interface CalendarData {
  events: CalendarEvent[];
  coursework: readonly CourseworkItem[];
  /** Null without a university. */
  countryCode: string | null;
  timeZone: string;
}

export interface DateSpan {
  firstDate: LocalDate;
  dayCount: number;
}

export interface CalendarDay {
  date: LocalDate;
  range: TimeRange;
  /** An overnight event is in both of its days. */
  timedEvents: CalendarEvent[];
  /** The shortest first. */
  allDayEvents: CalendarEvent[];
  deadlines: readonly CourseworkItem[];
  holidays: Holiday[];
}

function getDurationMs({ startsAt, endsAt }: TimeRange): number {
  return endsAt - startsAt;
}

export function compareDurations(first: TimeRange, second: TimeRange): number {
  return getDurationMs(first) - getDurationMs(second);
}

/** The events of `day` without long ones, such as a term break, which do not make a day busy. */
export function listBusyEvents(day: CalendarDay): CalendarEvent[] {
  return [...day.allDayEvents, ...day.timedEvents].filter(
    (event) => getDurationMs(event) < MIN_LONG_EVENT_DURATION_MS,
  );
}

function restrictToRange(data: CalendarData, range: TimeRange): CalendarData {
  return {
    ...data,
    events: data.events.filter((event) => overlapsRange(getOccupiedRange(event), range)),
    coursework: data.coursework.filter(
      ({ dueAt }) => dueAt !== null && dueAt >= range.startsAt && dueAt < range.endsAt,
    ),
  };
}

export function buildCalendarDay(data: CalendarData, date: LocalDate): CalendarDay {
  const range = getDayRange(date, data.timeZone);
  const { events, coursework } = restrictToRange(data, range);
  return {
    date,
    range,
    timedEvents: events.filter(isTimedEvent),
    allDayEvents: events.filter((event) => !isTimedEvent(event)).sort(compareDurations),
    deadlines: coursework,
    holidays: listHolidays(data.countryCode, date),
  };
}

export function buildCalendarDays(data: CalendarData, span: DateSpan): CalendarDay[] {
  const { firstDate, dayCount } = span;
  const spanData = restrictToRange(data, {
    startsAt: getDayRange(firstDate, data.timeZone).startsAt,
    endsAt: getDayRange(addLocalDays(firstDate, dayCount - 1), data.timeZone).endsAt,
  });
  return Array.from({ length: dayCount }, (_, index) =>
    buildCalendarDay(spanData, addLocalDays(firstDate, index)),
  );
}

export function hasCalendarEntries({ events, coursework }: CalendarData): boolean {
  return events.length > 0 || coursework.some((item) => item.dueAt !== null);
}
