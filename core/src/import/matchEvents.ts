import type { EventFields, EventRecord } from '../model/event';
import { DAY_MS } from '../time/durations';
import { groupBy } from './groupBy';
import type { MergeContext } from './mergeContext';
import { overlapsRange } from './overlapsRange';

/** Nearest first, up to a week in either direction. */
const MOVE_DAY_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7];

type GetKey = (fields: EventFields) => string;

function getExactKey({ title, subtitle, startsAt, room }: EventFields): string {
  return [title, subtitle, startsAt, room].join('\n');
}

function getStartKey({ courseId, title, kind, startsAt }: EventFields): string {
  return [courseId ?? title, kind, startsAt].join('\n');
}

function getDayKey(fields: EventFields, dayOffset: number): string {
  const dayIndex = Math.floor(fields.startsAt / DAY_MS) + dayOffset;
  const { courseId, kind, format, title, subtitle } = fields;
  return [courseId, kind, format, title, subtitle, dayIndex].join('\n');
}

/** True when the absence of `record` from the snapshot means that it no longer takes place then. */
export function canRemoveEvent(record: EventRecord, context: MergeContext): boolean {
  if (!context.isComplete || record.deleted) return false;
  return record.fields.startsAt > context.nowMs && overlapsRange(record.fields, context.range);
}

/**
 * Pairs `events` whose `externalId` is unknown with `records` that the snapshot lacks, because some
 * feeds derive the UID from the time, or generate one per download. A record's `externalId` is
 * immutable, so every later import finds the pair again by its content.
 */
export function matchEventsByContent<Event extends { fields: EventFields }>(
  events: Event[],
  records: EventRecord[],
  context: MergeContext,
): { matches: Map<Event, EventRecord>; unmatchedRecords: EventRecord[] } {
  const matches = new Map<Event, EventRecord>();
  const unmatchedRecords = new Set(records);

  function matchByKey(candidates: EventRecord[], getRecordKey: GetKey, getEventKey: GetKey): void {
    const unmatchedCandidates = candidates.filter((record) => unmatchedRecords.has(record));
    if (unmatchedCandidates.length === 0) return;
    const recordsByKey = groupBy(unmatchedCandidates, (record) => getRecordKey(record.fields));
    for (const event of events) {
      if (matches.has(event)) continue;
      const record = recordsByKey.get(getEventKey(event.fields))?.shift();
      if (record === undefined) continue;
      matches.set(event, record);
      unmatchedRecords.delete(record);
    }
  }

  // Every phone and the server must form the same pairs, whatever order they store records in.
  const sortedRecords = [...records].sort(
    (first, second) =>
      first.fields.startsAt - second.fields.startsAt || (first.id < second.id ? -1 : 1),
  );
  matchByKey(sortedRecords, getExactKey, getExactKey);
  matchByKey(sortedRecords, getStartKey, getStartKey);
  const movableRecords = sortedRecords.filter((record) => canRemoveEvent(record, context));
  for (const dayOffset of MOVE_DAY_OFFSETS) {
    matchByKey(
      movableRecords,
      (fields) => getDayKey(fields, dayOffset),
      (fields) => getDayKey(fields, 0),
    );
  }
  return { matches, unmatchedRecords: [...unmatchedRecords] };
}
