import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createConnectionRecord, createCourseworkRecord } from '../../dev/seed/records';
import { PORTAL_LOGIN } from '../../dev/testLogins';
import { createStudent, readDocument, writeRecord } from '../../test/support/backend';
import { openLink, pressButton } from '../../test/support/interactions';
import { moveJob, scheduleLocalJob } from '../../test/support/jobs';
import { closeApp, launchSignedIn, restartApp } from '../../test/support/phone';
import { launchBot } from '../../test/support/registration/launchBot';
import {
  connectUniversity,
  enterPortalPassword,
  launchOnboarding,
  signInToPortal,
  startUniversity,
} from '../../test/support/university';

const EXPIRY_MESSAGE = 'Your Moodle session has expired';

/** One portal keeps the import small. */
async function launchWithMoodle(student) {
  const { institution, simulators } = await startUniversity({ portalKind: 'moodle' });
  const app = await launchOnboarding({ student });
  await connectUniversity(institution);
  return { ...app, ...simulators, connectionId: `${app.student.userId}_${institution.id}` };
}

async function expireSessions({ moodle, identityProvider }) {
  moodle.expireSessions();
  identityProvider.expireSessions();
  await pressButton('Update now');
  await screen.findByText(EXPIRY_MESSAGE);
}

function addQuiz(moodle) {
  moodle.addActivity({
    courseCode: '104.218',
    kind: 'quiz',
    title: 'Pop quiz',
    dueAt: Date.now() + HOUR_MS,
  });
}

afterEach(() => jest.restoreAllMocks());

describe('an expired session', () => {
  it('is renewed by single sign-on without the student', async () => {
    const { moodle } = await launchWithMoodle();
    moodle.expireSessions();
    addQuiz(moodle);

    await pressButton('Update now');

    expect(await screen.findByRole('checkbox', { name: 'Pop quiz' })).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
  });

  it('keeps a tick after reconnecting from the banner', async () => {
    const app = await launchWithMoodle();
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Graph search' }));
    await expireSessions(app);
    addQuiz(app.moodle);

    await pressButton('Reconnect');
    await signInToPortal();
    await screen.findByRole('checkbox', { name: 'Pop quiz' });

    expect(screen.queryByRole('checkbox', { name: 'Graph search', checked: false })).toBeNull();
    expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
  });

  it('is reconnected by a sign-in in the in-app browser', async () => {
    await expireSessions(await launchWithMoodle());
    await pressButton('Moodle');
    await signInToPortal();
    await screen.findByText('Dashboard');

    await pressButton('Close');

    await screen.findByTestId('tab-Home');
    await waitFor(() => expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull());
  });
});

describe('a second university', () => {
  it('can be made the primary one', async () => {
    const { phone, student } = await launchWithMoodle();
    const { institution } = await startUniversity({ campus: 'chicago' });
    const connection = createConnectionRecord(student.userId, institution);
    await writeRecord('connections', connection);
    await openLink(phone, `belfry://connections/${connection.id}`);

    await pressButton(/Make primary/);

    expect(await screen.findByText('Primary · Chicago time')).toBeOnTheScreen();
  });
});

describe('stored data', () => {
  it('is shown offline with its age, although the session has timed out', async () => {
    const { phone } = await launchWithMoodle();
    await act(() => phone.setOnline(false));
    const clock = { ...phone.clock, getNowMs: () => Date.now() + 9 * HOUR_MS };

    await restartApp({ ...phone, clock });

    expect(await screen.findByRole('checkbox', { name: 'ER diagram' })).toBeOnTheScreen();
    expect(screen.getByText('9 h ago')).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
  });

  it('asks for a sign-in on a second phone, and leaves the first session active', async () => {
    const { student, connectionId } = await launchWithMoodle();
    const readStatus = async () =>
      (await readDocument(`connections/${connectionId}`)).portals.moodle.status;
    await waitFor(async () => expect(await readStatus()).toBe('active'));
    await closeApp();

    const { phone } = await launchSignedIn({ student });

    expect(await screen.findByText(/^Sign in to .* on this phone$/)).toBeOnTheScreen();
    expect(await readStatus()).toBe('active');
    expect(phone.localNotifications.presented).toEqual([]);
  });

  it('disappears when the university is removed', async () => {
    const { phone, connectionId } = await launchWithMoodle();
    await screen.findByText('ER diagram');
    await openLink(phone, `belfry://connections/${connectionId}`);

    await pressButton(/Remove university/);
    await pressButton('Remove');

    await screen.findByTestId('tab-Home');
    expect(screen.queryByText('ER diagram')).toBeNull();
    await waitFor(async () => {
      expect(await readDocument(`connections/${connectionId}`)).toMatchObject({ deleted: true });
    });
  });
});

describe('the in-app browser', () => {
  async function openOriginal({ student, phone }, sourceUrl) {
    const item = createCourseworkRecord(student.userId, { sourceUrl });
    await writeRecord('coursework', item);
    await openLink(phone, `belfry://coursework/${item.id}`);
    await pressButton('Open original');
  }

  it('passes a link outside the university to the system browser', async () => {
    const app = await launchSignedIn();
    await openOriginal(app, 'https://tasks.example/4');

    await pressButton('Open in browser');

    expect(app.phone.links.openedUrls).toEqual(['https://tasks.example/4']);
  });

  it('explains a link that is no web address', async () => {
    await openOriginal(await launchSignedIn(), 'ftp://files.example/task.pdf');

    expect(await screen.findByText('This link can’t be opened')).toBeOnTheScreen();
  });

  it('does not show a portal during the last two minutes of a Local job', async () => {
    const app = await launchBot();
    const { tiss } = app;
    const job = await scheduleLocalJob(app.student);
    app.phone.clock.sleep = () => new Promise(() => {});
    await moveJob(job, tiss, 1.5 * MINUTE_MS);

    await openOriginal(app, tiss.portal.baseUrl);

    expect(await screen.findByText('Registration in progress')).toBeOnTheScreen();
  });

  it('opens a service under the stored session after the browser lost its cookies', async () => {
    const { phone, moodle } = await launchWithMoodle();
    await phone.browserCookies.clearCookies();

    await pressButton('Moodle');

    expect(await screen.findByText('Signed in as e1234567.')).toBeOnTheScreen();
    expect(screen.getByText(new URL(moodle.origin).host)).toBeOnTheScreen();
  });

  it('goes to the previous page on the hardware Back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchWithMoodle();
    await pressButton('Moodle');
    await fireEvent.press(await screen.findByRole('link', { name: 'ER diagram' }));
    await screen.findByText('Submission status');

    await act(() => addBackListener.mock.calls.findLast(([, handleBack]) => handleBack()));

    expect(await screen.findByText('Dashboard')).toBeOnTheScreen();
  });

  it('signs in with a code that the authenticator fills', async () => {
    const app = await launchWithMoodle(await createStudent({ plan: 'pro' }));
    await openLink(app.phone, `otpauth://totp/Campus:student?secret=${PORTAL_LOGIN.totpSecret}`);
    await pressButton('Add code');
    await screen.findByText('Code added');
    await pressButton('Back');
    await expireSessions(app);
    await pressButton('Reconnect');
    await enterPortalPassword();

    await pressButton('Fill a code');
    await pressButton(/Campus/);
    await pressButton('Verify');

    expect(await screen.findByText('Signed in. Updating your data…')).toBeOnTheScreen();
  });
});
