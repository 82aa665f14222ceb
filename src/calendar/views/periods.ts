import {
  addLocalDays,
  countDaysBetween,
  getWeekStart,
  toLocalDate,
  type LocalDate,
} from '@belfry/core/time/localDate';
import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';

import type { DateSpan } from '../calendarDays';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** -1 is the previous period, and 1 the next. */
export type Direction = -1 | 1;

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function shiftDate(date: LocalDate, view: CalendarView, direction: Direction): LocalDate {
  if (view === 'month') return toLocalDate(addMonths(new UTCDate(date), direction).getTime());
  return addLocalDays(date, view === 'week' ? 7 * direction : direction);
}

/** Whole weeks: the day view shows its week as a strip, and the month view fills its rows. */
export function getVisibleSpan(
  view: CalendarView,
  date: LocalDate,
  firstWeekday: number,
): DateSpan {
  if (view !== 'month') return { firstDate: getWeekStart(date, firstWeekday), dayCount: 7 };
  const monthStart = getMonthStart(date);
  const firstDate = getWeekStart(monthStart, firstWeekday);
  const weekCount = Math.ceil(countDaysBetween(firstDate, shiftDate(monthStart, 'month', 1)) / 7);
  return { firstDate, dayCount: 7 * weekCount };
}
