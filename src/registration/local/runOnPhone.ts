import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import type { PortalResult } from '@belfry/core/portal/PortalError';
import { createDeadlineTransport } from '@belfry/core/registration/createDeadlineTransport';
import type { JobRunner } from '@belfry/core/registration/JobRunner';
import { runLocalJobs } from '@belfry/core/registration/runLocalJobs';
import { SECOND_MS } from '@belfry/core/time/durations';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import type { AccountScope } from '../../services/scopes';
import { getThreadReservations } from '../../services/ThreadReservations';
import { importPortals } from '../../university/imports/importQueue';
import {
  holdPortal,
  readPortalSession,
  runWithPortal,
  savePortalSession,
} from '../../university/portalSessions';
import { listJobs } from '../jobs';
import { toConnectedPortal, type RegistrationConnection } from '../registrationConnections';
import { readPin } from './jobPins';
import { reportEvent, reportResult } from './jobReports';

/** Longer than a slow render, which would otherwise still be running at the opening. */
const RESERVATION_LEAD_MS = 900;
/** Covers the requests of one attempt, and limits how long the app's clocks stand still. */
const RESERVATION_DURATION_MS = 3 * SECOND_MS;

interface PhoneRun {
  connection: RegistrationConnection;
  jobs: RegistrationJob[];
  signal: AbortSignal;
  getRunningSinceMs: () => number;
}

interface RunRecorder extends Pick<JobRunner, 'onEvent' | 'onResult'> {
  /** Runs the reports and the renders that were deferred. */
  releaseThread: Unsubscribe;
}

/** Reports a run, and reserves the thread around each opening once the portal's clock is known. */
function createRunRecorder(account: AccountScope, jobs: RegistrationJob[]): RunRecorder {
  const reservations = getThreadReservations(account.services);
  const releases: Unsubscribe[] = [];

  function reserveOpening(openingMs: number): void {
    const range = {
      startsAt: openingMs - RESERVATION_LEAD_MS,
      endsAt: Math.max(openingMs, account.services.clock.getNowMs()) + RESERVATION_DURATION_MS,
    };
    releases.push(reservations.reserveRange(range));
  }

  /** A request fails alike whether the portal or the phone is offline. */
  function correctReason<Outcome extends { reason: JobReason | 'ambiguous' }>(
    outcome: Outcome,
  ): Outcome {
    const isOffline = !account.services.network.getState().isOnline;
    return isOffline && outcome.reason === 'portal_unavailable'
      ? { ...outcome, reason: 'no_network' }
      : outcome;
  }

  return {
    releaseThread: combineUnsubscribes(releases),
    onEvent: (jobId, event) => {
      const job = jobs.find(({ id }) => id === jobId);
      if (job && event.step === 'clock_sync') reserveOpening(job.runAt - (event.offsetMs ?? 0));
      const reported = event.step === 'attempt' ? correctReason(event) : event;
      reservations.runOrDefer(() => reportEvent(account, jobId, reported));
    },
    onResult: (jobId, result) => {
      const reported = correctReason(result);
      reservations.runOrDefer(() => reportResult(account, jobId, reported));
    },
  };
}

/** Renews the session if necessary. A slow portal gets only half of the time until the first job. */
function verifySessionBeforeRun(
  account: AccountScope,
  connection: RegistrationConnection,
  jobs: RegistrationJob[],
): Promise<PortalResult<unknown>> {
  const { clock } = account.services;
  const { transport, runWithDeadline } = createDeadlineTransport(account.services.transport, clock);
  const { verifySession } = connection.registrationPortal.signIn;
  const firstRunAt = Math.min(...jobs.map((job) => job.runAt));
  return runWithDeadline(Math.round((clock.getNowMs() + firstRunAt) / 2), () =>
    runWithPortal(account, toConnectedPortal(connection), verifySession, transport),
  );
}

/** Without a session it sends nothing, and the jobs stay open for a student who signs in again. */
async function runWithSession(
  account: AccountScope,
  { connection, jobs, signal, getRunningSinceMs }: PhoneRun,
  { onEvent, onResult }: RunRecorder,
): Promise<void> {
  const { clock, transport } = account.services;
  const portal = toConnectedPortal(connection);
  const verification = await verifySessionBeforeRun(account, connection, jobs);
  const session = await readPortalSession(account, portal);
  if (session === null || (!verification.ok && verification.failure === 'session_expired')) return;

  const updatedSession = await runLocalJobs({
    jobs: await Promise.all(
      jobs.map(async (job) => ({ ...job, pin: await readPin(account, job.id) })),
    ),
    registrationPortal: connection.registrationPortal,
    timeZone: connection.institution.timeZone,
    language: connection.portalLanguage,
    session,
    clock,
    transport,
    signal,
    runningSinceMs: getRunningSinceMs(),
    onEvent,
    onResult,
  });
  await savePortalSession(account, portal, updatedSession);
}

/** Runs the jobs from the final check to their results, and imports a new registration. */
export async function runOnPhone(account: AccountScope, run: PhoneRun): Promise<void> {
  const portal = toConnectedPortal(run.connection);
  const recorder = createRunRecorder(account, run.jobs);
  const releasePortal = holdPortal(account, portal);
  try {
    await runWithSession(account, run, recorder);
  } finally {
    recorder.releaseThread();
    releasePortal();
  }
  const hasRegistered = listJobs(account).some(
    ({ id, state }) => state === 'succeeded' && run.jobs.some((job) => job.id === id),
  );
  if (hasRegistered) void importPortals(account, [portal]);
}
