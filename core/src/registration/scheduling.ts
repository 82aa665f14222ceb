import type { RegistrationJob } from '../model/job';
import type { ScheduleRefusal } from '../model/jobCallables';
import { MINUTE_MS } from '../time/durations';
import { MIN_SCHEDULING_LEAD_MS } from './timeline';

export const JOB_CREDIT_COST = 1;
export const MAX_OPEN_JOB_COUNT = 20;

/** The attempts of two jobs can overlap when their `runAt` differ by less than this. */
const OVERLAP_WINDOW_MS = MINUTE_MS;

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
