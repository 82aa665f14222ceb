import { screen, waitFor } from '@testing-library/react-native';

import { readInheritedEnvironment } from '../../dev/environment';
import { SimulatedBrowser } from '../../dev/extension/SimulatedBrowser';
import { portalTotp } from '../../dev/simulators/identityProvider';
import {
  addTestCode,
  createPhoneWithManualClock,
  dumpStorageAndLogs,
  launchAuthenticator,
  scanQrCode,
} from '../../test/support/authenticator';
import { createStudent, listUserDocuments, writeDocument } from '../../test/support/backend';
import { openLink, openTab, pressButton, selectMenuItem } from '../../test/support/interactions';
import { launchSignedIn, restartApp, signIn, skipOnboarding } from '../../test/support/phone';
import {
  enterPortalPassword,
  selectUniversity,
  startUniversity,
} from '../../test/support/university';

const ORIGIN = 'https://login.university.example';
const getCurrentCode = (phone) => portalTotp.generate({ timestamp: phone.clock.getNowMs() });

async function launchPaired() {
  const student = await createStudent({ plan: 'lite' });
  const phone = createPhoneWithManualClock(Date.now());
  const browser = new SimulatedBrowser(readInheritedEnvironment());
  await launchSignedIn({ student, phone });
  await openTab('Codes');
  await addTestCode();
  await pressButton(/Browser Link/);
  await pressButton('Pair a browser');
  await scanQrCode(browser.pairingCode);
  await pressButton('Pair this browser');
  await screen.findByText('Active');
  await pressButton('Back');
  return { student, phone, browser };
}

async function sendUnrequestedCode() {
  await selectMenuItem('Options for University', 'Send to Chrome on Windows');
  await screen.findByText(/^Sent\./);
}

describe('a code request', () => {
  it('opens from its notification and is answered with the picked code', async () => {
    const { phone, browser } = await launchPaired();
    const present = jest.spyOn(phone.localNotifications, 'present');
    await browser.callRelay({ action: 'request', origin: ORIGIN });
    await waitFor(() => expect(present).toHaveBeenCalled());

    await openLink(phone, present.mock.calls[0][0].link);
    await screen.findByLabelText('login.university.example');
    await pressButton('University');
    await screen.findByText('Code sent to Chrome on Windows');

    expect(await browser.receiveCode()).toEqual({
      code: getCurrentCode(phone),
      entryName: 'University',
      origin: ORIGIN,
    });
  });

  it('ends on screen after two minutes', async () => {
    const { phone, browser } = await launchPaired();
    await browser.callRelay({ action: 'request', origin: ORIGIN });
    await pressButton('Open');
    await screen.findByLabelText('login.university.example');

    await phone.advanceTime(Date.now() - phone.clock.getNowMs() + 120_000);

    expect(await screen.findByText('This request has ended')).toBeOnTheScreen();
  });

  it('opens from the list and can be declined', async () => {
    const { browser } = await launchPaired();
    await browser.callRelay({ action: 'request', origin: ORIGIN });

    await pressButton('Open');
    await pressButton('Decline');
    await screen.findByText('Stored only on this phone');

    expect(await browser.callRelay({ action: 'receive' })).toMatchObject({ sealedCode: null });
  });
});

describe('a sent code', () => {
  it('is in clear text neither in Firestore nor on the phone', async () => {
    const { student, phone } = await launchPaired();

    await sendUnrequestedCode();

    const messages = await listUserDocuments('relayMessages', student.userId);
    const clearTextPattern = new RegExp(`JBSWY3DPEHPK3PXP|\\b${getCurrentCode(phone)}\\b`);
    expect(messages).toHaveLength(1);
    expect(JSON.stringify(messages)).not.toMatch(clearTextPattern);
    expect(await dumpStorageAndLogs(phone)).not.toMatch(clearTextPattern);
  });

  it('is sealed with the scanned key even if the server holds another', async () => {
    const { student, phone, browser } = await launchPaired();
    const [{ id }] = await listUserDocuments('pairedBrowsers', student.userId);
    await writeDocument(`pairedBrowsers/${id}`, { publicKey: `${'Q'.repeat(43)}=` });
    await restartApp(phone);
    await openTab('Codes');

    await sendUnrequestedCode();

    expect(await browser.receiveCode()).toMatchObject({ code: getCurrentCode(phone) });
  });
});

describe('a paired browser', () => {
  it('can be revoked', async () => {
    const { browser } = await launchPaired();
    await pressButton(/Browser Link/);

    await selectMenuItem('Options for Chrome on Windows', 'Revoke');
    await pressButton('Revoke browser');
    await screen.findByText('Skip the typing');

    expect(await browser.callRelay({ action: 'status' })).toEqual({ status: 'revoked' });
  });

  it('is listed as inactive when the plan has expired', async () => {
    const { student } = await launchPaired();

    await writeDocument(`users/${student.userId}`, { planExpiresAt: 0 });
    await pressButton(/Browser Link/);

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  });

  it('must be paired again after signing out', async () => {
    const { student, phone } = await launchPaired();
    await openLink(phone, 'belfry://settings');
    await pressButton(/Sign out/);
    await pressButton('Sign out now');

    await signIn(student);
    await skipOnboarding();
    await openTab('Codes');
    await pressButton(/Browser Link/);

    expect(await screen.findByText('Pair again')).toBeOnTheScreen();
  });
});

describe('phone autofill', () => {
  async function launchOnCodeField(plan) {
    const { institution } = await startUniversity();
    const phone = await launchAuthenticator(createPhoneWithManualClock(Date.now()));
    await addTestCode();
    await pressButton('Back');
    await phone.advanceTime(1000);
    await signIn(await createStudent({ plan }));
    await selectUniversity(institution);
    await enterPortalPassword();
    return phone;
  }

  async function launchWithLinkedEntry() {
    const phone = await launchOnCodeField('lite');
    await pressButton('Fill a code');
    await pressButton('University');
    await screen.findByDisplayValue(getCurrentCode(phone));
    await phone.advanceTime(30_000);
    return phone;
  }

  it('fills the code of the linked entry with one tap', async () => {
    const phone = await launchWithLinkedEntry();

    await pressButton('Fill code: University');

    expect(await screen.findByDisplayValue(getCurrentCode(phone))).toBeOnTheScreen();
  });

  it('fills nothing when the lock check fails', async () => {
    const phone = await launchWithLinkedEntry();
    phone.deviceLock.result = 'failed';

    await pressButton('Fill code: University');
    await screen.findByText(/couldn’t confirm it’s you/);

    expect(screen.queryByDisplayValue(getCurrentCode(phone))).toBeNull();
  });

  it('copies on Free without leaving the sign-in', async () => {
    const phone = await launchOnCodeField('free');

    await pressButton('Copy a code');
    await pressButton('University');

    expect(phone.sensitiveClipboard.text).toBe(getCurrentCode(phone));
    expect(await screen.findByLabelText('One-time code')).toHaveDisplayValue('');
  });
});
