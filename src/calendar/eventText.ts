import { getEventDates, getOccupiedRange } from '@belfry/core/time/eventDates';
import { getLocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';

import type { Formatter } from '../i18n/createFormatter';
import type { CalendarEvent } from './events';

export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getEventTitle(event: Pick<CalendarEvent, 'title'>, t: TFunction): string {
  return event.title || t('calendar.event.untitled');
}

/** "Exam" or the teaching format; null when the event has neither. */
export function getEventTypeLabel(event: CalendarEvent, t: TFunction): string | null {
  if (event.kind === 'exam') return t('calendar.kinds.exam');
  return event.kind === 'class' && event.format ? t(`calendar.formats.${event.format}`) : null;
}

/** "HS 8 · Lecture" */
export function getEventDetails(event: CalendarEvent, t: TFunction): string {
  return joinDetails([event.room, getEventTypeLabel(event, t) ?? event.subtitle]);
}

/** "Cancelled" or "Moved from HS 2"; null for an event that takes place as first imported. */
export function describeChange(
  event: CalendarEvent,
  t: TFunction,
  formatter: Formatter,
): string | null {
  const { change } = event;
  if (event.cancelled) return t('calendar.event.cancelled');
  if (change === null || change.kind === 'cancelled') return null;
  if (change.kind === 'room') {
    return change.previousRoom === null
      ? t('calendar.event.roomAdded')
      : t('calendar.event.movedFrom', { previous: change.previousRoom });
  }
  if (change.previousStartsAt === event.startsAt) return t('calendar.event.endChanged');
  const previousDate = getLocalDate(change.previousStartsAt, formatter.timeZone);
  const time = formatter.formatTime(change.previousStartsAt);
  const isSameDay = previousDate === getLocalDate(event.startsAt, formatter.timeZone);
  const previous = isSameDay ? time : `${formatter.formatDate(previousDate, 'short')}, ${time}`;
  return t('calendar.event.movedFrom', { previous });
}

/** "Tue 12 Jan, 10:15 – 11:45", or only the first date of an all-day event. */
export function formatEventTime(event: CalendarEvent, formatter: Formatter): string {
  const [startDate] = getEventDates(event, formatter.timeZone);
  const date = formatter.formatDate(startDate, 'shortWithWeekday');
  return event.allDay ? date : `${date}, ${formatter.formatTimeRange(event)}`;
}

/** "Tomorrow, 10:15", or only the day of an all-day event. */
export function formatEventStart(
  event: CalendarEvent,
  formatter: Formatter,
  nowMs: number,
): string {
  const day = formatter.formatRelativeDay(getOccupiedRange(event).startsAt, nowMs);
  return event.allDay ? day : `${day}, ${formatter.formatTime(event.startsAt)}`;
}
