import type { Enrolment } from '../model/catalogue';
import type { JobResult } from '../model/job';
import { toPortalResult } from '../portal/PortalError';
import type { JobRunner, RunnableJob } from './JobRunner';
import { RETRY_INTERVAL_MS } from './timeline';

/** A portal that fails a binding request is usually overloaded, and can fail a read as well. */
const MAX_READ_COUNT = 3;

/** Null when the enrolment cannot be read. */
async function readEnrolment(
  { registrationPortal, context, isAborted }: JobRunner,
  job: RunnableJob,
): Promise<Enrolment | null> {
  for (let readCount = 1; ; readCount++) {
    const read = await toPortalResult(registrationPortal.registration.readEnrolment(context, job));
    if (read.ok) return read.value;
    if (read.failure === 'session_expired' || readCount === MAX_READ_COUNT || isAborted())
      return null;
    await context.clock.sleep(RETRY_INTERVAL_MS);
  }
}

/**
 * The result of a job whose binding request may have been processed. Null when the portal shows no
 * enrolment, which is the only case that permits another attempt.
 */
export async function readEnrolmentResult(
  runner: JobRunner,
  job: RunnableJob,
): Promise<JobResult | null> {
  const enrolment = await readEnrolment(runner, job);
  const at = runner.context.clock.getNowMs();
  runner.onEvent(job.id, { step: 'enrolment_check', at, enrolment });
  if (enrolment === 'none') return null;
  return { reason: enrolment ?? 'result_unknown', portalMessage: null };
}
