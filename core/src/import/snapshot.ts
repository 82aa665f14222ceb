import type { CourseFields } from '../model/course';
import type { CourseworkFields } from '../model/coursework';
import type { EventFields } from '../model/event';

export interface ImportedCourse extends CourseFields {
  externalId: string;
}

export interface ImportedEvent extends Omit<EventFields, 'courseId'> {
  /** Unique in the snapshot, and stable across imports, also when the event moves. */
  externalId: string;
  courseExternalId: string | null;
  /** Equal for the occurrences that a student would hide together. */
  seriesKey: string | null;
}

export interface ImportedCoursework extends Omit<CourseworkFields, 'courseId'> {
  externalId: string;
  courseExternalId: string | null;
  /** Null when the source does not know. */
  done: boolean | null;
}

/** What one portal holds for a student. */
export interface PortalSnapshot {
  courses: ImportedCourse[];
  events: ImportedEvent[];
  coursework: ImportedCoursework[];
  /** False when a part could not be read. An incomplete snapshot removes nothing. */
  isComplete: boolean;
}
