import { screen, waitFor } from '@testing-library/react-native';

import {
  addTestCode,
  createPhoneWithManualClock,
  dumpStorageAndLogs,
  launchAuthenticator,
  scanQrCode,
  setAppStatus,
  TEST_SECRET,
  TEST_URI,
} from '../../test/support/authenticator';
import {
  enterText,
  openLink,
  pressButton,
  selectMenuItem,
  selectOption,
} from '../../test/support/interactions';
import { closeApp, launchApp } from '../../test/support/phone';
import cases from './fixtures/otp.json';

const CODE = '309 848';
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function launchWithCode() {
  const phone = await launchAuthenticator();
  await addTestCode();
  return phone;
}

async function typeEntry(secret) {
  await pressButton('Add a code');
  await selectOption('Enter key');
  await enterText('Service', 'Typed');
  await enterText('Setup key', secret);
}

describe('the list', () => {
  it('shows the next code in the last seconds', async () => {
    const phone = await launchWithCode();

    await phone.advanceTime(25_000);

    await expectText('Next 489 290');
  });

  it('keeps a copied code on the clipboard for 30 s', async () => {
    const phone = await launchWithCode();
    await pressButton(/^University:/);

    await phone.advanceTime(29_500);
    expect(phone.sensitiveClipboard.text).toBe('309848');
    await phone.advanceTime(500);
    expect(phone.sensitiveClipboard.text).toBe('');
  });

  it('finds an entry by its edited name', async () => {
    await launchWithCode();
    await enterText('Search', 'bucherei');
    await expectText('No matching codes');
    await pressButton('Clear search');

    await selectMenuItem('Options for University', 'Edit');
    await enterText('Service', 'Bücherei');
    await pressButton('Save');
    await enterText('Search', 'bucherei');

    await expectText(CODE);
  });

  it('deletes an entry after a confirmation', async () => {
    await launchWithCode();

    await selectMenuItem('Options for University', 'Delete');
    await pressButton('Delete code');

    await expectText('No codes yet');
  });
});

describe('adding', () => {
  it('shows the code of an otpauth link that arrives on another screen', async () => {
    const phone = createPhoneWithManualClock();
    await launchApp(phone);
    await screen.findByRole('button', { name: 'Continue with e-mail' });

    await openLink(phone, `${TEST_URI}&issuer=B%C3%BCcher%20%26%20Co`);
    await pressButton('Add code');

    await expectText(CODE);
    await expectText('Bücher & Co');
  });

  it('adds every account of a Google Authenticator export', async () => {
    await launchAuthenticator();
    await pressButton('Add a code');

    await scanQrCode(cases.find(({ id }) => id === 'migration-three-accounts').input);
    await pressButton('Add 3 codes');

    expect(await screen.findAllByRole('button', { name: /^Options for/ })).toHaveLength(3);
  });

  it('reads a QR code from a screenshot', async () => {
    const phone = await launchAuthenticator();
    phone.qrScanner.pickedImageTexts = ['https://example.com', TEST_URI];

    await pressButton('Add a code');
    await pressButton('Choose a screenshot');
    await pressButton('Add code');

    await expectText(CODE);
  });

  it('leads to manual entry when the camera is denied', async () => {
    const phone = await launchAuthenticator();
    phone.qrScanner.isPermissionGranted = false;

    await pressButton('Add a code');

    expect(await screen.findByLabelText('Setup key')).toBeOnTheScreen();
  });

  it.each([
    ['K7QD 9MZX T4LB W2HN', /only the letters A–Z and the digits 2–7/],
    ['jbsw y3dp ehpk 3pxp', 'This code is already on this phone.'],
  ])('explains why it rejects the key %s', async (secret, expectedMessage) => {
    await launchWithCode();

    await typeEntry(secret);
    await pressButton('Add code');

    await expectText(expectedMessage);
  });

  it('keeps typed text while the student is in another app', async () => {
    const phone = await launchAuthenticator();
    await typeEntry(TEST_SECRET);

    await setAppStatus(phone, 'background');
    await setAppStatus(phone, 'active');

    expect(await screen.findByLabelText('Setup key')).toHaveDisplayValue(TEST_SECRET);
  });
});

