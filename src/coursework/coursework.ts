import type { CourseworkFields, CourseworkRecord } from '@belfry/core/model/coursework';
import { resolveFields } from '@belfry/core/model/recordPatch';
import { WEEK_MS } from '@belfry/core/time/durations';
import { useStore } from 'zustand';

import { findCourse, getCourses, useCourses, type CoursesById } from '../courses/courses';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { getCourseworkCollection } from './courseworkCollection';

/** A quiz or assignment with the student's edits applied. */
export type CourseworkItem = CourseworkFields & Omit<CourseworkRecord, 'fields'>;

type CourseworkRecords = ReadonlyMap<string, CourseworkRecord>;

const resolveItem = memoizeByScope((record: CourseworkRecord): CourseworkItem => ({
  ...record,
  ...resolveFields(record),
}));

function compareDeadlines(first: CourseworkItem, second: CourseworkItem): number {
  if (first.dueAt === second.dueAt) return first.title < second.title ? -1 : 1;
  return (first.dueAt ?? Infinity) - (second.dueAt ?? Infinity);
}

const getSelectorForRecords = memoizeByScope((records: CourseworkRecords) =>
  memoizeByScope((courses: CoursesById) =>
    Array.from(records.values(), resolveItem)
      .filter((item) => !item.deleted && !findCourse(courses, item.courseId)?.hidden)
      .sort(compareDeadlines),
  ),
);

/**
 * The items outside hidden courses, by deadline, with undated ones last. The result keeps its
 * identity while both arguments do, and an item while its record does.
 */
export function selectCoursework(
  records: CourseworkRecords,
  courses: CoursesById,
): readonly CourseworkItem[] {
  return getSelectorForRecords(records)(courses);
}

export function isOverdue({ done, dueAt }: CourseworkItem, nowMs: number): boolean {
  return !done && dueAt !== null && dueAt <= nowMs;
}

/** Open, and due within the next 7 days. */
export function isDueSoon({ done, dueAt }: CourseworkItem, nowMs: number): boolean {
  return !done && dueAt !== null && dueAt > nowMs && dueAt <= nowMs + WEEK_MS;
}

export function getCoursework(account: AccountScope): readonly CourseworkItem[] {
  const { records } = getCourseworkCollection(account).store.getState();
  return selectCoursework(records, getCourses(account));
}

export function useCoursework(): readonly CourseworkItem[] {
  const { records } = useStore(getCourseworkCollection(useAccount()).store);
  return selectCoursework(records, useCourses());
}

/** Undefined for a deleted or unknown id. A change of another item causes no render. */
export function useCourseworkItem(courseworkId: string | undefined): CourseworkItem | undefined {
  const record = useStore(getCourseworkCollection(useAccount()).store, ({ records }) =>
    courseworkId === undefined ? undefined : records.get(courseworkId),
  );
  return record === undefined || record.deleted ? undefined : resolveItem(record);
}
