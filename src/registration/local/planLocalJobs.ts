import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import { selectNextJobs } from '@belfry/core/registration/scheduling';
import { getFinalCheckStartMs, getPreparationStartMs } from '@belfry/core/registration/timeline';
import { SECOND_MS } from '@belfry/core/time/durations';

/** A running app notices a passed `runAt` within this time. */
const DETECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Why this phone cannot run a job at the moment. */
export type Blocker = Extract<
  JobReason,
  'app_closed' | 'no_network' | 'access_not_ready' | 'session_expired'
>;

type LocalPlan<Job> =
  { action: 'check' | 'run'; jobs: Job[] } | { action: 'fail'; jobs: Job[]; reason: Blocker };

/**
 * The next action for the open Local Mode jobs of an idle connection. A blocked job waits until its
 * `runAt`, so that the student can still remove the cause. Nothing is sent for it after that.
 */
export function planLocalJobs<Job extends Pick<RegistrationJob, 'runAt' | 'createdAt'>>(
  openJobs: Job[],
  blocker: Blocker | null,
  nowMs: number,
): LocalPlan<Job> {
  const missedJob = openJobs.find((job) => nowMs >= job.runAt);
  if (missedJob !== undefined) {
    const wasAppRunning = nowMs - missedJob.runAt < DETECTION_TIMEOUT_MS;
    return {
      action: 'fail',
      jobs: [missedJob],
      reason: wasAppRunning && blocker ? blocker : 'app_closed',
    };
  }
  if (blocker === null && openJobs.some((job) => nowMs >= getFinalCheckStartMs(job))) {
    return { action: 'run', jobs: selectNextJobs(openJobs) };
  }
  return { action: 'check', jobs: openJobs.filter((job) => nowMs >= getPreparationStartMs(job)) };
}
