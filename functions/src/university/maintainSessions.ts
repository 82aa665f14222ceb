import { toPortalResult } from '@belfry/core/portal/PortalError';
import { isSessionReserved } from '@belfry/core/registration/jobStates';
import { KEEP_ALIVE_LEAD_MS } from '@belfry/core/registration/timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import * as logger from 'firebase-functions/logger';

import { listConnectionJobs } from '../registration/jobQueries';
import { importSnapshot } from './importSnapshot';
import { updateSecret } from './connectionSecret';
import { processConnections } from './processConnections';
import {
  markSessionExpired,
  openServerSession,
  saveActiveSession,
  type ServerSession,
} from './serverSession';
import type { ConnectionTask, SessionServices } from './SessionServices';

const IMPORT_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_DELAY_MS = 3 * MINUTE_MS;
/** An unused session is still opened this often, which deletes it if its connection was removed. */
const UNUSED_SESSION_INTERVAL_MS = DAY_MS;

async function reportExpiry(services: SessionServices, session: ServerSession): Promise<void> {
  if (!(await markSessionExpired(services, session))) return;
  const { connection, institution, secret } = session;
  await services.push.send(connection.userId, {
    type: 'session_expired',
    id: `server_session_expired_${connection.id}_${secret.authorizedAt}`,
    connectionId: connection.id,
    institutionName: institution.name,
  });
}

/** Returns the delay until the next refresh. */
async function refreshSession(
  services: SessionServices,
  session: ServerSession,
  isImportRequested: boolean,
): Promise<number> {
  const { connection, registrationPortal, context, secret } = session;
  const verified = await toPortalResult(registrationPortal.signIn.verifySession(context));
  if (!verified.ok) {
    if (verified.failure === 'session_expired') await reportExpiry(services, session);
    return RETRY_DELAY_MS;
  }
  const { idleTimeoutMs } = verified.value;
  const lastImportAt = connection.serverSession?.lastImportAt ?? secret.authorizedAt;
  if (isImportRequested || services.clock.getNowMs() >= lastImportAt + IMPORT_INTERVAL_MS) {
    await importSnapshot(services, session).catch((error: unknown) =>
      logger.warn(`Import of connection ${connection.id} failed`, error),
    );
  }
  await saveActiveSession(services, session, idleTimeoutMs);
  return idleTimeoutMs / 2;
}

/** Returns the delay until the next maintenance. */
async function runMaintenance(
  services: SessionServices,
  connectionId: string,
  isImportRequested: boolean,
): Promise<number> {
  const { firestore, clock } = services;
  const jobs = await listConnectionJobs(firestore, connectionId);
  const isReserved = (): boolean => jobs.some((job) => isSessionReserved(job, clock.getNowMs()));
  const session = await openServerSession(services, connectionId, isReserved);
  if (session?.connection.serverSession?.status !== 'active') return UNUSED_SESSION_INTERVAL_MS;
  if (isReserved()) return RETRY_DELAY_MS;

  const runTimes = jobs.filter((job) => job.mode === 'server').map((job) => job.runAt);
  const unusedDurationMs = Math.min(...runTimes) - KEEP_ALIVE_LEAD_MS - clock.getNowMs();
  if (unusedDurationMs > 0 && !isImportRequested) {
    return Math.min(unusedDurationMs, UNUSED_SESSION_INTERVAL_MS);
  }
  return refreshSession(services, session, isImportRequested);
}

/** Moving `maintainAt` claims the work, so a duplicate task does nothing. */
async function maintainSession(services: SessionServices, connectionId: string): Promise<void> {
  const { firestore, clock } = services;
  const startMs = clock.getNowMs();
  const retryAt = startMs + RETRY_DELAY_MS;
  const claimed = await updateSecret(
    firestore,
    connectionId,
    { maintainAt: retryAt, isImportRequested: false },
    ({ maintainAt }) => maintainAt <= startMs,
  );
  if (claimed === null) return;

  const delayMs = await runMaintenance(services, connectionId, claimed.isImportRequested);
  // A job or an authorization that changed the schedule in the meantime takes precedence.
  await updateSecret(
    firestore,
    connectionId,
    { maintainAt: startMs + delayMs, isImportRequested: false },
    ({ maintainAt }) => maintainAt === retryAt,
  );
}

/** Keeps the server's sessions alive, and imports with them. */
export function maintainSessions(services: SessionServices, task: ConnectionTask): Promise<void> {
  return processConnections(task.connectionIds, (connectionId) =>
    maintainSession(services, connectionId),
  );
}
