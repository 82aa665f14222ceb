import { overlapsRange } from '../../import/overlapsRange';
import type { TimeRange } from '../../model/primitives';
import type { EventDetails } from './eventDefinition';
import type { Occurrence } from './listOccurrences';
import { getEpochMs } from './zonedTime';

export interface FeedEvent extends EventDetails {
  /** Unique in the feed. It stays the same when the event moves, provided that its UID is unique. */
  externalId: string;
  /** Shared by the occurrences of one recurring event; null for a single event. */
  seriesKey: string | null;
  /** ISO 8601 in UTC, without milliseconds. */
  startsAt: string;
  endsAt: string;
  allDay: boolean;
}

interface TimedOccurrence extends TimeRange {
  occurrence: Occurrence;
}

function resolveTimes(occurrence: Occurrence): TimedOccurrence {
  const { start, duration } = occurrence;
  const startsAt = getEpochMs(start);
  const endsAt = start.zone.toEpochMs(start.wallTimeMs + duration.wallMs) + duration.elapsedMs;
  return { occurrence, startsAt, endsAt: Math.max(startsAt, endsAt) };
}

/** By code unit, so that the order is the same in every locale. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareOccurrences(first: TimedOccurrence, second: TimedOccurrence): number {
  const firstDetails = first.occurrence.details;
  const secondDetails = second.occurrence.details;
  return (
    first.startsAt - second.startsAt ||
    compareText(firstDetails.title, secondDetails.title) ||
    compareText(firstDetails.room ?? '', secondDetails.room ?? '')
  );
}

function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('.000Z', 'Z');
}

function toFeedEvent({ occurrence, startsAt, endsAt }: TimedOccurrence): FeedEvent {
  const { uid, hasUniqueUid, originalStart, start, details } = occurrence;
  const eventKey = uid !== null && hasUniqueUid ? uid : `${uid ?? ''}/${details.title}`;
  const needsStart = originalStart !== null || !hasUniqueUid;
  return {
    ...details,
    externalId: needsStart ? `${eventKey}/${getEpochMs(originalStart ?? start)}` : eventKey,
    seriesKey: originalStart === null ? null : eventKey,
    startsAt: formatInstant(startsAt),
    endsAt: formatInstant(endsAt),
    allDay: start.isDate,
  };
}

/** Drops exact repetitions, and numbers different events that have one `externalId`. */
function deduplicateEvents(events: FeedEvent[]): FeedEvent[] {
  const contentKeys = new Set<string>();
  const useCounts = new Map<string, number>();
  const uniqueEvents: FeedEvent[] = [];
  for (const event of events) {
    const { externalId, title, room, startsAt, endsAt } = event;
    const contentKey = [externalId, title, room, startsAt, endsAt].join('\n');
    if (contentKeys.has(contentKey)) continue;
    contentKeys.add(contentKey);
    const useCount = (useCounts.get(externalId) ?? 0) + 1;
    useCounts.set(externalId, useCount);
    uniqueEvents.push(
      useCount === 1 ? event : { ...event, externalId: `${externalId}#${useCount}` },
    );
  }
  return uniqueEvents;
}

/** The `occurrences` that overlap `range`, ordered by start, title and room. */
export function toFeedEvents(occurrences: Occurrence[], range: TimeRange): FeedEvent[] {
  const events = occurrences
    .map(resolveTimes)
    .filter((occurrence) => overlapsRange(occurrence, range))
    .sort(compareOccurrences)
    .map(toFeedEvent);
  return deduplicateEvents(events);
}