describe('protection', () => {
  it('hides the codes after the background until the lock check passes', async () => {
    const phone = await launchWithCode();
    phone.deviceLock.result = 'cancelled';

    await setAppStatus(phone, 'background');
    await setAppStatus(phone, 'active');
    expect(screen.queryByText(CODE)).toBeNull();

    phone.deviceLock.result = 'passed';
    await pressButton('Unlock');
    await expectText(CODE);
  });

  it('lets the student close a started backup while it is locked', async () => {
    const phone = await launchWithCode();
    await pressButton('Back up now');
    await enterText('Passphrase', 'correct horse');
    phone.deviceLock.result = 'cancelled';
    await setAppStatus(phone, 'background');
    await setAppStatus(phone, 'active');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('runs one lock check for each visit', async () => {
    const phone = await launchWithCode();

    await pressButton('Back');
    await phone.advanceTime(1000);
    await pressButton('Use the authenticator without an account');

    await waitFor(() => expect(phone.deviceLock.promptCount).toBe(2));
  });

  it('blocks screen capture only during the visit', async () => {
    const phone = await launchWithCode();
    await phone.advanceTime(1000);
    expect(phone.screenProtection.isEnabled).toBe(true);

    await pressButton('Back');
    await phone.advanceTime(1000);
    expect(phone.screenProtection.isEnabled).toBe(false);
  });

  it('works with a warning on a phone without a lock', async () => {
    const phone = createPhoneWithManualClock();
    phone.deviceLock.result = 'not-enrolled';
    await launchAuthenticator(phone);

    await addTestCode();

    await expectText('This phone has no screen lock');
  });

  it('shows the code after a restart without storing the secret in clear text', async () => {
    const phone = await launchWithCode();

    await closeApp();
    await launchAuthenticator(phone);

    await expectText(CODE);
    expect(await dumpStorageAndLogs(phone)).not.toContain(TEST_SECRET);
  });

  it('starts over after a lost key only on confirmation', async () => {
    const phone = await launchWithCode();
    await closeApp();
    await phone.secureStore.removeItem('authenticator.key');
    await launchAuthenticator(phone);

    await pressButton('Start over');
    await pressButton('Delete');

    await expectText('No codes yet');
  });
});

describe('a backup', () => {
  const PASSPHRASE = 'correct horse battery';
  let backupFile;

  beforeAll(async () => {
    const phone = await launchWithCode();
    await pressButton('Back up now');
    await enterText('Passphrase', PASSPHRASE);
    await enterText('Repeat passphrase', PASSPHRASE);
    await pressButton('Create backup');
    await pressButton('Save file');
    [backupFile] = phone.files.sharedFiles;
    await closeApp();
  });

  async function pickOnNewPhone(file) {
    const phone = await launchAuthenticator();
    phone.files.queueFile(file);
    await pressButton('Restore a backup');
    await pressButton('Choose file');
    return phone;
  }

  it('restores the codes on a new phone', async () => {
    await pickOnNewPhone(backupFile);

    await enterText('Passphrase', PASSPHRASE);
    await pressButton('Restore codes');

    await expectText(CODE);
  });

  it('changes nothing with a wrong passphrase', async () => {
    const phone = await pickOnNewPhone(backupFile);

    await enterText('Passphrase', 'wrong passphrase');
    await pressButton('Restore codes');

    await expectText('That passphrase doesn’t open this backup.');
    expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('changes nothing when it is truncated', async () => {
    const phone = await pickOnNewPhone({ ...backupFile, text: backupFile.text.slice(0, -30) });

    await expectText(/is incomplete or damaged/);
    expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
  });
});
