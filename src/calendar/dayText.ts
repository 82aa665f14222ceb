import { countDaysBetween, type LocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';

import type { Formatter } from '../i18n/createFormatter';
import { listBusyEvents, type CalendarDay } from './calendarDays';
import { joinDetails } from './eventText';
import { getHolidayName } from './holidays/holidays';

export function formatEventCount(day: CalendarDay, t: TFunction): string {
  const count = listBusyEvents(day).filter((event) => !event.cancelled).length;
  return t('calendar.eventCount', { count });
}

/** The screen-reader label of a day, which states what its dots and colours show. */
export function describeDay(day: CalendarDay, t: TFunction, formatter: Formatter): string {
  return joinDetails([
    formatter.formatDate(day.date, 'longWithWeekday'),
    ...day.holidays.map((holiday) => getHolidayName(holiday, formatter.language)),
    formatEventCount(day, t),
    day.deadlines.length > 0 && t('calendar.dueCount', { count: day.deadlines.length }),
  ]);
}

/** "Today", "Tomorrow" or "In 3 days"; empty for a past `date`. */
export function formatDayCountdown(date: LocalDate, today: LocalDate, t: TFunction): string {
  const count = countDaysBetween(today, date);
  if (count < 0) return '';
  if (count === 0) return t('common.today');
  return count === 1 ? t('common.tomorrow') : t('calendar.inDays', { count });
}
