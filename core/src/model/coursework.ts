import { z } from 'zod';

import { epochMsSchema } from './primitives';
import { importableRecordSchema } from './syncedRecord';

const courseworkFieldsSchema = z.object({
  courseId: z.string().nullable(),
  kind: z.enum(['quiz', 'assignment']),
  title: z.string(),
  dueAt: epochMsSchema.nullable(),
  sourceUrl: z.string().nullable(),
});
export type CourseworkFields = z.infer<typeof courseworkFieldsSchema>;

const courseworkChangeSchema = z.object({
  kind: z.enum(['new', 'moved']),
  detectedAt: epochMsSchema,
  previousDueAt: epochMsSchema.nullable(),
});
export type CourseworkChange = z.infer<typeof courseworkChangeSchema>;

export const courseworkRecordSchema = importableRecordSchema.extend({
  fields: courseworkFieldsSchema,
  overrides: courseworkFieldsSchema.partial(),
  change: courseworkChangeSchema.nullable(),
  done: z.boolean(),
  /** The source's last known done state. An import changes `done` only when this changes. */
  sourceDone: z.boolean().nullable(),
  note: z.string(),
});
export type CourseworkRecord = z.infer<typeof courseworkRecordSchema>;
