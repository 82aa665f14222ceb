import { courseworkRecordSchema, type CourseworkFields } from '@belfry/core/model/coursework';
import { MAX_TITLE_LENGTH } from '@belfry/core/model/limits';
import { hasMaxLength } from '@belfry/core/model/textLength';
import { DAY_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { addLocalDays, getLocalDate } from '@belfry/core/time/localDate';
import { toEpochMs, toWallTimeMs } from '@belfry/core/time/wallTime';
import type { TFunction } from 'i18next';
import { z } from 'zod';

const DEFAULT_DUE_TIME_OF_DAY_MS = DAY_MS - MINUTE_MS;

export type EditableCourseworkFields = Omit<CourseworkFields, 'sourceUrl'>;

export interface CourseworkFormValues extends Omit<EditableCourseworkFields, 'dueAt'> {
  hasDeadline: boolean;
  dueWallTimeMs: number;
}

export function createCourseworkFormSchema(
  t: TFunction,
): z.ZodType<CourseworkFormValues, CourseworkFormValues> {
  return courseworkRecordSchema.shape.fields.pick({ kind: true, courseId: true }).extend({
    title: z
      .string()
      .trim()
      .min(1, t('coursework.form.titleRequired'))
      .refine(
        hasMaxLength(MAX_TITLE_LENGTH),
        t('coursework.form.titleTooLong', { maxLength: MAX_TITLE_LENGTH }),
      ),
    hasDeadline: z.boolean(),
    dueWallTimeMs: z.number(),
  });
}

/** A field that `fields` lacks gets its default: an assignment due tomorrow at 23:59. */
export function toCourseworkFormValues(
  { title = '', kind = 'assignment', courseId = null, dueAt }: Partial<EditableCourseworkFields>,
  timeZone: string,
  nowMs: number,
): CourseworkFormValues {
  const tomorrow = addLocalDays(getLocalDate(nowMs, timeZone), 1);
  const dueWallTimeMs =
    typeof dueAt === 'number'
      ? toWallTimeMs(dueAt, timeZone)
      : Date.parse(tomorrow) + DEFAULT_DUE_TIME_OF_DAY_MS;
  return { title, kind, courseId, hasDeadline: dueAt !== null, dueWallTimeMs };
}

export function toCourseworkFields(
  { hasDeadline, dueWallTimeMs, ...fields }: CourseworkFormValues,
  timeZone: string,
): EditableCourseworkFields {
  return { ...fields, dueAt: hasDeadline ? toEpochMs(dueWallTimeMs, timeZone) : null };
}
