import type { CalendarEvent } from '../events';

export interface AgendaEntry {
  event: CalendarEvent;
  /** Of the earlier events that take place, the one that ends last. Absent for a cancelled `event`. */
  previous?: CalendarEvent;
}

/** `events` are ordered by start. */
export function listAgendaEntries(events: CalendarEvent[]): AgendaEntry[] {
  let lastEnding: CalendarEvent | undefined;
  return events.map((event) => {
    if (event.cancelled) return { event };
    const previous = lastEnding;
    if (previous === undefined || event.endsAt > previous.endsAt) lastEnding = event;
    return { event, previous };
  });
}
