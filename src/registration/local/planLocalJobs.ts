import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import { selectNextJobs } from '@belfry/core/registration/scheduling';
import { getFinalCheckStartMs, getPreparationStartMs } from '@belfry/core/registration/timeline';
import { SECOND_MS } from '@belfry/core/time/durations';

/** A job must start or fail before the server gives up on it, 2 minutes after `runAt`. */
const MAX_START_DELAY_MS = 90 * SECOND_MS;

/** Why this phone cannot run a job at the moment. */
export type Blocker = Extract<
  JobReason,
  'app_closed' | 'no_network' | 'access_not_ready' | 'session_expired'
>;

interface PhoneState {
  blocker: Blocker | null;
  nowMs: number;
  /** Since when the app has run without an interruption. */
  runningSinceMs: number;
}

type LocalPlan<Job> =
  { action: 'check' | 'run'; jobs: Job[] } | { action: 'fail'; jobs: Job[]; reason: JobReason };

function findStartFailure(
  runAt: number,
  { blocker, nowMs, runningSinceMs }: PhoneState,
): JobReason | null {
  if (nowMs < runAt) return null;
  if (runAt < runningSinceMs) return 'app_closed';
  return blocker ?? (nowMs - runAt > MAX_START_DELAY_MS ? 'portal_unavailable' : null);
}

/**
 * The next action for the Local Mode jobs of a connection that wait for a run. A blocked job waits
 * until its `runAt`, so that the student can still remove the cause. A job that a slow portal has
 * delayed starts late.
 */
export function planLocalJobs<Job extends Pick<RegistrationJob, 'runAt' | 'createdAt'>>(
  openJobs: Job[],
  state: PhoneState,
): LocalPlan<Job> {
  const { blocker, nowMs } = state;
  for (const job of openJobs) {
    const reason = findStartFailure(job.runAt, state);
    if (reason !== null) return { action: 'fail', jobs: [job], reason };
  }
  if (blocker === null && openJobs.some((job) => nowMs >= getFinalCheckStartMs(job))) {
    return { action: 'run', jobs: selectNextJobs(openJobs) };
  }
  return { action: 'check', jobs: openJobs.filter((job) => nowMs >= getPreparationStartMs(job)) };
}
