import type { ImportedCourse } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import { DAY_MS } from '../../time/durations';
import { parseCourseName } from '../parseCourseName';
import type { MoodleCourse, MoodleEvent } from './schemas';

const YEAR_MS = 365 * DAY_MS;
/** Covers the previous semester, whose work can still be open. */
const ENDED_COURSE_RETENTION_MS = 210 * DAY_MS;
const MAX_LOOKBACK_MS = 2 * YEAR_MS;

/** Staff reuse courses without updating their dates, so an event also makes a course current. */
export function isCurrentCourse(
  course: MoodleCourse,
  events: MoodleEvent[],
  nowMs: number,
): boolean {
  if (course.startdate === 0) return true;
  const endsAt = course.enddate || course.startdate + YEAR_MS;
  return (
    endsAt > nowMs - ENDED_COURSE_RETENTION_MS ||
    events.some((event) => event.course?.id === course.id)
  );
}

/** The period to search for the course's deadlines. */
export function getCourseRange(course: MoodleCourse, nowMs: number): TimeRange {
  return {
    startsAt: Math.max(course.startdate, nowMs - MAX_LOOKBACK_MS),
    endsAt: Math.min(course.enddate || Infinity, nowMs + YEAR_MS),
  };
}

export function toImportedCourse(course: MoodleCourse): ImportedCourse {
  return {
    externalId: String(course.id),
    ...parseCourseName(course.fullname, [course.idnumber ?? '', course.shortname]),
  };
}
