import type { RegistrationJob } from '@belfry/core/model/job';
import { PREPARATION_LEAD_MS } from '@belfry/core/registration/timeline';
import * as logger from 'firebase-functions/logger';

import { getSecretReference, hasLiveLease, parseSecret } from '../university/connectionSecret';
import { dispatchDueSessions } from '../university/dispatchDueSessions';
import type { SessionServices } from '../university/SessionServices';
import { getDispatchAction, splitIntoBatches, type SessionAvailability } from './dispatchPlan';
import { parseJobs, queryOpenJobs } from './jobQueries';
import { failJob, updateJob } from './updateJob';

/** A connection without a session has no entry. */
async function readAvailabilities(
  { firestore, clock }: SessionServices,
  jobs: RegistrationJob[],
): Promise<Map<string, SessionAvailability>> {
  const availabilities = new Map<string, SessionAvailability>();
  const serverJobs = jobs.filter((job) => job.mode === 'server');
  if (serverJobs.length === 0) return availabilities;

  const references = serverJobs.map((job) => getSecretReference(firestore, job.connectionId));
  for (const snapshot of await firestore.getAll(...references)) {
    const secret = parseSecret(snapshot);
    if (secret === null) continue;
    availabilities.set(
      snapshot.id,
      hasLiveLease(secret, clock.getNowMs()) ? 'leased' : 'available',
    );
  }
  return availabilities;
}

/** A step that fails is logged and blocks no other; the next dispatch repeats it. */
export async function dispatchJobs(
  services: SessionServices,
  openJobs: RegistrationJob[],
): Promise<void> {
  const availabilities = await readAvailabilities(services, openJobs);
  const nowMs = services.clock.getNowMs();
  const jobsToEnqueue: RegistrationJob[] = [];
  const steps: Promise<unknown>[] = [];
  for (const job of openJobs) {
    const action = getDispatchAction(job, availabilities.get(job.connectionId) ?? 'missing', nowMs);
    if (action.type === 'enqueue') jobsToEnqueue.push(job);
    if (action.type === 'fail') steps.push(failJob(services, job.id, action.reason));
    if (action.type === 'prepare') {
      steps.push(updateJob(services, job.id, { command: { type: 'prepare' } }));
    }
  }
  for (const connectionIds of splitIntoBatches(jobsToEnqueue)) {
    steps.push(services.enqueueTask('runJobBatch', { connectionIds }));
  }
  for (const step of await Promise.allSettled(steps)) {
    if (step.status === 'rejected') logger.error('A dispatch step failed', step.reason);
  }
}

/** Never waits and never contacts a portal: that work goes to task queues. */
export async function dispatchDueJobs(services: SessionServices): Promise<void> {
  const horizonMs = services.clock.getNowMs() + PREPARATION_LEAD_MS;
  const dueJobs = await queryOpenJobs(services.firestore).where('runAt', '<=', horizonMs).get();
  await dispatchJobs(services, parseJobs(dueJobs));
  await dispatchDueSessions(services);
}
