import { SECOND_MS } from '../time/durations';
import { checkJobs } from './checkJobs';
import { getClockOffsetMs } from './clockEstimate';
import type { JobRunner, RunnableJob } from './JobRunner';
import { measureClock } from './measureClock';
import { runAttempts } from './runAttempts';

const MIN_CHECK_TIMEOUT_MS = 3 * SECOND_MS;

/** Returns the jobs that go on. A portal that is unavailable now can be back at `runAt`. */
async function runFinalCheck(runner: JobRunner, jobs: RunnableJob[]): Promise<RunnableJob[]> {
  if (jobs[0] === undefined) return [];
  const nowMs = runner.context.clock.getNowMs();
  // A slow portal must leave time for the clock measurement and the warm-up.
  const timeoutMs = Math.max(Math.round((jobs[0].runAt - nowMs) / 2), MIN_CHECK_TIMEOUT_MS);
  const failures = await runner.runWithDeadline(nowMs + timeoutMs, () => checkJobs(runner, jobs));
  const remainingJobs: RunnableJob[] = [];
  for (const job of jobs) {
    const reason = failures.get(job.id);
    if (reason === undefined || reason === 'portal_unavailable') remainingJobs.push(job);
    else runner.onResult(job.id, { reason, portalMessage: null });
  }
  return remainingJobs;
}

/**
 * Runs `jobs`, as `selectNextJobs` orders them, from the final check to their results.
 * `getClockEstimate` lets the connections of one batch share a measurement.
 */
export async function runJobs(
  runner: JobRunner,
  jobs: RunnableJob[],
  getClockEstimate = measureClock,
): Promise<void> {
  const checkedJobs = await runFinalCheck(runner, jobs);
  if (checkedJobs[0] === undefined) return;

  const estimate = await getClockEstimate(runner, checkedJobs[0].runAt);
  if (runner.isAborted()) return;
  const offsetMs = estimate === null ? null : getClockOffsetMs(estimate);
  for (const job of checkedJobs) {
    runner.onEvent(job.id, { step: 'clock_sync', at: runner.context.clock.getNowMs(), offsetMs });
  }
  await runAttempts(runner, checkedJobs, estimate);
}
