import { MINUTE_MS } from '@belfry/core/time/durations';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PORTAL_LOGIN } from '../../../dev/testLogins';
import { enterText, openLink, pressButton, selectOption } from '../../../test/support/interactions';
import {
  createSkippingClock,
  dispatchDueJobs,
  launchBot,
  LOCAL_LEAD_TIME_MS,
  moveJob,
  scheduleFirstJob,
  scheduleLocalJob,
  waitForStoredJob,
} from '../../../test/support/jobs';
import { closeApp, createPhone, launchApp, launchSignedIn } from '../../../test/support/phone';
import { signInToPortal } from '../../../test/support/university';

const PIN = 'pin-482913';

async function launchWithLocalJob() {
  const app = await launchBot();
  return { ...app, tiss: app.simulators.tiss, job: await scheduleLocalJob(app.student) };
}

async function readStoredText({ keyValueStore }) {
  return JSON.stringify(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
}

it('registers once while another screen is open', async () => {
  const { phone, tiss, job } = await launchWithLocalJob();
  await openLink(phone, 'belfry://coursework');

  await moveJob(job, tiss, LOCAL_LEAD_TIME_MS);

  await waitForStoredJob(job, { state: 'succeeded', result: { reason: 'registered' } });
  expect(tiss.listRegisteredUsernames(job.targetExternalId)).toEqual([PORTAL_LOGIN.username]);
  expect(tiss.requests.filter(tiss.isBindingRequest)).toHaveLength(1);
  expect(phone.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('stores the start of an attempt only after its binding request', async () => {
  const { phone, tiss, job } = await launchWithLocalJob();
  const { multiSet } = phone.keyValueStore;
  let bindingRequestCount;
  phone.keyValueStore.multiSet = (entries) => {
    if (entries.some(([, text]) => text.includes('"step":"started"'))) {
      bindingRequestCount ??= tiss.requests.filter(tiss.isBindingRequest).length;
    }
    return multiSet(entries);
  };

  await moveJob(job, tiss, LOCAL_LEAD_TIME_MS);
  await screen.findByText('Succeeded');

  expect(bindingRequestCount).toBe(1);
});

it('registers on Banner after a cold start, with a PIN that is stored encrypted', async () => {
  const { student, phone, simulators } = await launchBot({ campus: 'chicago' });
  simulators.banner.getStudent(PORTAL_LOGIN.username).pin = PIN;
  await pressButton('New job');
  await pressButton(/Choose a course/);
  await enterText('Course name or number', 'geol 310');
  await pressButton(/Search the catalogue/);
  await pressButton(/Earthquakes/);
  await pressButton(/CRN 40117/);
  await enterText('Registration PIN', PIN);
  await selectOption(/Local Mode/);
  const job = await scheduleFirstJob(student);
  await closeApp();
  const storedText = await readStoredText(phone);

  await moveJob(job, simulators.banner, LOCAL_LEAD_TIME_MS);
  await launchApp(phone);

  await waitForStoredJob(job, { state: 'succeeded' });
  expect(simulators.banner.listRegisteredUsernames(job.targetExternalId)).toHaveLength(1);
  expect(storedText).not.toContain(PIN);
  expect(await readStoredText(phone)).not.toContain('encryptedPin');
});

it('runs only on the phone that scheduled it', async () => {
  const { student, phone, tiss, job } = await launchWithLocalJob();
  await closeApp();
  const otherPhone = createPhone({ clock: createSkippingClock() });
  await launchSignedIn({ student, phone: otherPhone });
  await pressButton('Sign in');
  await signInToPortal();
  await screen.findByTestId('tab-Home');
  await openLink(otherPhone, `belfry://jobs/${job.id}`);

  await moveJob(job, tiss, LOCAL_LEAD_TIME_MS);
  await dispatchDueJobs();
  await screen.findByText('Preparing');

  expect(screen.getByText(/runs on the phone that scheduled it/)).toBeOnTheScreen();
  expect(screen.queryByText('This phone is ready')).toBeNull();
  await closeApp();
  expect(tiss.requests.filter(tiss.isBindingRequest)).toEqual([]);

  await launchApp(phone);

  await waitForStoredJob(job, { result: { reason: 'registered' } });
});

it('sends nothing when the app returns from the background after runAt', async () => {
  const { phone, tiss, job } = await launchWithLocalJob();
  await act(() => phone.appState.setState({ status: 'background' }));
  await moveJob(job, tiss, LOCAL_LEAD_TIME_MS);
  await screen.findByText('Phone check failed');

  await phone.clock.sleep(2 * MINUTE_MS);
  await act(() => phone.appState.setState({ status: 'active' }));

  await waitForStoredJob(job, { result: { reason: 'app_closed' }, refunded: true });
  expect(tiss.requests.filter(tiss.isBindingRequest)).toEqual([]);
});

it('shows a result that was reached offline, and reports it when the network returns', async () => {
  const { phone, tiss, job } = await launchWithLocalJob();
  const runAt = await moveJob(job, tiss, 10 * MINUTE_MS);
  await screen.findByText('Group found');
  await act(() => phone.setOnline(false));

  await phone.clock.sleep(runAt - phone.clock.getNowMs());
  await screen.findByLabelText(/^Failed, No internet connection/);
  await act(() => phone.setOnline(true));

  await waitForStoredJob(job, { result: { reason: 'no_network' }, refunded: true });
});

it('recovers when the student reconnects after a failed session check', async () => {
  const { simulators, tiss, job } = await launchWithLocalJob();
  tiss.expireSessions();
  simulators.identityProvider.expireSessions();
  await moveJob(job, tiss, LOCAL_LEAD_TIME_MS);
  await screen.findByText('Session check failed');

  await pressButton('Reconnect');
  await signInToPortal();

  await waitForStoredJob(job, { state: 'succeeded' });
});

it('removes the warnings of a cancelled job', async () => {
  const { phone, job } = await launchWithLocalJob();
  const listLeadMinutes = async () =>
    (await phone.localNotifications.listScheduled())
      .filter(({ channel }) => channel === 'registration')
      .map(({ firesAt }) => (job.runAt - firesAt) / MINUTE_MS);
  await waitFor(async () => expect((await listLeadMinutes()).slice(-2)).toEqual([15, 2]));

  await pressButton('Cancel job');
  await pressButton('Cancel and refund');

  await waitFor(async () => expect(await listLeadMinutes()).toEqual([]));
});
