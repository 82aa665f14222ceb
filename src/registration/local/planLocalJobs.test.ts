import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { planLocalJobs } from './planLocalJobs';

const JOB = { runAt: 0, createdAt: 0 };

it('checks nothing earlier than 15 minutes before runAt', () => {
  expect(planLocalJobs([JOB], null, -15 * MINUTE_MS - 1)).toEqual({ action: 'check', jobs: [] });
});

it('checks a job from 15 minutes before runAt', () => {
  expect(planLocalJobs([JOB], null, -15 * MINUTE_MS)).toEqual({ action: 'check', jobs: [JOB] });
});

it('runs overlapping jobs together from 2 minutes before the first', () => {
  const overlappingJob = { ...JOB, runAt: 30 * SECOND_MS };
  const laterJob = { ...JOB, runAt: 5 * MINUTE_MS };

  const plan = planLocalJobs([laterJob, overlappingJob, JOB], null, -2 * MINUTE_MS);

  expect(plan).toEqual({ action: 'run', jobs: [JOB, overlappingJob] });
});

it('keeps a blocked job open until runAt', () => {
  expect(planLocalJobs([JOB], 'session_expired', -1)).toEqual({ action: 'check', jobs: [JOB] });
});

it('fails a job with the cause that blocked it at runAt', () => {
  expect(planLocalJobs([JOB], 'no_network', SECOND_MS)).toMatchObject({
    action: 'fail',
    reason: 'no_network',
  });
});

it('does not run a job that the app resumes after runAt', () => {
  expect(planLocalJobs([JOB], null, 1)).toMatchObject({ action: 'fail', reason: 'app_closed' });
});

it('fails with app_closed when a blocker is found only long after runAt', () => {
  expect(planLocalJobs([JOB], 'no_network', MINUTE_MS).reason).toBe('app_closed');
});
