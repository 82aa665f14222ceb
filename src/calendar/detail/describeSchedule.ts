import { HOUR_MS } from '@belfry/core/time/durations';
import { getEventDates } from '@belfry/core/time/eventDates';
import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/createFormatter';
import type { CalendarEvent } from '../events';
import { formatEventTime, joinDetails } from '../eventText';

const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

interface ScheduleContext {
  t: TFunction;
  formatter: Formatter;
  phoneFormatter: Formatter;
  nowMs: number;
}

function describeCountdown(event: CalendarEvent, context: ScheduleContext): string | null {
  const { t, formatter, nowMs } = context;
  const hasStarted = event.startsAt <= nowMs;
  const remainingMs = (hasStarted ? event.endsAt : event.startsAt) - nowMs;
  if (event.cancelled || remainingMs <= 0 || remainingMs > MAX_COUNTDOWN_MS) return null;
  const duration = formatter.formatDuration(remainingMs);
  return t(hasStarted ? 'calendar.detail.endsIn' : 'calendar.detail.startsIn', { duration });
}

function describeTimes(event: CalendarEvent, context: ScheduleContext): string {
  const { t, formatter, phoneFormatter } = context;
  if (event.allDay) return t('calendar.event.allDay');
  const isInOtherZone = formatter.differsFromPhoneZone(event.startsAt);
  const times = joinDetails([
    formatter.formatTimeRange(event),
    isInOtherZone && formatter.formatZoneName(),
    describeCountdown(event, context),
  ]);
  if (!isInOtherZone) return times;
  const time = formatEventTime(event, phoneFormatter);
  return `${times}\n${t('calendar.detail.localTime', { time })}`;
}

export function describeSchedule(
  event: CalendarEvent,
  context: ScheduleContext,
): { title: string; subtitle: string } {
  const { formatDate, timeZone } = context.formatter;
  const [firstDate, lastDate] = getEventDates(event, timeZone);
  const title =
    firstDate === lastDate
      ? formatDate(firstDate, 'longWithWeekday')
      : [firstDate, lastDate].map((date) => formatDate(date, 'shortWithWeekday')).join(' – ');
  return { title, subtitle: describeTimes(event, context) };
}
