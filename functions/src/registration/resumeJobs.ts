import type { JobResult, RegistrationJob } from '@belfry/core/model/job';
import type { JobRunner, RunnableJob } from '@belfry/core/registration/JobRunner';
import { readEnrolmentResult } from '@belfry/core/registration/readEnrolmentResult';
import { ATTEMPT_WINDOW_MS } from '@belfry/core/registration/timeline';

type StoredJob = RunnableJob & Pick<RegistrationJob, 'state'>;

async function findEarlierResult(runner: JobRunner, job: StoredJob): Promise<JobResult | null> {
  const nowMs = runner.context.clock.getNowMs();
  // `running` is stored after the first request, so a worker can die without having stored it.
  if (job.state !== 'running' && nowMs < job.runAt) return null;

  runner.onEvent(job.id, { step: 'takeover', at: nowMs });
  const result = await readEnrolmentResult(runner, job);
  if (result !== null) return result;
  if (nowMs >= job.runAt + ATTEMPT_WINDOW_MS)
    return { reason: 'result_unknown', portalMessage: null };
  // The portal's response to the PIN is lost, and repeating a wrong PIN can lock the student out.
  const hasSentPin = job.state === 'running' && job.pin !== null;
  return hasSentPin ? { reason: 'pin_unconfirmed', portalMessage: null } : null;
}

/** Ends each job that an earlier worker may have completed, and returns those that need attempts. */
export async function resumeJobs(runner: JobRunner, jobs: StoredJob[]): Promise<RunnableJob[]> {
  const remainingJobs: RunnableJob[] = [];
  for (const job of jobs) {
    const result = await findEarlierResult(runner, job);
    if (result === null) remainingJobs.push(job);
    else runner.onResult(job.id, result);
  }
  return remainingJobs;
}
