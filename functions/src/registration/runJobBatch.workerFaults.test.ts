import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { startBannerSimulator } from '../../../dev/simulators/banner/startBannerSimulator';
import {
  createRefundedOutcome,
  REGISTERED_ONCE,
  startWithJob,
} from '../../../test/support/registration/connectStudent';
import { runJobBatch } from './runJobBatch';

// A dead worker must not renew its lease.
beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());

/** Resolves when the worker has stopped forever at its binding request. */
function runUntilWorkerDies({ services, job }, { isRequestSent }) {
  services.clock.advanceTo(job.runAt - 2 * MINUTE_MS);
  return new Promise((resolve, reject) => {
    const transport = async (request) => {
      if (!request.url.endsWith('/register.xhtml')) return services.transport(request);
      if (isRequestSent) await services.transport(request);
      resolve();
      return new Promise(() => {});
    };
    runJobBatch({ ...services, transport }, { connectionIds: [job.connectionId] }).catch(reject);
  });
}

it('sends one binding request when a task is delivered twice', async () => {
  const { services, student, job, countBindingRequests } = await startWithJob();
  const task = { connectionIds: [job.connectionId] };
  services.clock.advanceTo(job.runAt - 10 * SECOND_MS);

  await Promise.all([runJobBatch(services, task), runJobBatch(services, task)]);

  expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
  expect(countBindingRequests()).toBe(1);
});

it.each([
  ['before', false],
  ['after', true],
])('registers once when the worker dies %s the binding request', async (_name, isRequestSent) => {
  const backend = await startWithJob();
  await runUntilWorkerDies(backend, { isRequestSent });

  await backend.dispatchAt(backend.job.runAt + MINUTE_MS);

  expect(await backend.student.readOutcome(backend.job)).toEqual(REGISTERED_ONCE);
  expect(backend.countBindingRequests()).toBe(1);
});

it.each([
  ['before', false, createRefundedOutcome('result_unknown')],
  ['after', true, REGISTERED_ONCE],
])(
  'only reads 5 minutes after a worker died %s the binding request',
  async (_name, isRequestSent, expected) => {
    const backend = await startWithJob();
    await runUntilWorkerDies(backend, { isRequestSent });

    await backend.dispatchAt(backend.job.runAt + 5 * MINUTE_MS);

    expect(await backend.student.readOutcome(backend.job)).toEqual(expected);
  },
);

it('does not send the PIN of a job that a dead worker had started', async () => {
  const { services, simulator, student, job, dispatchAt } = await startWithJob({
    startSimulator: startBannerSimulator,
    pin: '482913',
  });
  await services.firestore.doc(`jobs/${job.id}`).update({ state: 'running' });

  await dispatchAt(job.runAt + MINUTE_MS);

  expect(simulator.requests.filter(({ body }) => body.includes('altPin='))).toEqual([]);
  expect(await student.readOutcome(job)).toEqual(createRefundedOutcome('pin_unconfirmed'));
});

it('recreates nothing when the account is deleted while the worker waits', async () => {
  const { services, job, dispatchAt } = await startWithJob();
  const { firestore, transport } = services;
  const collectionIds = [
    'users',
    'jobs',
    'logs',
    'connections',
    'connectionSecrets',
    'creditLedger',
    'events',
  ];
  const listDocuments = async (collectionId) =>
    (await firestore.collectionGroup(collectionId).get()).docs;
  services.transport = async (request) => {
    if (request.method !== 'HEAD') return transport(request);
    for (const collectionId of collectionIds) {
      await Promise.all((await listDocuments(collectionId)).map(({ ref }) => ref.delete()));
    }
    return transport(request);
  };

  await dispatchAt(job.runAt - 5 * SECOND_MS);

  expect((await Promise.all(collectionIds.map(listDocuments))).flat()).toEqual([]);
});
