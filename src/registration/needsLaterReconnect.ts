import type { RegistrationJob } from '@belfry/core/model/job';
import { KEEP_ALIVE_LEAD_MS } from '@belfry/core/registration/timeline';

/** True while the server does not keep the session of `job` alive yet. */
export function needsLaterReconnect(
  job: Pick<RegistrationJob, 'mode' | 'runAt'>,
  nowMs: number,
): boolean {
  return job.mode === 'server' && nowMs < job.runAt - KEEP_ALIVE_LEAD_MS;
}
