import { act, screen } from '@testing-library/react-native';

import { enterText, pressButton } from './interactions';
import { createPhone, launchApp } from './phone';

export const TEST_SECRET = 'JBSWY3DPEHPK3PXP';
export const TEST_URI = `otpauth://totp/University?secret=${TEST_SECRET}`;

/** The start of a period. Python's `hmac` gives 309848 for `TEST_SECRET` then, and 489290 next. */
const TEST_TIME_MS = 1_800_000_000_000;

/** A phone whose clock moves only through `advanceTime`. */
export function createPhoneWithManualClock(startMs = TEST_TIME_MS) {
  let nowMs = startMs;
  const timers = [];
  const sleep = (durationMs) =>
    new Promise((resolve) => timers.push({ firesAt: nowMs + durationMs, resolve }));
  const phone = createPhone({ clock: { getNowMs: () => nowMs, sleep } });

  async function advanceTime(durationMs) {
    nowMs += durationMs;
    for (const { firesAt, resolve } of timers) if (firesAt <= nowMs) resolve();
    // `useNowMs` reads the clock at every app state event.
    await act(() => phone.appState.setState({}));
  }
  return { ...phone, advanceTime };
}

export async function launchAuthenticator(phone = createPhoneWithManualClock()) {
  await launchApp(phone);
  await pressButton('Use the authenticator without an account');
  return phone;
}

export const scanQrCode = (text) => enterText('QR code text', text);

export async function addTestCode() {
  await pressButton('Add a code');
  await scanQrCode(TEST_URI);
  await pressButton('Add code');
  await screen.findByRole('button', { name: 'Options for University' });
}

export async function setAppStatus(phone, status) {
  await act(() => phone.appState.setState({ status }));
}

/** Everything that the phone stored or logged, as one text. */
export async function dumpStorageAndLogs({ keyValueStore, loggedErrors }) {
  const storedValues = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  const logLines = loggedErrors.map(({ message, error }) => `${message} ${error}`);
  return [...storedValues.flat(), ...logLines].join('\n');
}
