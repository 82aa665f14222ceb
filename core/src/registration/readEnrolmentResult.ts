import type { JobResult } from '../model/job';
import { toPortalResult } from '../portal/PortalError';
import type { JobChecker, RunnableJob } from './JobRunner';

/**
 * The result of a job whose binding request may have been processed. Null when the portal shows no
 * enrolment, which is the only case that permits another attempt.
 */
export async function readEnrolmentResult(
  { registrationPortal, context, onEvent }: JobChecker,
  job: RunnableJob,
): Promise<JobResult | null> {
  const read = await toPortalResult(registrationPortal.registration.readEnrolment(context, job));
  const enrolment = read.ok ? read.value : null;
  onEvent(job.id, { step: 'enrolment_check', at: context.clock.getNowMs(), enrolment });
  if (enrolment === 'none') return null;
  return { reason: enrolment ?? 'result_unknown', portalMessage: null };
}
