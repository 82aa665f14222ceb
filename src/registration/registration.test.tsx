import { MINUTE_MS } from '@belfry/core/time/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { TISS_DEMO_TARGETS } from '../../dev/simulators/tiss/demoTargets';
import { readDocument } from '../../test/support/backend';
import { enterText, openLink, pressButton } from '../../test/support/interactions';
import {
  allowServerAccess,
  chooseGroup,
  dispatchUntil,
  enterRunTime,
  moveJob,
  readCredits,
  scheduleFirstJob,
  scheduleLocalJob,
  submitFirstJob,
  waitForStoredJob,
} from '../../test/support/jobs';
import { restartApp } from '../../test/support/phone';
import { launchBot } from '../../test/support/registration/launchBot';
import { signInToPortal } from '../../test/support/university';

afterEach(() => jest.restoreAllMocks());

/** The server processes the next call of `scheduleJob`, but the phone gets no response. */
function dropNextScheduleResponse() {
  const sendRequest = globalThis.fetch;
  let hasDropped = false;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (hasDropped || !String(url).endsWith('/scheduleJob')) return response;
    hasDropped = true;
    throw new TypeError('fetch failed');
  });
}

describe('New job', () => {
  it('leads to the Store when the student has no credits', async () => {
    await launchBot({ credits: 0 });
    await pressButton('New job');

    await pressButton('Get credits');

    expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
  });

  it('says that a job 12 minutes ahead cannot be cancelled', async () => {
    await launchBot();
    await pressButton('New job');

    await enterRunTime(Date.now() + 12 * MINUTE_MS);

    expect(await screen.findByText(/cannot be cancelled/)).toBeOnTheScreen();
  });

  it('warns when the group overlaps a class in the calendar', async () => {
    const { tiss } = await launchBot({ importsTimetable: true });
    tiss.updateTarget(TISS_DEMO_TARGETS.group, { meetings: [tiss.getNextClass('107.254')] });

    await chooseGroup();

    expect(await screen.findByText(/^Overlaps Statistics on /)).toBeOnTheScreen();
  });

  it('warns when notifications are denied', async () => {
    const { phone } = await launchBot();
    phone.localNotifications.permission = 'blocked';

    await pressButton('New job');

    expect(await screen.findByText('Notifications are off.')).toBeOnTheScreen();
  });

  it('schedules a draft that was saved offline before a restart', async () => {
    const { student, phone } = await launchBot();
    await chooseGroup();
    await act(() => phone.setOnline(false));
    await enterText('Study programme (optional)', ' 033 534 ');
    await pressButton('Save as draft');
    await act(() => phone.setOnline(true));
    await restartApp(phone);
    await pressButton(/Registration bot/);

    await pressButton(/Draft/);
    const job = await scheduleFirstJob(student);

    expect(job).toMatchObject({
      targetTitle: 'Databases · Group 4',
      options: { studyCode: '033 534' },
    });
  });

  it('warns that signing out discards a draft', async () => {
    const { phone } = await launchBot();
    await chooseGroup();
    await pressButton('Save as draft');
    await restartApp(phone);
    await pressButton('Settings');

    await pressButton(/Sign out/);

    expect(await screen.findByText(/1 draft of a registration will be lost/)).toBeOnTheScreen();
  });

  it('reserves one credit when the student submits again after a lost response', async () => {
    const { student, phone } = await launchBot({ credits: 2 });
    await chooseGroup();
    await disableNetwork(phone.firebase.firestore);
    dropNextScheduleResponse();
    await submitFirstJob();
    await screen.findByText(/No connection/);

    await pressButton('Schedule for 1 credit');

    expect(await screen.findByRole('heading', { name: 'Registration' })).toBeOnTheScreen();
    expect(await readCredits(student)).toBe(1);
  });

  it('repeats the target and the mode of a cancelled job', async () => {
    const { student } = await launchBot();
    await scheduleLocalJob(student);
    await pressButton('Cancel job');
    await pressButton('Cancel and refund');

    await pressButton('Schedule again');

    expect(await screen.findByRole('radio', { name: /Local Mode/ })).toBeChecked();
    expect(screen.getByText('Databases · Group 4')).toBeOnTheScreen();
  });
});

describe('Local Mode', () => {
  it('registers while another screen is open', async () => {
    const { student, phone, tiss } = await launchBot();
    const job = await scheduleLocalJob(student);
    await openLink(phone, 'belfry://coursework');

    await moveJob(job, tiss, 1.5 * MINUTE_MS);

    await waitForStoredJob(job, { result: { reason: 'registered' } });
  });

  it('removes the warnings of a cancelled job', async () => {
    const { student, phone } = await launchBot();
    const job = await scheduleLocalJob(student);
    const listLeadMinutes = async () =>
      (await phone.localNotifications.listScheduled())
        .filter(({ channel }) => channel === 'registration')
        .map(({ firesAt }) => (job.runAt - firesAt) / MINUTE_MS);
    await waitFor(async () => expect((await listLeadMinutes()).slice(-2)).toEqual([15, 2]));

    await pressButton('Cancel job');
    await pressButton('Cancel and refund');

    await waitFor(async () => expect(await listLeadMinutes()).toEqual([]));
  });
});

describe('server access', () => {
  it('deletes the session from the server on revocation', async () => {
    const { phone, connectionId } = await launchBot();
    await pressButton('New job');
    await allowServerAccess();
    await openLink(phone, `belfry://connections/${connectionId}`);
    await pressButton(/Server/);

    await pressButton('Revoke access');
    await pressButton('Revoke');
    await screen.findByText('Server access revoked.');

    expect(await readDocument(`connectionSecrets/${connectionId}`)).toBeUndefined();
  });

  it('recovers from an expired session when the student reconnects', async () => {
    const { student, tiss, connectionId } = await launchBot();
    await chooseGroup();
    await allowServerAccess();
    const job = await scheduleFirstJob(student);
    tiss.expireSessions();
    await moveJob(job, tiss, 14 * MINUTE_MS);
    await dispatchUntil(() => screen.getByText('Your university session has expired.'));

    await pressButton('Reconnect');
    await pressButton('Sign in to TISS');
    await signInToPortal();
    await pressButton('Allow server access');
    await screen.findByText('1 credit reserved');

    expect((await readDocument(`connections/${connectionId}`)).serverSession.status).toBe('active');
  });
});
