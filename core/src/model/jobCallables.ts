import { z } from 'zod';

import { jobKindSchema, jobOptionsSchema, jobResultSchema } from './job';
import { jobEventSchema } from './jobLog';
import { MAX_TITLE_LENGTH } from './limits';
import { documentIdSchema, epochMsSchema } from './primitives';
import { createRefusableSchema } from './refusable';

export const MAX_PIN_LENGTH = 50;
const MAX_TARGET_ID_LENGTH = 1000;
const MAX_REPORTED_EVENT_COUNT = 50;

const jobInputSchema = z.object({
  /** Made by the app. A repeated call with the same id succeeds and reserves nothing. */
  jobId: documentIdSchema,
  connectionId: documentIdSchema,
  kind: jobKindSchema,
  targetExternalId: z.string().min(1).max(MAX_TARGET_ID_LENGTH),
  targetTitle: z.string().min(1).max(MAX_TITLE_LENGTH),
  options: jobOptionsSchema,
  runAt: epochMsSchema.int(),
});

export const scheduleJobContract = {
  name: 'scheduleJob',
  /** The PIN of a Local Mode job stays on the phone. */
  requestSchema: z.discriminatedUnion('mode', [
    jobInputSchema.extend({ mode: z.literal('local'), deviceId: documentIdSchema }),
    jobInputSchema.extend({
      mode: z.literal('server'),
      pin: z.string().trim().min(1).max(MAX_PIN_LENGTH).nullable(),
    }),
  ]),
  responseSchema: createRefusableSchema([
    'too_soon',
    'no_credits',
    'too_many_jobs',
    'not_connected',
    'not_supported',
    // An open job has the same target at about the same time.
    'duplicate_job',
    // At about the same time, a job of this connection runs in the other mode or on another phone.
    'conflicting_job',
  ]),
};
export type ScheduleJobRequest = z.infer<typeof scheduleJobContract.requestSchema>;
export type ScheduleJobResponse = z.infer<typeof scheduleJobContract.responseSchema>;
export type ScheduleRefusal = Extract<ScheduleJobResponse, { ok: false }>['refusal'];

export const cancelJobContract = {
  name: 'cancelJob',
  requestSchema: z.object({ jobId: documentIdSchema }),
  responseSchema: createRefusableSchema(['not_found', 'too_late']),
};
export type CancelJobResponse = z.infer<typeof cancelJobContract.responseSchema>;

/**
 * The progress or the result of a Local Mode job. A `started` event sets the state to `running`.
 * Repeating a report or one of its events changes nothing.
 */
export const reportLocalJobContract = {
  name: 'reportLocalJob',
  requestSchema: z.object({
    jobId: documentIdSchema,
    deviceId: documentIdSchema,
    events: z.array(jobEventSchema).max(MAX_REPORTED_EVENT_COUNT),
    /** Null in a progress report. */
    result: jobResultSchema.nullable(),
  }),
  responseSchema: createRefusableSchema(['not_found', 'wrong_device', 'too_early']),
};
export type LocalJobReport = z.infer<typeof reportLocalJobContract.requestSchema>;
export type LocalJobReportResponse = z.infer<typeof reportLocalJobContract.responseSchema>;
