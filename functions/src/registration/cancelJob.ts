import type { CancelJobResponse } from '@belfry/core/model/jobCallables';

import { readOwnJob } from './jobQueries';
import { updateJob, type JobServices } from './updateJob';

/** Cancelling a cancelled job succeeds and refunds nothing. */
export async function cancelJob(
  services: JobServices,
  userId: string,
  { jobId }: { jobId: string },
): Promise<CancelJobResponse> {
  const job = await readOwnJob(services.firestore, userId, jobId);
  if (job === null) return { ok: false, refusal: 'not_found' };

  const updatedJob = await updateJob(services, jobId, { command: { type: 'cancel' } });
  return updatedJob?.state === 'cancelled' ? { ok: true } : { ok: false, refusal: 'too_late' };
}
