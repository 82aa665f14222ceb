import { expect, it } from 'vitest';

import { createJobRecord } from '../../test/support/jobRecords';
import { selectJobs } from './jobs';

const toMap = (records) => new Map(records.map((record) => [record.id, record]));
const LOCAL_RESULTS = toMap([{ id: 'job', result: { reason: 'full' }, at: 5 }]);

it('orders open jobs by runAt, before finished jobs by recency', () => {
  const jobs = [
    createJobRecord({ id: 'older', state: 'succeeded', updatedAt: 1 }),
    createJobRecord({ id: 'later', runAt: 20 }),
    createJobRecord({ id: 'newer', state: 'cancelled', updatedAt: 2 }),
    createJobRecord({ id: 'next', runAt: 10 }),
  ];

  const ids = selectJobs(toMap(jobs), new Map()).map(({ id }) => id);

  expect(ids).toEqual(['next', 'later', 'newer', 'older']);
});

it('applies a local result that the server does not have yet', () => {
  const [job] = selectJobs(toMap([createJobRecord({ state: 'running' })]), LOCAL_RESULTS);

  expect(job).toMatchObject({ state: 'failed', result: { reason: 'full' }, refunded: true });
});

it('prefers the final state of the server to a local result', () => {
  const [job] = selectJobs(toMap([createJobRecord({ state: 'cancelled' })]), LOCAL_RESULTS);

  expect(job.state).toBe('cancelled');
});
