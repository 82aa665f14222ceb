import { z } from 'zod';

import { syncedRecordSchema } from './syncedRecord';

export const courseColorSchema = z.enum([
  'blue',
  'violet',
  'orange',
  'green',
  'pink',
  'cyan',
  'olive',
  'slate',
]);
export type CourseColor = z.infer<typeof courseColorSchema>;

const courseFieldsSchema = z.object({
  code: z.string().nullable(),
  title: z.string(),
  termId: z.string().nullable(),
});
export type CourseFields = z.infer<typeof courseFieldsSchema>;

/** A student's own course, at `users/{uid}/courses/{id}`. */
export const courseRecordSchema = syncedRecordSchema.extend({
  /** Only `portal` courses of a listed institution can have a community. */
  source: z.enum(['portal', 'feed', 'manual']),
  institutionId: z.string().nullable(),
  fields: courseFieldsSchema,
  overrides: courseFieldsSchema.partial(),
  color: courseColorSchema,
  shortName: z.string().nullable(),
  absenceAllowance: z.number().nullable(),
  /** An exception to the `classes` notification preference; null follows it. */
  classReminders: z.boolean().nullable(),
  hidden: z.boolean(),
});
export type CourseRecord = z.infer<typeof courseRecordSchema>;
