import type { LocalJobReport, LocalJobReportResponse } from '@belfry/core/model/jobCallables';
import type { JobEvent } from '@belfry/core/model/jobLog';
import { getPreparationStartMs } from '@belfry/core/registration/timeline';

import { readOwnJob } from './jobQueries';
import { updateJob, type JobServices } from './updateJob';

const SERVER_STEPS: JobEvent['step'][] = ['scheduled', 'takeover', 'result', 'cancelled'];

export async function reportLocalJob(
  services: JobServices,
  userId: string,
  { jobId, deviceId, events, result }: LocalJobReport,
): Promise<LocalJobReportResponse> {
  const job = await readOwnJob(services.firestore, userId, jobId);
  if (job === null) return { ok: false, refusal: 'not_found' };
  if (job.deviceId !== deviceId) return { ok: false, refusal: 'wrong_device' };
  if (result !== null && services.clock.getNowMs() < getPreparationStartMs(job)) {
    return { ok: false, refusal: 'too_early' };
  }

  await updateJob(services, jobId, {
    command: result === null ? undefined : { type: 'report', result },
    events: events.filter((event) => !SERVER_STEPS.includes(event.step)),
  });
  return { ok: true };
}
