import type { RegistrationJob } from '@belfry/core/model/job';
import type { ScheduleJobRequest, ScheduleJobResponse } from '@belfry/core/model/jobCallables';
import { findScheduleRefusal, JOB_CREDIT_COST } from '@belfry/core/registration/scheduling';
import { getPreparationStartMs } from '@belfry/core/registration/timeline';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { addLedgerEntry } from '../billing/addLedgerEntry';
import { getSecretReference } from '../university/connectionSecret';
import { readRegistrationConnection } from '../university/connectionStore';
import type { SessionServices } from '../university/SessionServices';
import { addLogEntries } from './addLogEntries';
import { dispatchJobs } from './dispatchDueJobs';
import { storePin } from './jobPin';
import { listConnectionJobs, parseJobs, queryOpenJobs } from './jobQueries';

function createJob(userId: string, request: ScheduleJobRequest, nowMs: number): RegistrationJob {
  const { connectionId, kind, targetExternalId, targetTitle, options, runAt, mode } = request;
  return {
    id: request.jobId,
    userId,
    connectionId,
    kind,
    targetExternalId,
    targetTitle,
    options,
    runAt,
    mode,
    deviceId: request.mode === 'local' ? request.deviceId : null,
    creditCost: JOB_CREDIT_COST,
    state: 'scheduled',
    result: null,
    refunded: false,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}

async function reserveJob(
  services: SessionServices,
  transaction: Transaction,
  job: RegistrationJob,
  pin: string | null,
): Promise<ScheduleJobResponse> {
  const { firestore } = services;
  const { id: jobId, userId, creditCost, createdAt: at } = job;
  const jobReference = firestore.doc(`jobs/${jobId}`);
  const [existing, user, secret] = await transaction.getAll(
    jobReference,
    firestore.doc(`users/${userId}`),
    getSecretReference(firestore, job.connectionId),
  );
  if (existing?.get('userId') === userId) return { ok: true };
  if (existing?.exists) throw new HttpsError('already-exists', `jobId ${jobId} is in use`);
  if (!user?.exists) return { ok: false, refusal: 'not_connected' };

  // Every reservation writes the user document, so its lock already covers this query.
  const openJobs = await queryOpenJobs(firestore).where('userId', '==', userId).get();
  const refusal = findScheduleRefusal(job, {
    credits: Number(user.get('credits')),
    openJobs: parseJobs(openJobs),
    nowMs: at,
  });
  if (refusal !== null) return { ok: false, refusal };

  transaction.create(jobReference, job);
  addLogEntries(firestore, transaction, job, [{ step: 'scheduled', at, creditCost }]);
  addLedgerEntry(firestore, transaction, {
    id: `job_reserve_${jobId}`,
    reason: 'job_reserve',
    delta: -creditCost,
    userId,
    jobId,
    at,
  });
  if (pin !== null) storePin(services, transaction, job, pin);
  // An unused session is not kept alive, so its next maintenance can be a day away.
  if (job.mode === 'server' && secret?.exists) transaction.update(secret.ref, { maintainAt: at });
  return { ok: true };
}

/** Missing server access is no refusal: the student can authorize it until preparation starts. */
export async function scheduleJob(
  services: SessionServices,
  userId: string,
  request: ScheduleJobRequest,
): Promise<ScheduleJobResponse> {
  const { firestore, clock } = services;
  const lookup = await readRegistrationConnection(firestore, userId, request.connectionId);
  if (!lookup.ok) return lookup;

  const job = createJob(userId, request, clock.getNowMs());
  const pin = request.mode === 'server' ? request.pin : null;
  const response = await firestore.runTransaction((transaction) =>
    reserveJob(services, transaction, job, pin),
  );
  if (response.ok && job.createdAt >= getPreparationStartMs(job)) {
    await dispatchJobs(services, await listConnectionJobs(firestore, job.connectionId));
  }
  return response;
}
