import { groupBy } from '@belfry/core/import/groupBy';
import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import {
  ATTEMPT_WINDOW_MS,
  DISPATCH_LEAD_MS,
  getLocalResultDeadlineMs,
  getPreparationStartMs,
} from '@belfry/core/registration/timeline';

const MAX_BATCH_JOB_COUNT = 100;
/** A job that is still open this long after `runAt` makes every worker fail. */
const ABANDON_DELAY_MS = 2 * ATTEMPT_WINDOW_MS;

type DispatchedJob = Pick<RegistrationJob, 'mode' | 'state' | 'runAt'>;
export type SessionAvailability = 'missing' | 'leased' | 'available';
type DispatchAction =
  { type: 'none' | 'prepare' | 'enqueue' } | { type: 'fail'; reason: JobReason };

function getLocalAction(job: DispatchedJob, nowMs: number): DispatchAction {
  if (nowMs >= getLocalResultDeadlineMs(job)) return { type: 'fail', reason: 'app_closed' };
  return { type: job.state === 'scheduled' ? 'prepare' : 'none' };
}

function getServerAction(
  { state, runAt }: DispatchedJob,
  session: SessionAvailability,
  nowMs: number,
): DispatchAction {
  if (session === 'leased') return { type: 'none' };
  if (session === 'missing') {
    return { type: 'fail', reason: state === 'running' ? 'result_unknown' : 'access_not_ready' };
  }
  if (nowMs >= runAt + ABANDON_DELAY_MS) return { type: 'fail', reason: 'result_unknown' };
  return { type: state === 'scheduled' || nowMs >= runAt - DISPATCH_LEAD_MS ? 'enqueue' : 'none' };
}

/** What the dispatcher does with an open job. */
export function getDispatchAction(
  job: DispatchedJob,
  session: SessionAvailability,
  nowMs: number,
): DispatchAction {
  if (nowMs < getPreparationStartMs(job)) return { type: 'none' };
  return job.mode === 'local' ? getLocalAction(job, nowMs) : getServerAction(job, session, nowMs);
}

/** The connection ids of each batch. The jobs of one connection are never split. */
export function splitIntoBatches(jobs: Pick<RegistrationJob, 'connectionId'>[]): string[][] {
  const batches: { connectionIds: string[]; jobCount: number }[] = [];
  for (const [connectionId, { length: jobCount }] of groupBy(jobs, (job) => job.connectionId)) {
    const batch = batches.at(-1);
    if (batch === undefined || batch.jobCount + jobCount > MAX_BATCH_JOB_COUNT) {
      batches.push({ connectionIds: [connectionId], jobCount });
    } else {
      batch.connectionIds.push(connectionId);
      batch.jobCount += jobCount;
    }
  }
  return batches.map((batch) => batch.connectionIds);
}
