import { z } from 'zod';

import { epochMsSchema } from './primitives';
import { importableRecordSchema } from './syncedRecord';

const eventFieldsSchema = z.object({
  courseId: z.string().nullable(),
  kind: z.enum(['class', 'exam', 'other']),
  /** The teaching format of a class, where the source states one. */
  format: z.enum(['lecture', 'lab', 'seminar', 'tutorial']).nullable(),
  title: z.string(),
  /** The group, section or exam name, such as "Group 4". */
  subtitle: z.string().nullable(),
  room: z.string().nullable(),
  startsAt: epochMsSchema,
  endsAt: epochMsSchema,
  allDay: z.boolean(),
  cancelled: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

const eventChangeSchema = z.object({
  kind: z.enum(['room', 'time', 'cancelled']),
  detectedAt: epochMsSchema,
  previousRoom: z.string().nullable(),
  previousStartsAt: epochMsSchema,
});
export type EventChange = z.infer<typeof eventChangeSchema>;

export const eventRecordSchema = importableRecordSchema.extend({
  /** Shared by the occurrences of one repeating event. */
  seriesId: z.string().nullable(),
  /** The source's values for an imported event; the student's for a manual one. */
  fields: eventFieldsSchema,
  /** The student's edits of an imported event. An import drops them when `fields` changes. */
  overrides: eventFieldsSchema.partial(),
  change: eventChangeSchema.nullable(),
  hidden: z.boolean(),
});
export type EventRecord = z.infer<typeof eventRecordSchema>;
