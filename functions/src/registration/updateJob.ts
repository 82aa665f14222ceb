import {
  registrationJobSchema,
  type JobReason,
  type RegistrationJob,
} from '@belfry/core/model/job';
import type { JobEvent } from '@belfry/core/model/jobLog';
import type { PushPayload } from '@belfry/core/model/push';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import {
  getNextStatus,
  type JobCommand,
  type JobStatus,
} from '@belfry/core/registration/jobTransitions';
import { getFinalCheckStartMs } from '@belfry/core/registration/timeline';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { addLedgerEntry } from '../billing/addLedgerEntry';
import type { ServerServices } from '../ServerServices';
import { addLogEntries } from './addLogEntries';
import { getPinReference } from './jobPin';

export type JobServices = Pick<ServerServices, 'firestore' | 'clock' | 'push'>;

export interface JobUpdate {
  /** Without a command, a `started` event starts the job. */
  command?: JobCommand;
  events?: JobEvent[];
}

function writeStatus(
  firestore: Firestore,
  transaction: Transaction,
  job: RegistrationJob,
  { status, at }: { status: JobStatus; at: number },
): void {
  const { id: jobId, userId, creditCost } = job;
  const { result, refunded } = status;
  transaction.update(firestore.doc(`jobs/${jobId}`), { ...status, updatedAt: at });
  if (isJobOpen(status)) return;

  transaction.delete(getPinReference(firestore, jobId));
  addLogEntries(firestore, transaction, job, [
    result === null ? { step: 'cancelled', at } : { step: 'result', at, ...result, refunded },
  ]);
  if (refunded === job.refunded) return;
  addLedgerEntry(firestore, transaction, {
    id: `${refunded ? 'job_refund' : 'job_recharge'}_${jobId}`,
    reason: refunded ? 'job_refund' : 'job_reserve',
    delta: refunded ? creditCost : -creditCost,
    userId,
    jobId,
    at,
  });
}

/** A failed check is pushed only while the student has time to act on it. */
function getPushPayload(
  job: RegistrationJob,
  status: JobStatus | null,
  events: JobEvent[],
): PushPayload | null {
  const createPayload = (
    type: 'job_result' | 'job_check_failed',
    reason: JobReason,
  ): PushPayload => ({
    id: `${type}_${job.id}_${reason}`,
    jobId: job.id,
    targetTitle: job.targetTitle,
    type,
    reason,
  });
  if (status?.result) return createPayload('job_result', status.result.reason);
  if (!isJobOpen(job)) return null;
  for (const event of events) {
    if ('failure' in event && event.failure !== null && event.at < getFinalCheckStartMs(job)) {
      return createPayload('job_check_failed', event.failure);
    }
  }
  return null;
}

/**
 * The only function that changes a stored job: its state, log, PIN and refund, in one transaction.
 * Returns the job after the update, or null when the job or its user was deleted.
 */
export async function updateJob(
  { firestore, clock, push }: JobServices,
  jobId: string,
  { events = [], ...update }: JobUpdate,
): Promise<RegistrationJob | null> {
  const hasStarted = events.some((event) => event.step === 'started');
  const command = update.command ?? (hasStarted ? { type: 'start' } : null);
  const change = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`jobs/${jobId}`));
    if (!snapshot.exists) return null;
    const job = registrationJobSchema.parse(snapshot.data());
    const user = await transaction.get(firestore.doc(`users/${job.userId}`));
    if (!user.exists) return null;

    const nowMs = clock.getNowMs();
    const credits = Number(user.get('credits'));
    const status = command && getNextStatus(job, command, { nowMs, credits });
    addLogEntries(firestore, transaction, job, events);
    if (status !== null) writeStatus(firestore, transaction, job, { status, at: nowMs });
    return { job, status };
  });
  if (change === null) return null;

  const payload = getPushPayload(change.job, change.status, events);
  if (payload !== null) await push.send(change.job.userId, payload);
  return { ...change.job, ...change.status };
}

/** Ends a job for a reason that does not come from the portal. */
export async function failJob(
  services: JobServices,
  jobId: string,
  reason: JobReason,
): Promise<void> {
  const result = { reason, portalMessage: null };
  await updateJob(services, jobId, { command: { type: 'finish', result } });
}
