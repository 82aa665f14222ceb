import { dequal } from 'dequal';

import type { EventChange, EventFields, EventRecord } from '../model/event';
import type { RecordPatch } from '../model/recordPatch';
import { deriveRecordId } from '../model/syncedRecord';
import { normalizeExternalIds, truncateNullableText, truncateText } from './fieldLimits';
import { groupBy } from './groupBy';
import { canRemoveEvent, matchEventsByContent } from './matchEvents';
import { createUpdate, resolveCourseId, type MergeContext, type RecordMerge } from './mergeContext';
import type { ImportedEvent } from './snapshot';

type SourceValues = Pick<EventRecord, 'fields' | 'seriesId'>;

interface SourceEvent extends SourceValues {
  externalId: string;
}

function toEventFields(event: ImportedEvent, courseId: string | null): EventFields {
  return {
    courseId,
    kind: event.kind,
    format: event.format,
    title: truncateText(event.title),
    subtitle: truncateNullableText(event.subtitle),
    room: truncateNullableText(event.room),
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    allDay: event.allDay,
    cancelled: event.cancelled,
  };
}

function deriveSeriesIds(
  events: ImportedEvent[],
  { userId, sourceId }: MergeContext,
): Map<string | null, string> {
  const seriesKeys = new Set(events.flatMap((event) => event.seriesKey ?? []));
  return new Map(
    [...seriesKeys].map((key) => [key, deriveRecordId(userId, 'series', sourceId, key)]),
  );
}

function classifyChange(
  previous: EventFields,
  next: EventFields,
): EventChange['kind'] | 'reinstated' | null {
  if (next.cancelled) return previous.cancelled ? null : 'cancelled';
  if (previous.startsAt !== next.startsAt || previous.endsAt !== next.endsAt) return 'time';
  if (previous.room !== next.room) return 'room';
  return previous.cancelled ? 'reinstated' : null;
}

/** A series with one record is excluded: the student may have hidden only that date. */
function getHiddenSeriesIds(records: EventRecord[]): Set<string | null> {
  const hiddenSeries = [...groupBy(records, (record) => record.seriesId)].filter(
    ([seriesId, series]) =>
      seriesId !== null && series.length > 1 && series.every((record) => record.hidden),
  );
  return new Set(hiddenSeries.map(([seriesId]) => seriesId));
}

function createEvent(
  event: SourceEvent,
  hidden: boolean,
  context: MergeContext,
): RecordMerge<EventRecord> {
  const { userId, sourceId } = context;
  const record: EventRecord = {
    id: deriveRecordId(userId, sourceId, event.externalId),
    userId,
    deleted: false,
    source: 'imported',
    sourceId,
    overrides: {},
    change: null,
    hidden,
    ...event,
  };
  return { change: { kind: 'create', record } };
}

function updateEvent(
  record: EventRecord,
  { fields, seriesId }: SourceValues,
  nowMs: number,
): RecordMerge<EventRecord> {
  const { id, fields: previous } = record;
  const patch: RecordPatch<EventRecord> = dequal(previous, fields) ? {} : { fields, overrides: {} };
  if (record.seriesId !== seriesId) patch.seriesId = seriesId;
  if (record.deleted)
    return { change: createUpdate(id, { ...patch, deleted: false, change: null }) };

  const kind = classifyChange(previous, fields);
  if (kind === null) return { change: createUpdate(id, patch) };
  patch.change =
    kind === 'reinstated'
      ? null
      : {
          kind,
          detectedAt: nowMs,
          previousRoom: previous.room,
          previousStartsAt: previous.startsAt,
        };

  const change = createUpdate(id, patch);
  if (Math.max(previous.endsAt, fields.endsAt) <= nowMs || record.hidden) return { change };
  const { title, startsAt: at, courseId } = fields;
  return {
    change,
    announcement: { collection: 'events', kind, recordId: id, courseId, title, at },
  };
}

/** `records` are those of `context.sourceId`, including tombstones. */
export function mergeEvents(
  records: EventRecord[],
  importedEvents: ImportedEvent[],
  context: MergeContext,
): RecordMerge<EventRecord>[] {
  const recordsByExternalId = new Map(records.map((record) => [record.externalId, record]));
  const seriesIds = deriveSeriesIds(importedEvents, context);
  const events = normalizeExternalIds(importedEvents).map((event): SourceEvent => {
    const storedCourseId = recordsByExternalId.get(event.externalId)?.fields.courseId;
    const courseId = resolveCourseId(event.courseExternalId, storedCourseId, context);
    return {
      externalId: event.externalId,
      seriesId: seriesIds.get(event.seriesKey) ?? null,
      fields: toEventFields(event, courseId),
    };
  });

  const externalIds = new Set<string | null>(events.map((event) => event.externalId));
  const { matches, unmatchedRecords } = matchEventsByContent(
    events.filter((event) => !recordsByExternalId.has(event.externalId)),
    records.filter((record) => !externalIds.has(record.externalId)),
    context,
  );

  const hiddenSeriesIds = getHiddenSeriesIds(records);
  const upserts = events.map((event) => {
    const record = recordsByExternalId.get(event.externalId) ?? matches.get(event);
    return record
      ? updateEvent(record, event, context.nowMs)
      : createEvent(event, hiddenSeriesIds.has(event.seriesId), context);
  });
  const cancellations = unmatchedRecords
    .filter((record) => canRemoveEvent(record, context))
    .map((record) => {
      const fields = { ...record.fields, cancelled: true };
      return updateEvent(record, { fields, seriesId: record.seriesId }, context.nowMs);
    });
  return [...upserts, ...cancellations];
}
