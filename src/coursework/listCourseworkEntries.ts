import { groupBy } from '@belfry/core/import/groupBy';
import { getDayRange, getLocalDate } from '@belfry/core/time/localDate';

import type { Course, CoursesById } from '../courses/courses';
import { isDueSoon, isOverdue, type CourseworkItem } from './coursework';

export const COURSEWORK_STATUSES = ['open', 'overdue', 'done'] as const;
export type CourseworkStatus = (typeof COURSEWORK_STATUSES)[number];
export type ItemsByStatus = Record<CourseworkStatus, CourseworkItem[]>;

type DeadlineGroup = 'overdue' | 'today' | 'week' | 'later' | 'undated' | 'done';

export type CourseworkListEntry =
  | { type: 'header'; id: DeadlineGroup; itemCount: number }
  | { type: 'item'; id: string; isFirst: boolean; isLast: boolean };

interface CourseSelection {
  /** The courses that have coursework. */
  courses: Course[];
  /** Null for all courses, which also replaces a course that was hidden or deleted. */
  courseId: string | null;
  items: readonly CourseworkItem[];
}

export function filterByCourse(
  allItems: readonly CourseworkItem[],
  allCourses: CoursesById,
  requestedCourseId: string | null | undefined,
): CourseSelection {
  const usedCourseIds = new Set(allItems.map((item) => item.courseId));
  const courses = [...allCourses.values()].filter(({ id }) => usedCourseIds.has(id));
  const courseId = courses.find(({ id }) => id === requestedCourseId)?.id ?? null;
  const items =
    courseId === null ? allItems : allItems.filter((item) => item.courseId === courseId);
  return { courses, courseId, items };
}

/** `items` are ordered by deadline. `open` includes `overdue`; `done` has the latest deadline first. */
export function groupByStatus(items: readonly CourseworkItem[], nowMs: number): ItemsByStatus {
  return {
    open: items.filter((item) => !item.done),
    overdue: items.filter((item) => isOverdue(item, nowMs)),
    done: items
      .filter((item) => item.done)
      .sort((first, second) => (second.dueAt ?? 0) - (first.dueAt ?? 0)),
  };
}

function getDeadlineGroup(item: CourseworkItem, nowMs: number, todayEndMs: number): DeadlineGroup {
  if (item.done) return 'done';
  if (item.dueAt === null) return 'undated';
  if (isOverdue(item, nowMs)) return 'overdue';
  if (item.dueAt < todayEndMs) return 'today';
  return isDueSoon(item, nowMs) ? 'week' : 'later';
}

/** Flattens `items` for a virtualized list, with a header before each deadline group. */
export function listCourseworkEntries(
  items: readonly CourseworkItem[],
  nowMs: number,
  timeZone: string,
): CourseworkListEntry[] {
  const todayEndMs = getDayRange(getLocalDate(nowMs, timeZone), timeZone).endsAt;
  const groups = groupBy(items, (item) => getDeadlineGroup(item, nowMs, todayEndMs));
  return [...groups].flatMap(([group, groupItems]): CourseworkListEntry[] => [
    { type: 'header', id: group, itemCount: groupItems.length },
    ...groupItems.map(({ id }, index) => ({
      type: 'item' as const,
      id,
      isFirst: index === 0,
      isLast: index === groupItems.length - 1,
    })),
  ]);
}
