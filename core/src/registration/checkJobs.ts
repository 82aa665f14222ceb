import type { JobReason } from '../model/job';
import type { JobEvent } from '../model/jobLog';
import { toPortalResult, type PortalFailure } from '../portal/PortalError';
import type { JobChecker, RunnableJob } from './JobRunner';
import { FINAL_CHECK_LEAD_MS } from './timeline';

type CheckedJob = Pick<RunnableJob, 'id' | 'runAt' | 'targetExternalId'>;
type TargetCheck = Pick<Extract<JobEvent, { step: 'target_check' }>, 'failure' | 'target'>;

export function toFailureReason(failure: PortalFailure): 'session_expired' | 'portal_unavailable' {
  return failure === 'session_expired' ? failure : 'portal_unavailable';
}

/** The session must survive the longest pause before `runAt`, which follows the final check. */
function outlastsJob(idleTimeoutMs: number, job: CheckedJob, nowMs: number): boolean {
  return idleTimeoutMs > Math.min(job.runAt - nowMs, FINAL_CHECK_LEAD_MS);
}

async function checkTarget(
  { registrationPortal, context }: JobChecker,
  job: CheckedJob,
): Promise<TargetCheck> {
  const found = await toPortalResult(
    registrationPortal.registration.findTarget(context, job.targetExternalId),
  );
  if (!found.ok) return { failure: toFailureReason(found.failure), target: null };
  if (found.value === null) return { failure: 'target_missing', target: null };
  const { capacity, enrolledCount, opensAt } = found.value;
  return { failure: null, target: { capacity, enrolledCount, opensAt } };
}

/** Checks the session and each job's target, and returns the failures by job id. */
export async function checkJobs(
  checker: JobChecker,
  jobs: CheckedJob[],
): Promise<Map<string, JobReason>> {
  const { registrationPortal, context, onEvent } = checker;
  const session = await toPortalResult(registrationPortal.signIn.verifySession(context));
  const failures = new Map<string, JobReason>();
  for (const job of jobs) {
    const nowMs = context.clock.getNowMs();
    let failure: JobReason | null = null;
    if (!session.ok) failure = toFailureReason(session.failure);
    else if (!outlastsJob(session.value.idleTimeoutMs, job, nowMs)) failure = 'session_expired';
    onEvent(job.id, { step: 'session_check', at: nowMs, failure });

    if (failure === null) {
      const check = await checkTarget(checker, job);
      onEvent(job.id, { step: 'target_check', at: context.clock.getNowMs(), ...check });
      failure = check.failure;
    }
    if (failure !== null) failures.set(job.id, failure);
  }
  return failures;
}
