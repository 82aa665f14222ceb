import { z } from 'zod';

import { epochMsSchema } from './primitives';

export const ledgerEntrySchema = z.object({
  /** Derived from the job or the store transaction, so that one cause has one entry. */
  id: z.string(),
  userId: z.string(),
  delta: z.int(),
  reason: z.enum(['purchase', 'job_reserve', 'job_refund']),
  jobId: z.string().nullable(),
  at: epochMsSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
