import type { RegistrationJob } from '@belfry/core/model/job';
import { selectNextJobs } from '@belfry/core/registration/scheduling';
import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';

import { parseJobs, queryOpenJobs } from '../../functions/src/registration/jobQueries';
import type { ServerServices } from '../../functions/src/ServerServices';
import { getSecretReference } from '../../functions/src/university/connectionSecret';
import { readRegistrationConnection } from '../../functions/src/university/connectionStore';
import type { RegistrationSimulator } from '../simulators/PortalSimulator';

/**
 * Moves an open job, by default the next one, and the simulated opening of its target to
 * `leadTimeMs` from now, rounded up to a second. The next dispatch picks the job up.
 */
export async function advanceJob(
  { firestore, clock }: Pick<ServerServices, 'firestore' | 'clock'>,
  simulatorsByPortalKind: Record<string, RegistrationSimulator>,
  { jobId, leadTimeMs = MINUTE_MS }: { jobId?: string; leadTimeMs?: number } = {},
): Promise<RegistrationJob> {
  const openJobs = queryOpenJobs(firestore);
  const query = jobId === undefined ? openJobs : openJobs.where('id', '==', jobId);
  const [job] = selectNextJobs(parseJobs(await query.get()));
  if (job === undefined) {
    throw new Error(jobId === undefined ? 'No job is open' : `No open job has jobId ${jobId}`);
  }
  const lookup = await readRegistrationConnection(firestore, job.userId, job.connectionId);
  const simulator = lookup.ok && simulatorsByPortalKind[lookup.registrationPortal.portal.kind];
  if (!simulator) throw new Error(`Connection ${job.connectionId} has no registration simulator`);

  const nowMs = clock.getNowMs();
  const change = {
    runAt: Math.ceil((nowMs + leadTimeMs) / SECOND_MS) * SECOND_MS,
    updatedAt: nowMs,
  };
  simulator.setOpening(job.targetExternalId, change.runAt);
  await firestore.runTransaction(async (transaction) => {
    const secret = await transaction.get(getSecretReference(firestore, job.connectionId));
    // A worker that waits for the previous `runAt` must give way to a new one.
    if (secret.exists) transaction.update(secret.ref, { leaseOwnerId: null });
    transaction.update(firestore.doc(`jobs/${job.id}`), change);
  });
  return { ...job, ...change };
}
