import { selectLeastUsedColor } from '@belfry/core/import/mergeCourses';
import type { CourseFields } from '@belfry/core/model/course';
import { MAX_TITLE_LENGTH } from '@belfry/core/model/limits';
import { hasMaxLength } from '@belfry/core/model/textLength';
import { resolveFields } from '@belfry/core/model/recordPatch';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { getEventCollection } from '../calendar/eventCollection';
import type { AccountScope } from '../services/scopes';
import { generateRecordId } from '../storage/generateId';
import { getCourseCollection } from './courseCollection';
import { getCourses, type Course } from './courses';
import { createEditPatch } from './createEditPatch';

const MAX_SHORT_NAME_LENGTH = 8;

/** `code` and `shortName` are empty when the course has none of its own. */
export type CourseFormValues = Record<'title' | 'code' | 'shortName', string>;

export function createCourseFormSchema(
  t: TFunction,
): z.ZodType<CourseFormValues, CourseFormValues> {
  const createTextSchema = (maxLength: number): z.ZodString =>
    z.string().trim().refine(hasMaxLength(maxLength), t('courses.form.tooLong', { maxLength }));
  return z.object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, t('courses.form.titleRequired')),
    code: createTextSchema(MAX_TITLE_LENGTH),
    shortName: createTextSchema(MAX_SHORT_NAME_LENGTH),
  });
}

export function toCourseFormValues(course: Course | undefined): CourseFormValues {
  return {
    title: course?.title ?? '',
    code: course?.code ?? '',
    shortName: course?.customShortName ?? '',
  };
}

function toCourseFields({ title, code }: CourseFormValues): Omit<CourseFields, 'termId'> {
  return { title, code: code || null };
}

/** Returns the id of the new course. */
export function createCourse(account: AccountScope, values: CourseFormValues): string {
  const id = generateRecordId(account.userId);
  const visibleCourses = [...getCourses(account).values()].filter(({ hidden }) => !hidden);
  getCourseCollection(account).create({
    id,
    userId: account.userId,
    deleted: false,
    source: 'manual',
    institutionId: null,
    fields: { ...toCourseFields(values), termId: null },
    overrides: {},
    color: selectLeastUsedColor(visibleCourses.map(({ color }) => color)),
    shortName: values.shortName || null,
    absenceAllowance: null,
    classReminders: null,
    hidden: false,
  });
  return id;
}

export function editCourse(
  account: AccountScope,
  { id, source }: Course,
  { before, after }: Record<'before' | 'after', CourseFormValues>,
): void {
  getCourseCollection(account).update(id, {
    ...createEditPatch(source, toCourseFields(before), toCourseFields(after)),
    ...(after.shortName !== before.shortName && { shortName: after.shortName || null }),
  });
}

/**
 * An event without a title shows its course's, so it gets that title as its own. Returns a function
 * that undoes the deletion.
 */
export function deleteCourse(account: AccountScope, course: Course): () => void {
  const events = getEventCollection(account);
  const untitledEvents = [...events.store.getState().records.values()].filter((record) => {
    const { courseId, title } = resolveFields(record);
    return !record.deleted && courseId === course.id && title === '';
  });

  function setDeleted(deleted: boolean): void {
    const [before, after] = deleted ? ['', course.title] : [course.title, ''];
    getCourseCollection(account).update(course.id, { deleted });
    events.applyChanges(
      untitledEvents.map(({ id, source }) => ({
        kind: 'update',
        id,
        patch: createEditPatch(source, { title: before }, { title: after }),
      })),
    );
  }

  setDeleted(true);
  return () => setDeleted(false);
}
