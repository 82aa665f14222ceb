import type { TimeRange } from '../model/primitives';
import { HOUR_MS } from './durations';
import { getLocalDate, type LocalDate } from './localDate';

const HALF_DAY_MS = 12 * HOUR_MS;

type EventRange = TimeRange & { allDay: boolean };

/**
 * The range that decides which days `event` is on. An all-day event is stored between midnights of
 * one zone. Taken from noon to noon, it keeps its dates in any zone less than 12 hours away.
 */
export function getOccupiedRange(event: EventRange): TimeRange {
  if (!event.allDay) return event;
  return { startsAt: event.startsAt + HALF_DAY_MS, endsAt: event.endsAt - HALF_DAY_MS };
}

/** An event that ends at midnight does not reach the next day. */
export function getEventDates(
  event: EventRange,
  timeZone: string,
): [first: LocalDate, last: LocalDate] {
  const { startsAt, endsAt } = getOccupiedRange(event);
  return [getLocalDate(startsAt, timeZone), getLocalDate(Math.max(startsAt, endsAt - 1), timeZone)];
}
