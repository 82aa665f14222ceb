import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { planLocalJobs } from './planLocalJobs';

const JOB = { runAt: 0, createdAt: 0 };

function planAt(nowMs, { jobs = [JOB], blocker = null, runningSinceMs = -HOUR_MS } = {}) {
  return planLocalJobs(jobs, { blocker, nowMs, runningSinceMs });
}

it('checks nothing earlier than 15 minutes before runAt', () => {
  expect(planAt(-15 * MINUTE_MS - 1)).toEqual({ action: 'check', jobs: [] });
});

it('checks a job from 15 minutes before runAt', () => {
  expect(planAt(-15 * MINUTE_MS)).toEqual({ action: 'check', jobs: [JOB] });
});

it('runs overlapping jobs together from 2 minutes before the first', () => {
  const overlappingJob = { ...JOB, runAt: 30 * SECOND_MS };
  const laterJob = { ...JOB, runAt: 5 * MINUTE_MS };

  const plan = planAt(-2 * MINUTE_MS, { jobs: [laterJob, overlappingJob, JOB] });

  expect(plan).toEqual({ action: 'run', jobs: [JOB, overlappingJob] });
});

it('keeps a blocked job open until runAt', () => {
  expect(planAt(-1, { blocker: 'session_expired' })).toEqual({ action: 'check', jobs: [JOB] });
});

it('fails a job with the cause that blocked it at runAt', () => {
  expect(planAt(SECOND_MS, { blocker: 'no_network' })).toMatchObject({
    action: 'fail',
    reason: 'no_network',
  });
});

it.each([null, 'no_network'])(
  'fails with app_closed when the app resumes after runAt with the blocker %s',
  (blocker) => {
    expect(planAt(1, { blocker, runningSinceMs: 1 })).toMatchObject({
      action: 'fail',
      reason: 'app_closed',
    });
  },
);

it('runs a job late when the app has been open since before runAt', () => {
  expect(planAt(90 * SECOND_MS)).toEqual({ action: 'run', jobs: [JOB] });
});

it('fails with portal_unavailable when an open app could not start the job for 90 s', () => {
  expect(planAt(90 * SECOND_MS + 1).reason).toBe('portal_unavailable');
});
