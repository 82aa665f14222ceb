import type { CourseRecord } from '../model/course';
import type { CourseworkRecord } from '../model/coursework';
import type { EventRecord } from '../model/event';
import type { TimeRange } from '../model/primitives';
import type { RecordChange } from '../model/recordPatch';
import { getSourceId } from '../model/syncedRecord';
import type { ImportAnnouncement, ImportSource, MergeContext } from './mergeContext';
import { deriveCourseId, mergeCourses } from './mergeCourses';
import { mergeCoursework } from './mergeCoursework';
import { mergeEvents } from './mergeEvents';
import type { PortalSnapshot } from './snapshot';

/** The owner's records from every source, including tombstones. */
export interface StoredRecords {
  courses: CourseRecord[];
  events: EventRecord[];
  coursework: CourseworkRecord[];
}

export interface MergeInput {
  stored: StoredRecords;
  snapshot: PortalSnapshot;
  userId: string;
  source: ImportSource;
  /** The range that `snapshot` was fetched for. */
  range: TimeRange;
  nowMs: number;
}

export interface MergeResult {
  courses: RecordChange<CourseRecord>[];
  events: RecordChange<EventRecord>[];
  coursework: RecordChange<CourseworkRecord>[];
  announcements: ImportAnnouncement[];
}

export function listCreatedRecords<Value>(changes: RecordChange<Value>[]): Value[] {
  return changes.flatMap((change) => (change.kind === 'create' ? [change.record] : []));
}

function getLowestSourceIds(records: (EventRecord | CourseworkRecord)[]): Map<string, string> {
  const sourceIds = new Map<string, string>();
  for (const { sourceId, fields } of records) {
    if (sourceId === null || fields.courseId === null) continue;
    const lowestId = sourceIds.get(fields.courseId);
    if (lowestId === undefined || sourceId < lowestId) sourceIds.set(fields.courseId, sourceId);
  }
  return sourceIds;
}

/**
 * Two portals title one course differently, so only one may rewrite it: the source of its classes,
 * or else of its other records. The lowest source id breaks a tie.
 */
function getPrimarySourceIds(
  events: EventRecord[],
  coursework: CourseworkRecord[],
): Map<string, string> {
  return new Map([
    ...getLowestSourceIds([...events, ...coursework]),
    ...getLowestSourceIds(events.filter((event) => event.fields.kind === 'class')),
  ]);
}

/** The writes that bring `stored` up to date with `snapshot`. docs/imports.md lists the rules. */
export function mergeSnapshot(input: MergeInput): MergeResult {
  const { stored, snapshot, userId, source, range, nowMs } = input;
  const sourceId = getSourceId(source.institutionId, source.portalKind);
  const sourceEvents = stored.events.filter((record) => record.sourceId === sourceId);
  const sourceCoursework = stored.coursework.filter((record) => record.sourceId === sourceId);

  const courseOwner = { ...source, userId, sourceId };
  const context: MergeContext = {
    userId,
    sourceId,
    range,
    nowMs,
    isComplete: snapshot.isComplete,
    isFirstImport: [...sourceEvents, ...sourceCoursework].every((record) => record.deleted),
    courseIds: new Map(
      snapshot.courses.map((course) => [course.externalId, deriveCourseId(course, courseOwner)]),
    ),
  };
  const events = mergeEvents(sourceEvents, snapshot.events, context);
  const coursework = mergeCoursework(sourceCoursework, snapshot.coursework, context);
  const eventChanges = events.flatMap((merge) => merge.change ?? []);
  const courseworkChanges = coursework.flatMap((merge) => merge.change ?? []);
  const primarySourceIds = getPrimarySourceIds(
    [...stored.events, ...listCreatedRecords(eventChanges)],
    [...stored.coursework, ...listCreatedRecords(courseworkChanges)],
  );

  const hiddenCourseIds = new Set<string | null>(
    stored.courses.filter((course) => course.hidden).map((course) => course.id),
  );
  return {
    courses: mergeCourses(stored.courses, snapshot.courses, { ...courseOwner, primarySourceIds }),
    events: eventChanges,
    coursework: courseworkChanges,
    announcements: [...events, ...coursework]
      .flatMap((merge) => merge.announcement ?? [])
      .filter((announcement) => !hiddenCourseIds.has(announcement.courseId)),
  };
}
