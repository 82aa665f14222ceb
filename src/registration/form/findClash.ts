import type { TimeRange } from '@belfry/core/model/primitives';
import { getLocalDate, getWeekday } from '@belfry/core/time/localDate';

import type { CalendarEvent } from '../../calendar/events';

export interface Clash {
  event: CalendarEvent;
  /** True when another occurrence of `event`, on the same weekday, clashes as well. */
  isWeekly: boolean;
}

/** The first of `events` that takes place during one of `meetings`. */
export function findClash(
  meetings: TimeRange[],
  events: CalendarEvent[],
  timeZone: string,
): Clash | null {
  const [event, ...laterEvents] = events.filter((candidate) =>
    meetings.some(
      ({ startsAt, endsAt }) => candidate.startsAt < endsAt && startsAt < candidate.endsAt,
    ),
  );
  if (event === undefined) return null;
  const date = getLocalDate(event.startsAt, timeZone);
  const isWeekly = laterEvents.some(({ title, startsAt }) => {
    const laterDate = getLocalDate(startsAt, timeZone);
    return (
      title === event.title && laterDate !== date && getWeekday(laterDate) === getWeekday(date)
    );
  });
  return { event, isWeekly };
}
