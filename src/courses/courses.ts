import type { CourseFields, CourseRecord } from '@belfry/core/model/course';
import { resolveFields } from '@belfry/core/model/recordPatch';
import { useStore } from 'zustand';

import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { getCourseCollection } from './courseCollection';
import { deriveShortName } from './deriveShortName';

/** A course with the student's edits applied. */
export interface Course extends CourseFields, Omit<CourseRecord, 'fields' | 'overrides'> {
  /** The student's own short name, or one derived from the title. */
  shortName: string;
  customShortName: string | null;
}

/** Iterates in title order. It includes hidden courses, and no deleted ones. */
export type CoursesById = ReadonlyMap<string, Course>;

const resolveCourse = memoizeByScope((record: CourseRecord): Course => {
  const fields = resolveFields(record);
  return {
    ...record,
    ...fields,
    customShortName: record.shortName,
    shortName: record.shortName ?? deriveShortName(fields.title),
  };
});

/** The result keeps its identity while `records` does, and a course while its record does. */
export const selectCourses = memoizeByScope(
  (records: ReadonlyMap<string, CourseRecord>): CoursesById => {
    const courses = [...records.values()]
      .filter((record) => !record.deleted)
      .map(resolveCourse)
      .sort((first, second) => first.title.localeCompare(second.title));
    return new Map(courses.map((course) => [course.id, course]));
  },
);

export function findCourse(courses: CoursesById, courseId: string | null): Course | undefined {
  return courseId === null ? undefined : courses.get(courseId);
}

export function getCourses(account: AccountScope): CoursesById {
  return selectCourses(getCourseCollection(account).store.getState().records);
}

export function useCourses(): CoursesById {
  return useStore(getCourseCollection(useAccount()).store, ({ records }) => selectCourses(records));
}

export function useCourse(courseId: string | null): Course | undefined {
  return useStore(getCourseCollection(useAccount()).store, ({ records }) =>
    findCourse(selectCourses(records), courseId),
  );
}
