import type { RegistrationJob } from '../model/job';
import { MINUTE_MS, SECOND_MS, WEEK_MS } from '../time/durations';

// A lead time is counted back from `runAt`.
export const MIN_SCHEDULING_LEAD_MS = 10 * MINUTE_MS;
/** A session is kept alive while a Server Mode job is due within this time. */
export const KEEP_ALIVE_LEAD_MS = WEEK_MS;
export const PREPARATION_LEAD_MS = 15 * MINUTE_MS;
/** From here on, a worker holds the session of a Server Mode job. */
export const DISPATCH_LEAD_MS = 4 * MINUTE_MS;
export const FINAL_CHECK_LEAD_MS = 2 * MINUTE_MS;

export const MAX_ATTEMPT_COUNT = 5;
export const RETRY_INTERVAL_MS = 2 * SECOND_MS;

/** The attempts of two jobs can overlap when their `runAt` differ by less than this. */
export const OVERLAP_WINDOW_MS = MINUTE_MS;
/** No attempt starts later than this after `runAt`. */
export const ATTEMPT_WINDOW_MS = 5 * MINUTE_MS;
const LOCAL_START_TIMEOUT_MS = 2 * MINUTE_MS;

export function getPreparationStartMs(job: Pick<RegistrationJob, 'runAt'>): number {
  return job.runAt - PREPARATION_LEAD_MS;
}

export function getFinalCheckStartMs(job: Pick<RegistrationJob, 'runAt'>): number {
  return job.runAt - FINAL_CHECK_LEAD_MS;
}

/** When the server fails a Local Mode job whose phone has reported no result. */
export function getLocalResultDeadlineMs(job: Pick<RegistrationJob, 'runAt' | 'state'>): number {
  return job.runAt + (job.state === 'running' ? ATTEMPT_WINDOW_MS : LOCAL_START_TIMEOUT_MS);
}
