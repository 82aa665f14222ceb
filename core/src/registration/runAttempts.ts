import type { AttemptOutcome } from '../connectors/RegistrationConnector';
import type { JobResult } from '../model/job';
import { toPortalResult } from '../portal/PortalError';
import { SECOND_MS } from '../time/durations';
import { getSendTimeMs, type ClockEstimate } from './clockEstimate';
import type { JobRunner, RunnableJob } from './JobRunner';
import { PROBE_TIMEOUT_MS, sendProbe } from './measureClock';
import { readEnrolmentResult } from './readEnrolmentResult';
import { ATTEMPT_WINDOW_MS, MAX_ATTEMPT_COUNT, RETRY_INTERVAL_MS } from './timeline';
import { waitUntil } from './waitUntil';

const PREPARE_ATTEMPT_LEAD_MS = 30 * SECOND_MS;
/** Portals close a connection after about 5 s without a request. */
const WARM_UP_LEAD_MS = 3 * SECOND_MS;
/** Enough for a worker to build the first requests of a whole batch. */
const BUILD_LEAD_MS = 500;

interface PendingAttempt {
  job: RunnableJob;
  attemptNumber: number;
  sendTimeMs: number;
}

/** A failure here is left to the attempt, which meets the same cause and reports it. */
async function warmUp(runner: JobRunner, jobs: RunnableJob[], sendTimeMs: number): Promise<void> {
  const { context, registrationPortal } = runner;
  const { prepareAttempt } = registrationPortal.registration;
  const hasTimeLeft = (): boolean =>
    !runner.isAborted() && context.clock.getNowMs() + PROBE_TIMEOUT_MS < sendTimeMs;

  await waitUntil(context.clock, sendTimeMs - PREPARE_ATTEMPT_LEAD_MS, runner);
  if (prepareAttempt && hasTimeLeft()) {
    await toPortalResult(runner.runWithDeadline(sendTimeMs, () => prepareAttempt(context, jobs)));
  }
  await waitUntil(context.clock, sendTimeMs - WARM_UP_LEAD_MS, runner);
  if (hasTimeLeft()) await sendProbe(runner);
}

/** Resolves when the attempt may build its first request, which is then held until `sendTimeMs`. */
async function waitForStart(runner: JobRunner, sendTimeMs: number): Promise<void> {
  const { clock } = runner.context;
  await waitUntil(clock, sendTimeMs - BUILD_LEAD_MS, runner);
  if (runner.isAborted()) return;
  // Aborting must not release a held request early.
  runner.holdRequests(waitUntil(clock, sendTimeMs, { ...runner, isAborted: () => false }));
}

/** Null when the job needs another attempt. */
async function resolveOutcome(
  runner: JobRunner,
  { job, attemptNumber }: PendingAttempt,
  { reason, portalMessage }: AttemptOutcome,
): Promise<JobResult | null> {
  const canRetry =
    attemptNumber < MAX_ATTEMPT_COUNT &&
    runner.context.clock.getNowMs() < job.runAt + ATTEMPT_WINDOW_MS;
  if (reason === 'ambiguous') {
    const result = await readEnrolmentResult(runner, job);
    return result ?? (canRetry ? null : { reason: 'result_unknown', portalMessage });
  }
  const isTransient = reason === 'not_open' || reason === 'portal_unavailable';
  return isTransient && canRetry ? null : { reason, portalMessage };
}

/** Sends one submission for `attempts`, and returns their retries. */
async function submitAttempts(
  runner: JobRunner,
  attempts: PendingAttempt[],
  startedAt: number,
): Promise<PendingAttempt[]> {
  const { context, registrationPortal, onEvent, onResult } = runner;
  const jobs = attempts.map(({ job }) => job);
  const outcomes = await registrationPortal.registration.attemptRegistration(context, jobs);
  const endedAt = context.clock.getNowMs();

  const retries: PendingAttempt[] = [];
  for (const [index, attempt] of attempts.entries()) {
    const { job, attemptNumber } = attempt;
    const outcome = outcomes[index];
    if (outcome === undefined) {
      throw new Error(`outcomes must have length ${attempts.length}, got ${outcomes.length}`);
    }
    onEvent(job.id, {
      step: 'attempt',
      at: endedAt,
      attemptNumber,
      durationMs: endedAt - startedAt,
      reason: outcome.reason,
    });
    const result = await resolveOutcome(runner, attempt, outcome);
    const retry = {
      job,
      attemptNumber: attemptNumber + 1,
      sendTimeMs: endedAt + RETRY_INTERVAL_MS,
    };
    if (result === null) retries.push(retry);
    else onResult(job.id, result);
  }
  return retries;
}

/** The attempt loop of both modes. The requests of `jobs` are strictly sequential. */
export async function runAttempts(
  runner: JobRunner,
  jobs: RunnableJob[],
  estimate: ClockEstimate | null,
): Promise<void> {
  const { submitsInBatch } = runner.registrationPortal.registration;
  let queue: PendingAttempt[] = jobs.map((job) => ({
    job,
    attemptNumber: 1,
    sendTimeMs: getSendTimeMs(job.runAt, estimate),
  }));
  const startedJobIds = new Set<string>();
  while (queue.length > 0) {
    const sendTimeMs = Math.min(...queue.map((attempt) => attempt.sendTimeMs));
    const dueAttempts = queue.filter((attempt) => attempt.sendTimeMs === sendTimeMs);
    const dueJobs = dueAttempts.map(({ job }) => job);
    const attempts = submitsInBatch ? dueAttempts : dueAttempts.slice(0, 1);

    await warmUp(runner, dueJobs, sendTimeMs);
    await waitForStart(runner, sendTimeMs);
    if (runner.isAborted()) return;
    const startedAt = Math.max(runner.context.clock.getNowMs(), sendTimeMs);
    // The first request is issued before any listener runs.
    const submission = submitAttempts(runner, attempts, startedAt);
    // A job that waits behind this submission starts too, or the server would give up on it.
    for (const { job } of queue.filter((attempt) => attempt.sendTimeMs <= startedAt)) {
      if (!startedJobIds.has(job.id)) runner.onEvent(job.id, { step: 'started', at: startedAt });
      startedJobIds.add(job.id);
    }
    const retries = await submission;
    queue = [...queue.filter((attempt) => !attempts.includes(attempt)), ...retries];
  }
}
