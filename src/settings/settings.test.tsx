import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteDoc, doc } from 'firebase/firestore';

import { createCourseworkRecord, createEventRecord } from '../../dev/seed/records';
import { createFakePlatformSignIn } from '../../dev/fakes/fakePlatformSignIn';
import {
  adminFirestore,
  createStudent,
  readDocument,
  writeDocument,
  writeRecord,
} from '../../test/support/backend';
import {
  enterText,
  openLink,
  openTab,
  pressButton,
  selectOption,
} from '../../test/support/interactions';
import { createJobRecord } from '../../test/support/jobRecords';
import {
  createPhone,
  launchApp,
  launchSignedIn,
  signIn,
  skipOnboarding,
} from '../../test/support/phone';
import { ConfigurationNotice } from '../app/ConfigurationNotice';
import { getDeviceId } from '../registration/local/deviceId';
import { ScopedStorage } from '../storage/ScopedStorage';

async function launchSettings(options) {
  const launch = await launchSignedIn(options);
  await pressButton('Settings');
  await screen.findByText(launch.student.email);
  return launch;
}

function expectProfile({ userId }, expected) {
  return waitFor(async () => expect(await readDocument(`users/${userId}`)).toMatchObject(expected));
}

async function readStorage({ keyValueStore }) {
  return JSON.stringify(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
}

async function addDeadline({ student, phone }) {
  const fields = { title: 'Private essay', dueAt: Date.now() + 3 * DAY_MS };
  await writeRecord('coursework', createCourseworkRecord(student.userId, fields));
  await waitFor(async () => expect(await phone.localNotifications.listScheduled()).not.toEqual([]));
}

async function submitDeletion(password) {
  await pressButton(/Delete account/);
  await pressButton('Continue');
  await enterText('Password', password);
  await pressButton('Delete my account');
}

describe('preferences', () => {
  it('saves a new name without its surrounding spaces', async () => {
    const { student } = await launchSettings();

    await pressButton(new RegExp(student.email));
    await enterText('Name', ' New name ');
    await pressButton('Save');

    await expectProfile(student, { displayName: 'New name' });
  });

  it('applies a notification toggle to the reminders and the server', async () => {
    const { student, phone } = await launchSettings();
    await addDeadline({ student, phone });

    await pressButton(/Notifications/);
    await fireEvent(await screen.findByLabelText('Deadlines'), 'valueChange', false);

    await expectProfile(student, { preferences: { notifications: { deadlines: false } } });
    await waitFor(async () => expect(await phone.localNotifications.listScheduled()).toEqual([]));
  });

  it('changes the language of the app and the profile', async () => {
    const { student } = await launchSettings();

    await pressButton(/Language/);
    await selectOption('Deutsch');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    await expectProfile(student, { locale: 'de' });
  });
});

describe('signing out', () => {
  it('warns of changes that have not synced', async () => {
    const { phone } = await launchSettings();
    await act(() => phone.setOnline(false));
    await pressButton(/Notifications/);
    await fireEvent(await screen.findByLabelText('Replies'), 'valueChange', false);
    await pressButton('Back');

    await pressButton(/Sign out/);

    expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('warns of the Local Mode jobs of this phone only', async () => {
    const phone = createPhone();
    const storage = await ScopedStorage.open(phone, 'device/');
    const ownDeviceId = getDeviceId({ storage });
    await storage.close();
    const { userId } = (await launchSettings({ phone })).student;
    for (const deviceId of ['otherPhone', ownDeviceId, ownDeviceId]) {
      const job = { id: randomUUID(), userId, mode: 'local', deviceId, runAt: Date.now() + DAY_MS };
      await writeDocument(`jobs/${job.id}`, createJobRecord(job));
    }

    await pressButton(/Sign out/);

    expect(
      await screen.findByText(/^2 Local Mode registrations need this phone/),
    ).toBeOnTheScreen();
  });

  it('leaves a second account nothing of the first', async () => {
    const student = await createStudent({ displayName: 'Private name', plan: 'pro', credits: 7 });
    const event = { title: 'Private seminar', startsAt: Date.now() + HOUR_MS };
    await writeRecord('events', createEventRecord(student.userId, event));
    const { phone } = await launchSignedIn({ student });
    await addDeadline({ student, phone });
    await screen.findAllByText('Private seminar');
    await pressButton('Settings');
    await pressButton(/Sign out/);
    await pressButton('Sign out now');

    await signIn(await createStudent());
    await skipOnboarding();
    await openTab('Coursework');
    await openLink(phone, 'belfry://settings');

    expect(await screen.findByText('Free plan · 0 credits')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Private/, { includeHiddenElements: true })).toEqual([]);
    expect(await readStorage(phone)).not.toMatch(new RegExp(`Private|${student.userId}`));
    expect(await phone.localNotifications.listScheduled()).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('removes it from the server and the phone', async () => {
    const { student, phone } = await launchSettings();

    await submitDeletion(student.password);

    await screen.findByText('Your account has been deleted.');
    expect(await readDocument(`users/${student.userId}`)).toBeUndefined();
    expect(await readStorage(phone)).not.toContain(student.userId);
  });

  it('keeps the authenticator entries', async () => {
    const { student, phone } = await launchSignedIn();
    await openTab('Codes');
    await pressButton('Add a code');
    await enterText('QR code text', 'otpauth://totp/University?secret=JBSWY3DPEHPK3PXP');
    await pressButton('Add code');
    await openLink(phone, 'belfry://settings');

    await submitDeletion(student.password);

    await screen.findByText('Your account has been deleted.');
    await pressButton('Use the authenticator without an account');
    expect(await screen.findByText('University')).toBeOnTheScreen();
  });

  it('needs the right password', async () => {
    const { student } = await launchSettings();

    await submitDeletion('wrong-password');

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    await expectProfile(student, { email: student.email });
  });

  it('uses the platform sign-in for an account without a password', async () => {
    const platformSignIn = createFakePlatformSignIn(`${randomUUID()}@belfry.test`);
    await launchApp(createPhone({ platformSignIn }));
    await pressButton('Continue with Apple');
    await skipOnboarding();

    await pressButton('Settings');
    await pressButton(/Delete account/);
    await pressButton('Continue');
    await pressButton('Sign in and delete');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  it('clears the student’s other phone', async () => {
    const { student, phone } = await launchSettings();

    await deleteDoc(doc(adminFirestore, 'users', student.userId));

    await screen.findByRole('button', { name: 'Continue with e-mail' });
    await waitFor(async () => expect(await readStorage(phone)).not.toContain(student.userId));
  });
});

it('names the missing variables of a build without configuration', async () => {
  const missingVariables = ['EXPO_PUBLIC_FIREBASE_API_KEY'];

  await render(
    <ConfigurationNotice services={createPhone()} missingVariables={missingVariables} />,
  );

  expect(await screen.findByText('EXPO_PUBLIC_FIREBASE_API_KEY')).toBeOnTheScreen();
});
