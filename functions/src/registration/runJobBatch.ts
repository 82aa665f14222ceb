import * as logger from 'firebase-functions/logger';

import { dispatchDueSessions } from '../university/dispatchDueSessions';
import { processConnections } from '../university/processConnections';
import type { ConnectionTask, SessionServices } from '../university/SessionServices';
import { BatchTiming } from './BatchTiming';
import { createJobRecorder } from './createJobRecorder';
import { runConnectionJobs } from './runConnectionJobs';
import { LEASE_RENEWAL_INTERVAL_MS, SessionLeases } from './SessionLeases';

/** A duplicate task acquires no lease. A job that an error leaves open is dispatched again. */
export async function runJobBatch(services: SessionServices, task: ConnectionTask): Promise<void> {
  const leases = new SessionLeases(services);
  const timing = new BatchTiming(services);
  const connectionIds = await leases.acquireLeases(task.connectionIds);

  // A worker that cannot reach Firestore goes on, because no other worker can take over then.
  const renewalTimer = setInterval(() => {
    timing
      .waitUntilWritable()
      .then(() => leases.renewLeases())
      .catch((error: unknown) => logger.error('Lease renewal failed', error));
  }, LEASE_RENEWAL_INTERVAL_MS);

  await processConnections(connectionIds, async (connectionId) => {
    const isAborted = (): boolean => !leases.hasLease(connectionId);
    const recorder = createJobRecorder(services, timing, isAborted);
    try {
      await runConnectionJobs({ services, connectionId, timing, recorder, isAborted });
    } finally {
      await leases.releaseLease(connectionId);
    }
  });
  clearInterval(renewalTimer);
  // Starts the imports that follow the results, without waiting for the next dispatch.
  await dispatchDueSessions(services);
}
