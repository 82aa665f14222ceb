import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/createFormatter';
import { formatEventCount } from '../dayText';
import { joinDetails } from '../eventText';
import type { CalendarPeriod } from './useCalendarPeriod';

export function describePeriod(
  { view, days, selectedDay, today }: CalendarPeriod,
  t: TFunction,
  { formatDate, formatWeek }: Formatter,
): { title: string; subtitle: string } {
  const { date } = selectedDay;
  const title = formatDate(date, 'month');
  const year = formatDate(date, 'year');
  if (view === 'month') return { title, subtitle: year };

  const otherYear = year !== formatDate(today, 'year') && year;
  if (view === 'day') {
    const day = formatDate(date, 'weekdayWithDay');
    return { title, subtitle: joinDetails([day, otherYear || formatEventCount(selectedDay, t)]) };
  }
  const dayRange = [days[0], days.at(-1)].map((day) => formatDate(day?.date ?? date, 'day'));
  return { title, subtitle: joinDetails([dayRange.join(' – '), formatWeek(date), otherYear]) };
}
