import type { JobResult, RegistrationJob } from '../model/job';
import { canCancelJob, isJobOpen, isRefundedReason, isSuccessReason } from './jobStates';

export type JobCommand =
  | { type: 'prepare' | 'start' | 'cancel' }
  /** `report` is a `finish` from the phone of a Local Mode job. */
  | { type: 'finish' | 'report'; result: JobResult };

/** A change of `refunded` moves the job's `creditCost` in the ledger. */
export type JobStatus = Pick<RegistrationJob, 'state' | 'result' | 'refunded'>;

type TransitionJob = JobStatus & Pick<RegistrationJob, 'runAt' | 'creditCost'>;

function getFinalStatus(result: JobResult, refunded: boolean): JobStatus {
  return { state: isSuccessReason(result.reason) ? 'succeeded' : 'failed', result, refunded };
}

/** The only change to a final state: the phone did run a job that the server gave up on. */
function correctResult(job: TransitionJob, result: JobResult, credits: number): JobStatus | null {
  if (job.result?.reason !== 'app_closed' || result.reason === 'app_closed') return null;
  const isCharged = isSuccessReason(result.reason) && credits >= job.creditCost;
  return getFinalStatus(result, !isCharged);
}

/** Null when `command` does not apply to the job's state. */
export function getNextStatus(
  job: TransitionJob,
  command: JobCommand,
  { nowMs, credits }: { nowMs: number; credits: number },
): JobStatus | null {
  if (!isJobOpen(job)) {
    return command.type === 'report' ? correctResult(job, command.result, credits) : null;
  }
  if (canCancelJob(job, nowMs)) {
    return command.type === 'cancel' ? { state: 'cancelled', result: null, refunded: true } : null;
  }
  switch (command.type) {
    case 'cancel':
      return null;
    case 'prepare':
      return job.state === 'scheduled'
        ? { state: 'preparing', result: null, refunded: false }
        : null;
    case 'start':
      return job.state === 'running' ? null : { state: 'running', result: null, refunded: false };
    case 'finish':
    case 'report':
      return getFinalStatus(command.result, isRefundedReason(command.result.reason));
  }
}
