import type { RegistrationJob } from '../model/job';
import type { ScheduleRefusal } from '../model/jobCallables';
import { MIN_SCHEDULING_LEAD_MS, OVERLAP_WINDOW_MS } from './timeline';

export const JOB_CREDIT_COST = 1;
export const MAX_OPEN_JOB_COUNT = 20;

type PlannedJob = Pick<RegistrationJob, 'connectionId' | 'targetExternalId' | 'runAt' | 'deviceId'>;

interface SchedulingState {
  credits: number;
  /** All open jobs of the student. */
  openJobs: PlannedJob[];
  nowMs: number;
}

export function findScheduleRefusal(
  job: PlannedJob,
  { credits, openJobs, nowMs }: SchedulingState,
): ScheduleRefusal | null {
  if (job.runAt < nowMs + MIN_SCHEDULING_LEAD_MS) return 'too_soon';
  if (openJobs.length >= MAX_OPEN_JOB_COUNT) return 'too_many_jobs';

  const overlappingJobs = openJobs.filter(
    ({ connectionId, runAt }) =>
      connectionId === job.connectionId && Math.abs(runAt - job.runAt) < OVERLAP_WINDOW_MS,
  );
  if (overlappingJobs.some((other) => other.targetExternalId === job.targetExternalId)) {
    return 'duplicate_job';
  }
  // Only one runner can keep the requests of a connection sequential.
  if (overlappingJobs.some((other) => other.deviceId !== job.deviceId)) return 'conflicting_job';
  return credits < JOB_CREDIT_COST ? 'no_credits' : null;
}

/**
 * The open jobs of one connection that run next and together: the earliest, and each one that
 * overlaps its predecessor. Jobs with the same `runAt` are in the order scheduled.
 */
export function selectNextJobs<Job extends Pick<RegistrationJob, 'runAt' | 'createdAt'>>(
  openJobs: Job[],
): Job[] {
  const jobs = [...openJobs].sort(
    (first, second) => first.runAt - second.runAt || first.createdAt - second.createdAt,
  );
  const gapIndex = jobs.findIndex(
    (job, index) => job.runAt - (jobs[index - 1] ?? job).runAt >= OVERLAP_WINDOW_MS,
  );
  return gapIndex === -1 ? jobs : jobs.slice(0, gapIndex);
}
