import { MINUTE_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { startWithJob } from '../../../test/support/registration/connectStudent';
import { cancelJob } from './cancelJob';

it('refunds the credit once when a job is cancelled twice', async () => {
  const { services, student, job } = await startWithJob();
  await cancelJob(services, job.userId, { jobId: job.id });

  expect(await cancelJob(services, job.userId, { jobId: job.id })).toEqual({ ok: true });
  expect(await student.readOutcome(job)).toMatchObject({
    state: 'cancelled',
    credits: 1,
    ledgerSum: 1,
  });
});

it('deletes the PIN', async () => {
  const { services, job, listDocuments } = await startWithJob({ pin: '1234', isAuthorized: false });

  await cancelJob(services, job.userId, { jobId: job.id });

  expect(await listDocuments('connectionSecrets')).toEqual([]);
});

it('refuses from 15 minutes before the opening, although the state is still scheduled', async () => {
  const { services, job } = await startWithJob();
  services.clock.advanceTo(job.runAt - 15 * MINUTE_MS);

  expect(await cancelJob(services, job.userId, { jobId: job.id })).toEqual({
    ok: false,
    refusal: 'too_late',
  });
});

it('refuses the job of another student', async () => {
  const { services, job } = await startWithJob();

  expect(await cancelJob(services, 'other', { jobId: job.id })).toEqual({
    ok: false,
    refusal: 'not_found',
  });
});

it('either refunds or registers when cancelling races preparation', async () => {
  const { services, student, job, dispatchAt } = await startWithJob();
  const slowClock = { getNowMs: () => job.runAt - 15 * MINUTE_MS - 1 };

  const [{ ok }] = await Promise.all([
    cancelJob({ ...services, clock: slowClock }, job.userId, { jobId: job.id }),
    dispatchAt(job.runAt - 15 * MINUTE_MS),
  ]);
  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(job)).toMatchObject(
    ok
      ? { state: 'cancelled', registrationCount: 0, credits: 1, ledgerSum: 1 }
      : { state: 'succeeded', registrationCount: 1, credits: 0, ledgerSum: 0 },
  );
});
