import { base32nopad, utf8 } from '@scure/base';
import { screen } from '@testing-library/react-native';
import { HOTP } from 'otpauth/slim';

import {
  createPhoneWithManualClock,
  launchAuthenticator,
} from '../../../test/support/authenticator';
import { ScopedStorage } from '../../storage/ScopedStorage';
import { createSecureKey } from '../../storage/secureKeys';
import { DEFAULT_OTP_PARAMETERS } from '../otpEntry';
import { addEntries } from '../vault/entries';

async function createPhoneWithEntries(entryCount) {
  const phone = createPhoneWithManualClock();
  const device = { services: phone, storage: await ScopedStorage.open(phone, 'device/') };
  const inputs = Array.from({ length: entryCount }, (_, index) => ({
    ...DEFAULT_OTP_PARAMETERS,
    issuer: `Service ${index}`,
    label: '',
    secret: base32nopad.encode(utf8.decode(`test secret ${index}`)),
  }));
  await addEntries(device, await createSecureKey(phone.secureStore, 'authenticator.key'), inputs);
  return phone;
}

const findCards = () => screen.findAllByText(/^Service \d+$/);

afterEach(() => jest.restoreAllMocks());

describe('with 100 entries', () => {
  it('computes each rendered code once per period', async () => {
    const generateCode = jest.spyOn(HOTP, 'generate');
    const phone = await launchAuthenticator(await createPhoneWithEntries(100));
    await findCards();

    for (const durationMs of [1000, 24_000, 1000, 4000, 1000]) await phone.advanceTime(durationMs);

    expect(generateCode).toHaveBeenCalledTimes(2 * (await findCards()).length);
  });

  it('sets one timer for the next second', async () => {
    const phone = await launchAuthenticator(await createPhoneWithEntries(100));
    await findCards();
    const setTimer = jest.spyOn(globalThis, 'setTimeout');

    const advancing = phone.advanceTime(123);
    const timerCount = setTimer.mock.calls.filter(([, delayMs]) => delayMs === 877).length;
    await advancing;

    expect(timerCount).toBe(1);
  });
});
