import type { EventFields } from '@belfry/core/model/event';
import type { TimeRange } from '@belfry/core/model/primitives';

import { isTimedEvent, type CalendarEvent } from './events';

export type Occurrence = Pick<EventFields, 'allDay' | 'startsAt' | 'endsAt'>;

function doRangesIntersect(first: TimeRange, second: TimeRange): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** The `events` that take place during one of `occurrences`. All-day events overlap nothing. */
export function findOverlaps(events: CalendarEvent[], occurrences: Occurrence[]): CalendarEvent[] {
  const ranges = occurrences.filter(isTimedEvent);
  return events.filter(
    (event) =>
      !event.cancelled &&
      isTimedEvent(event) &&
      ranges.some((range) => doRangesIntersect(event, range)),
  );
}
