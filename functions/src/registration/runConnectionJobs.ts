import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import { checkJobs } from '@belfry/core/registration/checkJobs';
import type { JobRunner } from '@belfry/core/registration/JobRunner';
import { runJobs } from '@belfry/core/registration/runJobs';
import { selectNextJobs } from '@belfry/core/registration/scheduling';
import {
  DISPATCH_LEAD_MS,
  getFinalCheckStartMs,
  getPreparationStartMs,
} from '@belfry/core/registration/timeline';
import { waitUntil } from '@belfry/core/registration/waitUntil';

import { updateSecret } from '../university/connectionSecret';
import {
  markSessionExpired,
  openServerSession,
  saveActiveSession,
  type ServerSession,
} from '../university/serverSession';
import type { SessionServices } from '../university/SessionServices';
import type { BatchTiming } from './BatchTiming';
import type { JobRecorder } from './createJobRecorder';
import { readPin } from './jobPin';
import { listConnectionJobs } from './jobQueries';
import { resumeJobs } from './resumeJobs';
import { updateJob } from './updateJob';

/** Node's timers are accurate to about 1 ms, and spinning would block the batch's other jobs. */
const TIMER_RESOLUTION_MS = 0;

interface ConnectionWorker {
  services: SessionServices;
  connectionId: string;
  timing: BatchTiming;
  recorder: JobRecorder;
  /** True once the worker has lost the connection's lease. */
  isAborted: () => boolean;
}

async function saveSessionStatus(
  { services, recorder }: ConnectionWorker,
  session: ServerSession,
  reasons: JobReason[],
): Promise<void> {
  await recorder.flushUpdates();
  if (reasons.includes('session_expired')) await markSessionExpired(services, session);
  else if (!reasons.includes('portal_unavailable')) await saveActiveSession(services, session);
}

/** A failure is logged and pushed, and does not end the job. */
async function runFirstCheck(worker: ConnectionWorker, jobs: RegistrationJob[]): Promise<void> {
  const session = await openServerSession(worker.services, worker.connectionId, worker.isAborted);
  if (session === null) return;
  const failures = await checkJobs({ ...session, onEvent: worker.recorder.onEvent }, jobs);
  await saveSessionStatus(worker, session, [...failures.values()]);
}

async function prepareJobs(worker: ConnectionWorker, openJobs: RegistrationJob[]): Promise<void> {
  const nowMs = worker.services.clock.getNowMs();
  const jobs = openJobs.filter(
    (job) => job.state === 'scheduled' && nowMs >= getPreparationStartMs(job),
  );
  for (const job of jobs)
    await updateJob(worker.services, job.id, { command: { type: 'prepare' } });
  const isFinalCheckDue = openJobs.some((job) => nowMs >= getFinalCheckStartMs(job));
  if (jobs.length > 0 && !isFinalCheckDue) await runFirstCheck(worker, jobs);
}

async function runDueJobs(
  worker: ConnectionWorker,
  session: ServerSession,
  jobs: RegistrationJob[],
): Promise<void> {
  const { services, connectionId, timing, recorder, isAborted } = worker;
  const jobsWithPins = await Promise.all(
    jobs.map(async (job) => ({ ...job, pin: await readPin(services, job.id) })),
  );
  const reasons: JobReason[] = [];
  const runner: JobRunner = {
    ...session,
    isAborted,
    timerResolutionMs: TIMER_RESOLUTION_MS,
    onEvent: recorder.onEvent,
    onResult: (jobId, result) => {
      reasons.push(result.reason);
      recorder.onResult(jobId, result);
    },
  };
  await runJobs(runner, await resumeJobs(runner, jobsWithPins), (_, runAt) =>
    timing.getClockEstimate(runner, runAt),
  );
  await saveSessionStatus(worker, session, reasons);
  await updateSecret(services.firestore, connectionId, {
    maintainAt: services.clock.getNowMs(),
    isImportRequested: true,
  });
}

/**
 * Prepares the Server Mode jobs of a leased connection, and runs them while the next is due soon.
 * Without server access it returns, and the dispatcher fails the jobs.
 */
export async function runConnectionJobs(worker: ConnectionWorker): Promise<void> {
  const { services, connectionId, isAborted } = worker;
  const { firestore, clock } = services;
  while (!isAborted()) {
    const openJobs = await listConnectionJobs(firestore, connectionId);
    const serverJobs = openJobs.filter((job) => job.mode === 'server');
    await prepareJobs(worker, serverJobs);

    const jobs = selectNextJobs(serverJobs);
    if (jobs[0] === undefined || clock.getNowMs() < jobs[0].runAt - DISPATCH_LEAD_MS) return;
    const waitOptions = { timerResolutionMs: TIMER_RESOLUTION_MS, isAborted };
    await waitUntil(clock, getFinalCheckStartMs(jobs[0]), waitOptions);

    // The student can have authorized a newer session during the wait.
    const session = await openServerSession(services, connectionId, isAborted);
    if (session === null || isAborted()) return;
    await runDueJobs(worker, session, jobs);
  }
}
