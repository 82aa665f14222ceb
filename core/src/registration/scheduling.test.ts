import { describe, expect, it } from 'vitest';

import { findScheduleRefusal, selectNextJobs } from './scheduling';

const JOB = { connectionId: 'c', targetExternalId: 'a', runAt: 600_000, deviceId: null };

function findRefusal(job, state = {}) {
  return findScheduleRefusal({ ...JOB, ...job }, { credits: 1, openJobs: [], nowMs: 0, ...state });
}

describe('findScheduleRefusal', () => {
  it.each([
    ['exactly 10 minutes ahead', {}, {}],
    ['for another target in the same second', { targetExternalId: 'b' }, { openJobs: [JOB] }],
    ['for the same target a minute later', { runAt: 660_000 }, { openJobs: [JOB] }],
  ])('accepts a job %s', (_name, job, state) => {
    expect(findRefusal(job, state)).toBeNull();
  });

  it.each([
    ['too_soon', { runAt: 599_999 }, {}],
    ['no_credits', {}, { credits: 0 }],
    ['too_many_jobs', {}, { openJobs: Array(20).fill({ ...JOB, connectionId: 'other' }) }],
    ['duplicate_job', { runAt: 601_000 }, { openJobs: [JOB] }],
    ['conflicting_job', { targetExternalId: 'b', deviceId: 'phone' }, { openJobs: [JOB] }],
  ])('refuses with %s', (refusal, job, state) => {
    expect(findRefusal(job, state)).toBe(refusal);
  });
});

describe('selectNextJobs', () => {
  it('orders jobs of the same second as they were scheduled', () => {
    const jobs = [2, 1].map((createdAt) => ({ runAt: 0, createdAt }));

    expect(selectNextJobs(jobs).map((job) => job.createdAt)).toEqual([1, 2]);
  });

  it('ends at the first gap of a minute', () => {
    const jobs = [160_000, 0, 100_000, 50_000].map((runAt) => ({ runAt, createdAt: 0 }));

    expect(selectNextJobs(jobs).map((job) => job.runAt)).toEqual([0, 50_000, 100_000]);
  });
});
