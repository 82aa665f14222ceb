import { dequal } from 'dequal';

import type { CourseworkChange, CourseworkFields, CourseworkRecord } from '../model/coursework';
import type { TimeRange } from '../model/primitives';
import type { RecordPatch } from '../model/recordPatch';
import { deriveRecordId } from '../model/syncedRecord';
import { limitUrl, normalizeExternalIds, truncateText } from './fieldLimits';
import {
  createUpdate,
  resolveCourseId,
  type ImportAnnouncement,
  type MergeContext,
  type RecordMerge,
} from './mergeContext';
import { overlapsRange } from './overlapsRange';
import type { ImportedCoursework } from './snapshot';

function isInRange(dueAt: number, range: TimeRange): boolean {
  return overlapsRange({ startsAt: dueAt, endsAt: dueAt }, range);
}

/** Moodle reports a deadline outside `range` as no deadline. */
function resolveDueAt(
  dueAt: number | null,
  storedDueAt: number | null,
  range: TimeRange,
): number | null {
  if (dueAt !== null || storedDueAt === null) return dueAt;
  return isInRange(storedDueAt, range) ? null : storedDueAt;
}

function toCourseworkFields(
  item: ImportedCoursework,
  storedFields: CourseworkFields | null,
  context: MergeContext,
): CourseworkFields {
  return {
    courseId: resolveCourseId(item.courseExternalId, storedFields?.courseId, context),
    kind: item.kind,
    title: truncateText(item.title),
    dueAt: resolveDueAt(item.dueAt, storedFields?.dueAt ?? null, context.range),
    sourceUrl: limitUrl(item.sourceUrl),
  };
}

function detectDeadlineChange(
  previousDueAt: number | null,
  dueAt: number | null,
  { isFirstImport, nowMs }: MergeContext,
): CourseworkChange | null {
  if (isFirstImport || dueAt === null || dueAt === previousDueAt) return null;
  if (Math.max(dueAt, previousDueAt ?? dueAt) <= nowMs) return null;
  return { kind: previousDueAt === null ? 'new' : 'moved', detectedAt: nowMs, previousDueAt };
}

function createAnnouncement(
  { id, fields, done }: CourseworkRecord,
  change: CourseworkChange | null,
): ImportAnnouncement | undefined {
  const { courseId, title, dueAt: at } = fields;
  if (change === null || at === null || done) return undefined;
  return { collection: 'coursework', kind: change.kind, recordId: id, courseId, title, at };
}

function getDonePatch(
  record: CourseworkRecord,
  sourceDone: boolean | null,
): RecordPatch<CourseworkRecord> {
  if (sourceDone === null || sourceDone === record.sourceDone) return {};
  // From unknown to open is no change at the source, so it keeps the student's tick.
  if (record.sourceDone === null && !sourceDone) return { sourceDone };
  return { sourceDone, done: sourceDone };
}

function createCoursework(
  item: ImportedCoursework,
  context: MergeContext,
): RecordMerge<CourseworkRecord> {
  const { userId, sourceId } = context;
  const record: CourseworkRecord = {
    id: deriveRecordId(userId, sourceId, item.externalId),
    userId,
    deleted: false,
    source: 'imported',
    sourceId,
    externalId: item.externalId,
    fields: toCourseworkFields(item, null, context),
    overrides: {},
    change: detectDeadlineChange(null, item.dueAt, context),
    done: item.done ?? false,
    sourceDone: item.done,
    note: '',
  };
  return {
    change: { kind: 'create', record },
    announcement: createAnnouncement(record, record.change),
  };
}

function updateCoursework(
  record: CourseworkRecord,
  item: ImportedCoursework,
  context: MergeContext,
): RecordMerge<CourseworkRecord> {
  const fields = toCourseworkFields(item, record.fields, context);
  const previousDueAt = record.deleted ? null : record.fields.dueAt;
  const change = detectDeadlineChange(previousDueAt, fields.dueAt, context);
  const patch: RecordPatch<CourseworkRecord> = {
    ...getDonePatch(record, item.done),
    ...(!dequal(record.fields, fields) && { fields, overrides: {} }),
    ...(previousDueAt !== fields.dueAt && { change }),
    ...(record.deleted && { deleted: false, change }),
  };
  return {
    change: createUpdate(record.id, patch),
    announcement: createAnnouncement({ ...record, ...patch }, change),
  };
}

/** Past deadlines stay, because calendar feeds and to-do lists drop them as time passes. */
function canRemoveCoursework(record: CourseworkRecord, context: MergeContext): boolean {
  if (!context.isComplete || record.deleted) return false;
  const { dueAt } = record.fields;
  if (dueAt === null) return true;
  return dueAt > context.nowMs && isInRange(dueAt, context.range);
}

/** `records` are those of `context.sourceId`, including tombstones. */
export function mergeCoursework(
  records: CourseworkRecord[],
  importedItems: ImportedCoursework[],
  context: MergeContext,
): RecordMerge<CourseworkRecord>[] {
  const recordsByExternalId = new Map(records.map((record) => [record.externalId, record]));
  const items = normalizeExternalIds(importedItems);
  const externalIds = new Set<string | null>(items.map((item) => item.externalId));

  const upserts = items.map((item) => {
    const record = recordsByExternalId.get(item.externalId);
    return record ? updateCoursework(record, item, context) : createCoursework(item, context);
  });
  const removals = records
    .filter((record) => !externalIds.has(record.externalId) && canRemoveCoursework(record, context))
    .map((record) => ({ change: createUpdate<CourseworkRecord>(record.id, { deleted: true }) }));
  return [...upserts, ...removals];
}
