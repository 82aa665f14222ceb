import { z } from 'zod';

import { jobKindSchema } from './job';
import { epochMsSchema, timeRangeSchema } from './primitives';

const catalogueCourseSchema = z.object({
  externalId: z.string(),
  code: z.string(),
  title: z.string(),
  /** The term as the portal names it, such as "2027S" or "Spring 2027". */
  termName: z.string(),
});
export type CatalogueCourse = z.infer<typeof catalogueCourseSchema>;

const enrolmentSchema = z.enum(['registered', 'waiting_list', 'none']);
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** A course, group, section or exam date that a student can register for. */
export const registrationTargetSchema = z.object({
  /** Holds everything that the connector needs to find the target again. */
  externalId: z.string(),
  kind: jobKindSchema,
  course: catalogueCourseSchema,
  /** The group, section or exam name; null for the course itself. */
  name: z.string().nullable(),
  meetings: z.array(timeRangeSchema.extend({ room: z.string().nullable() })),
  /** Null when unlimited or unknown. */
  capacity: z.number().nullable(),
  enrolledCount: z.number().nullable(),
  opensAt: epochMsSchema.nullable(),
  closesAt: epochMsSchema.nullable(),
  enrolment: enrolmentSchema,
  /** When not empty, the student chooses one. */
  slots: z.array(timeRangeSchema),
  /** `optional`: the portal asks only some students, and only after the opening. */
  studyCodeInput: z.enum(['none', 'optional']),
  requiresPin: z.boolean(),
  /** The portal accepts the section only in one submission with another, such as its lab. */
  requiresLinkedSection: z.boolean(),
});
export type RegistrationTarget = z.infer<typeof registrationTargetSchema>;
