import { z } from 'zod';

import { epochMsSchema } from './primitives';

export const jobKindSchema = z.enum(['course', 'group', 'exam']);
export type JobKind = z.infer<typeof jobKindSchema>;

export const jobModeSchema = z.enum(['local', 'server']);
export type JobMode = z.infer<typeof jobModeSchema>;

/** A draft exists only on the phone, so `draft` is not a state of the stored job. */
const jobStateSchema = z.enum([
  'scheduled',
  'preparing',
  'running',
  'succeeded',
  'failed',
  'cancelled',
]);
export type JobState = z.infer<typeof jobStateSchema>;

export const jobReasonSchema = z.enum([
  'registered',
  'already_registered',
  'pre_registered',
  'full',
  'waiting_list',
  'not_eligible',
  'not_open',
  'closed',
  'target_missing',
  'input_required',
  'pin_unconfirmed',
  'captcha',
  'session_expired',
  'portal_unavailable',
  'result_unknown',
  'access_not_ready',
  'app_closed',
  'no_network',
]);
export type JobReason = z.infer<typeof jobReasonSchema>;

export const jobResultSchema = z.object({
  reason: jobReasonSchema,
  /** The portal's own words, shown untranslated. */
  portalMessage: z.string().nullable(),
});
export type JobResult = z.infer<typeof jobResultSchema>;

/** Non-secret answers to the portal's questions. A PIN is stored like the session. */
export const jobOptionsSchema = z.object({
  studyCode: z.string().max(20).nullable(),
  slotStartsAt: epochMsSchema.nullable(),
});
export type JobOptions = z.infer<typeof jobOptionsSchema>;

export const registrationJobSchema = z.object({
  id: z.string(),
  userId: z.string(),
  connectionId: z.string(),
  kind: jobKindSchema,
  targetExternalId: z.string(),
  targetTitle: z.string(),
  options: jobOptionsSchema,
  runAt: epochMsSchema,
  mode: jobModeSchema,
  /** The phone that runs a Local Mode job. */
  deviceId: z.string().nullable(),
  creditCost: z.int(),
  state: jobStateSchema,
  result: jobResultSchema.nullable(),
  refunded: z.boolean(),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});
export type RegistrationJob = z.infer<typeof registrationJobSchema>;
