import { PortalError } from '@belfry/core/portal/PortalError';
import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { expect, it, vi } from 'vitest';

import { TISS_DEMO_TARGETS } from '../../../dev/simulators/tiss/demoTargets';
import { PORTAL_LOGIN } from '../../../dev/testLogins';
import { openAccountScope } from '../../../test/support/headlessPhone';
import {
  startBotTasks,
  startWithLocalJob,
  waitForAssertion,
  waitForLogEntry,
  waitForStoredJob,
} from '../../../test/support/registration/startWithLocalJob';
import { serverServices } from '../../../test/support/server';
import { signInToPortal } from '../../../test/support/universityAccount';
import { listJobs } from '../jobs';

const PIN = 'pin-482913';

async function readStoredText({ keyValueStore }) {
  return JSON.stringify(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
}

it('registers each of two jobs of the same second once', async () => {
  const { job, createJob, moveJobs, countBindingRequests } = await startWithLocalJob();
  const secondJob = await createJob(TISS_DEMO_TARGETS.course);

  await moveJobs([job, secondJob]);

  await waitForStoredJob(job, { result: { reason: 'registered' } });
  await waitForStoredJob(secondJob, { result: { reason: 'registered' } });
  expect(countBindingRequests()).toBe(2);
});

it('does not run the job of another phone', async () => {
  const { simulator, job, createJob, moveJobs } = await startWithLocalJob();
  const ownJob = await createJob(TISS_DEMO_TARGETS.course);
  await serverServices.firestore.doc(`jobs/${job.id}`).update({ deviceId: 'other-phone' });

  await moveJobs([job, ownJob]);

  await waitForStoredJob(ownJob, { state: 'succeeded' });
  expect(simulator.listRegisteredUsernames(job.targetExternalId)).toEqual([]);
});

it('keeps the screen awake from the preparation to the result', async () => {
  const { phone, job, moveJobs } = await startWithLocalJob();

  await moveJobs([job]);

  await waitForAssertion(() => expect(phone.setKeepAwake.mock.calls).toEqual([[true], [false]]));
});

it('stores the start of an attempt only after its binding request', async () => {
  const { phone, job, moveJobs, countBindingRequests } = await startWithLocalJob();
  const { multiSet } = phone.keyValueStore;
  let bindingRequestCount;
  phone.keyValueStore.multiSet = (entries) => {
    if (entries.some(([, text]) => text.includes('"step":"started"'))) {
      bindingRequestCount ??= countBindingRequests();
    }
    return multiSet(entries);
  };

  await moveJobs([job]);

  await waitForAssertion(() => expect(bindingRequestCount).toBeDefined());
  expect(bindingRequestCount).toBe(1);
});

it('registers on Banner with the PIN after a cold start', async () => {
  const { phone, simulator, job, moveJobs, closeApp } = await startWithLocalJob({
    portalKind: 'banner',
    pin: PIN,
  });
  simulator.getStudent(PORTAL_LOGIN.username).pin = PIN;
  await closeApp();
  await moveJobs([job]);

  startBotTasks(await openAccountScope(phone));

  await waitForStoredJob(job, { result: { reason: 'registered' } });
});

it('stores a PIN encrypted', async () => {
  const { phone } = await startWithLocalJob({ pin: PIN });

  expect(await readStoredText(phone)).toContain('encryptedPin');
  expect(await readStoredText(phone)).not.toContain(PIN);
});

it('removes a PIN when its job has ended', async () => {
  const { phone, job, moveJobs } = await startWithLocalJob({ pin: PIN });

  await moveJobs([job]);

  await waitForAssertion(async () =>
    expect(await readStoredText(phone)).not.toContain('encryptedPin'),
  );
});

it('sends nothing when the app returns from the background after runAt', async () => {
  const { phone, job, moveJobs, countBindingRequests } = await startWithLocalJob();
  phone.appState.setState({ status: 'background' });
  await moveJobs([job]);
  await waitForLogEntry(job, { step: 'device_check', failure: 'app_closed' });

  await phone.clock.sleep(2 * MINUTE_MS);
  phone.appState.setState({ status: 'active' });

  await waitForStoredJob(job, { result: { reason: 'app_closed' }, refunded: true });
  expect(countBindingRequests()).toBe(0);
});

it('registers when the app is opened 19 s before runAt and its first request times out', async () => {
  const { account, phone, job, moveJobs } = await startWithLocalJob();
  phone.appState.setState({ status: 'background' });
  await moveJobs([job]);
  await waitForLogEntry(job, { step: 'device_check' });
  const { clock, transport } = phone;
  phone.transport = vi.fn(transport).mockImplementationOnce(async ({ timeoutMs }) => {
    await clock.sleep(timeoutMs);
    throw new PortalError('unreachable', `Request exceeded timeoutMs ${timeoutMs}`);
  });

  await clock.sleep(listJobs(account)[0].runAt - 19 * SECOND_MS - clock.getNowMs());
  phone.appState.setState({ status: 'active' });

  await waitForStoredJob(job, { result: { reason: 'registered' } });
});

it('runs a job whose runAt passed while the portal hung for an earlier job', async () => {
  const { account, phone, job, createJob, moveJobs, advanceClock } = await startWithLocalJob();
  const laterJob = await createJob(TISS_DEMO_TARGETS.course);
  const { clock, transport } = phone;
  phone.transport = async (request) => {
    const isAttempt =
      request.url.includes('groupList') &&
      clock.getNowMs() > listJobs(account)[0].runAt - SECOND_MS;
    if (!isAttempt) return transport(request);
    await advanceClock(request.timeoutMs);
    throw new PortalError('unreachable', `Request exceeded timeoutMs ${request.timeoutMs}`);
  };

  await moveJobs([laterJob], 200 * SECOND_MS);
  await moveJobs([job]);

  await waitForStoredJob(job, { result: { reason: 'portal_unavailable' } });
  await waitForStoredJob(laterJob, { result: { reason: 'registered' } });
});

it('reports a result that was reached offline when the network returns', async () => {
  const { account, phone, job, moveJobs, advanceClock } = await startWithLocalJob();
  await moveJobs([job], 10 * MINUTE_MS);
  await waitForLogEntry(job, { step: 'target_check' });
  await phone.setOnline(false);
  await advanceClock(listJobs(account)[0].runAt - phone.clock.getNowMs());
  await waitForAssertion(() => expect(listJobs(account)[0].state).toBe('failed'));

  await phone.setOnline(true);

  await waitForStoredJob(job, { result: { reason: 'no_network' }, refunded: true });
});

it('logs an attempt that fails after the phone went offline as no_network', async () => {
  const { phone, job, moveJobs, account } = await startWithLocalJob();
  const { transport } = phone;
  phone.transport = async (request) => {
    if (request.method === 'POST') phone.network.setState({ isOnline: false });
    if (phone.network.getState().isOnline) return transport(request);
    throw new PortalError('unreachable', 'No network');
  };
  await moveJobs([job]);
  await waitForAssertion(() => expect(listJobs(account)[0].state).toBe('failed'));

  await phone.setOnline(true);

  await waitForLogEntry(job, { step: 'attempt', attemptNumber: 1, reason: 'no_network' });
});

it('recovers when the student reconnects after a failed session check', async () => {
  const { account, simulators, tiss, job, moveJobs } = await startWithLocalJob();
  simulators.tiss.expireSessions();
  simulators.identityProvider.expireSessions();
  await moveJobs([job]);
  await waitForLogEntry(job, { step: 'session_check', failure: 'session_expired' });

  await signInToPortal(account, tiss);

  await waitForStoredJob(job, { state: 'succeeded' });
});
