import { MINUTE_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import {
  createRefundedOutcome,
  startWithJob,
} from '../../../test/support/registration/connectStudent';
import { reportLocalJob } from './reportLocalJob';

const REGISTERED = { reason: 'registered', portalMessage: null };

async function startWithLocalJob() {
  const backend = await startWithJob({ mode: 'local', deviceId: 'phone', isAuthorized: false });
  const { services, job } = backend;
  const report = { jobId: job.id, deviceId: 'phone', events: [], result: null };
  return {
    ...backend,
    sendReport: (fields) => reportLocalJob(services, job.userId, { ...report, ...fields }),
  };
}

it('fails and refunds a job 2 minutes after the opening when the app was closed', async () => {
  const { student, job, dispatchAt } = await startWithLocalJob();

  await dispatchAt(job.runAt + 2 * MINUTE_MS);

  expect(await student.readOutcome(job)).toEqual(createRefundedOutcome('app_closed'));
});

it('still waits after 4 minutes for a job that started', async () => {
  const { services, student, job, dispatchAt, sendReport } = await startWithLocalJob();
  services.clock.advanceTo(job.runAt);
  await sendReport({ events: [{ step: 'started', at: job.runAt }] });

  await dispatchAt(job.runAt + 4 * MINUTE_MS);

  expect(await student.readOutcome(job)).toMatchObject({ state: 'running' });
});

it('takes the credit back once when a success is reported late and twice', async () => {
  const { student, job, dispatchAt, sendReport } = await startWithLocalJob();
  await dispatchAt(job.runAt + 2 * MINUTE_MS);

  await sendReport({ result: REGISTERED });
  await sendReport({ result: REGISTERED });

  expect(await student.readOutcome(job)).toMatchObject({
    state: 'succeeded',
    credits: 0,
    ledgerSum: 0,
  });
});

it('leaves the balance at 0 when the refund was spent before a late success', async () => {
  const { student, job, dispatchAt, sendReport } = await startWithLocalJob();
  await dispatchAt(job.runAt + 2 * MINUTE_MS);
  await student.createJob({ runAt: job.runAt + 60 * MINUTE_MS });

  await sendReport({ result: REGISTERED });

  expect(await student.readOutcome(job)).toMatchObject({
    state: 'succeeded',
    credits: 0,
    ledgerSum: 0,
  });
});

it('refuses the report of a second phone', async () => {
  const { services, job, sendReport } = await startWithLocalJob();
  services.clock.advanceTo(job.runAt);

  expect(await sendReport({ deviceId: 'second', result: REGISTERED })).toEqual({
    ok: false,
    refusal: 'wrong_device',
  });
});

it('refuses a result before preparation starts', async () => {
  const { sendReport } = await startWithLocalJob();

  expect(await sendReport({ result: REGISTERED })).toEqual({ ok: false, refusal: 'too_early' });
});

it('logs a repeated event once', async () => {
  const { job, sendReport, listDocuments } = await startWithLocalJob();
  const events = [{ step: 'device_check', at: job.runAt - MINUTE_MS, failure: 'no_network' }];

  await sendReport({ events });
  await sendReport({ events });

  expect(await listDocuments(`jobs/${job.id}/logs`)).toMatchObject([
    { step: 'scheduled', ok: true },
    { step: 'device_check', ok: false, userId: job.userId },
  ]);
});

it('ignores a step that only the server logs', async () => {
  const { job, sendReport, listDocuments } = await startWithLocalJob();

  await sendReport({ events: [{ step: 'cancelled', at: job.runAt }] });

  expect(await listDocuments(`jobs/${job.id}/logs`)).toMatchObject([{ step: 'scheduled' }]);
});
