import { z } from 'zod';

import { registrationTargetSchema } from './catalogue';
import { jobReasonSchema, jobResultSchema } from './job';
import { epochMsSchema } from './primitives';

const baseEventSchema = z.object({ at: epochMsSchema.int() });
const checkEventSchema = baseEventSchema.extend({
  /** Null when the check passed. */
  failure: jobReasonSchema.nullable(),
});

/** A step of a job. It holds codes and numbers, which the app translates. */
export const jobEventSchema = z.discriminatedUnion('step', [
  baseEventSchema.extend({ step: z.literal('scheduled'), creditCost: z.int() }),
  /** Local Mode: the app is in the foreground and has a network. */
  checkEventSchema.extend({ step: z.literal('device_check') }),
  checkEventSchema.extend({ step: z.literal('session_check') }),
  checkEventSchema.extend({
    step: z.literal('target_check'),
    target: registrationTargetSchema
      .pick({ capacity: true, enrolledCount: true, opensAt: true })
      .nullable(),
  }),
  baseEventSchema.extend({
    step: z.literal('clock_sync'),
    /** The portal's clock minus the runner's; null when the runner's own clock is used. */
    offsetMs: z.number().nullable(),
  }),
  /** Server Mode: another worker continued the job after the opening. */
  baseEventSchema.extend({ step: z.literal('takeover') }),
  baseEventSchema.extend({ step: z.literal('started') }),
  baseEventSchema.extend({
    step: z.literal('attempt'),
    attemptNumber: z.int(),
    durationMs: z.number(),
    reason: z.enum([...jobReasonSchema.options, 'ambiguous']),
  }),
  baseEventSchema.extend({
    step: z.literal('enrolment_check'),
    /** Null when the enrolment could not be read. */
    enrolment: registrationTargetSchema.shape.enrolment.nullable(),
  }),
  baseEventSchema.extend({
    step: z.literal('result'),
    ...jobResultSchema.shape,
    refunded: z.boolean(),
  }),
  baseEventSchema.extend({ step: z.literal('cancelled') }),
]);
export type JobEvent = z.infer<typeof jobEventSchema>;

/** At `jobs/{jobId}/logs/{id}`. A check appears once for each time that it ran. */
export const jobLogEntrySchema = z.intersection(
  jobEventSchema,
  z.object({ id: z.string(), jobId: z.string(), userId: z.string(), ok: z.boolean() }),
);
export type JobLogEntry = z.infer<typeof jobLogEntrySchema>;
