import type { CourseworkChange } from '../model/coursework';
import type { EventChange } from '../model/event';
import type { TimeRange } from '../model/primitives';
import type { RecordChange, RecordPatch } from '../model/recordPatch';

export interface ImportSource {
  institutionId: string;
  portalKind: string;
  /** `feed` for a calendar link or file, whose titles are personal and never shared. */
  courseSource: 'portal' | 'feed';
}

/** A change to tell the student about. `at` is the event's start or the due date, after the change. */
export type ImportAnnouncement = {
  recordId: string;
  courseId: string | null;
  title: string;
  at: number;
} & (
  | { collection: 'events'; kind: EventChange['kind'] | 'reinstated' }
  | { collection: 'coursework'; kind: CourseworkChange['kind'] }
);

export interface MergeContext {
  userId: string;
  sourceId: string;
  range: TimeRange;
  nowMs: number;
  isComplete: boolean;
  isFirstImport: boolean;
  /** Record ids by the external id of the course. */
  courseIds: Map<string, string>;
}

/** The result for one record. It is empty when nothing changed. */
export interface RecordMerge<Value> {
  change?: RecordChange<Value>;
  announcement?: ImportAnnouncement;
}

/** Undefined for an empty `patch`. */
export function createUpdate<Value>(
  id: string,
  patch: RecordPatch<Value>,
): RecordChange<Value> | undefined {
  return Object.keys(patch).length === 0 ? undefined : { kind: 'update', id, patch };
}

/** A course that an incomplete snapshot refers to but does not list stays `storedCourseId`. */
export function resolveCourseId(
  courseExternalId: string | null,
  storedCourseId: string | null | undefined,
  context: MergeContext,
): string | null {
  if (courseExternalId === null) return null;
  return context.courseIds.get(courseExternalId) ?? storedCourseId ?? null;
}
