import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createFakeKeyValueStore, createFakeSecureStore } from '../../../dev/fakes/fakeStorage';
import { createI18n } from '../../i18n/createI18n';
import { ScopedStorage } from '../../storage/ScopedStorage';
import { DEFAULT_OTP_PARAMETERS } from '../otpEntry';
import { addEntries, listEntries } from './entries';
import { getVault } from './Vault';

const MAIL = { ...DEFAULT_OTP_PARAMETERS, issuer: 'Mail', label: '', secret: 'JBSWY3DPEHPK3PXP' };
const VPN = { ...MAIL, issuer: 'VPN', secret: 'DUU2NNFXFHDVYTOL' };

async function startDevice({ storedValues = new Map(), secureValues = new Map() } = {}) {
  const services = {
    appState: createStore(() => ({ status: 'active' })),
    clock: { getNowMs: () => 0, sleep: async () => {} },
    deviceLock: { authenticate: vi.fn(async () => 'passed') },
    keyValueStore: createFakeKeyValueStore(storedValues),
    logger: { logError: vi.fn() },
    secureStore: createFakeSecureStore(secureValues),
    setScreenProtection: vi.fn(async () => {}),
  };
  const storage = await ScopedStorage.open(services, 'device/');
  const device = { services, storage, i18n: createI18n('en'), storedValues, secureValues };
  getVault(device).retain();
  return device;
}

async function saveEntries(device, inputs) {
  return addEntries(device, (await getVault(device).unlock()).key, inputs);
}

async function startDeviceWithEntries(inputs) {
  const device = await startDevice();
  await saveEntries(device, inputs);
  return device;
}

const listIssuers = (device) => listEntries(device).map((entry) => entry.issuer);

describe('unlocking', () => {
  it('never replaces a key that is missing beside entries', async () => {
    const { storedValues } = await startDeviceWithEntries([MAIL]);
    const device = await startDevice({ storedValues });

    expect(await getVault(device).unlock()).toEqual({ status: 'key-missing' });
    expect(device.secureValues.size).toBe(0);
  });

  it('reports a secure store that fails', async () => {
    const device = await startDevice();
    vi.spyOn(device.services.secureStore, 'getItem').mockRejectedValue(new Error('Keystore busy'));

    expect(await getVault(device).unlock()).toEqual({ status: 'unavailable' });
  });

  it('survives the PIN prompt sending the app to the background', async () => {
    const device = await startDevice();
    const unlocking = getVault(device).unlock();

    device.services.appState.setState({ status: 'background' });

    expect((await unlocking).status).toBe('unlocked');
  });

  it('shows one prompt for concurrent calls', async () => {
    const device = await startDevice();

    await Promise.all([getVault(device).unlock(), getVault(device).unlock()]);

    expect(device.services.deviceLock.authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('entries', () => {
  it('skips a secret that is stored under another name', async () => {
    const device = await startDeviceWithEntries([MAIL]);

    await saveEntries(device, [{ ...MAIL, issuer: 'Renamed' }, VPN, VPN]);

    expect(listIssuers(device)).toEqual(['Mail', 'VPN']);
  });

  it('keeps the old entry when a service issues a new secret under the same name', async () => {
    const device = await startDeviceWithEntries([MAIL]);

    await saveEntries(device, [{ ...MAIL, secret: VPN.secret }]);

    expect(listIssuers(device)).toEqual(['Mail', 'Mail']);
  });

  it('rolls back an entry that could not be stored', async () => {
    const device = await startDevice();
    vi.spyOn(device.services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await expect(saveEntries(device, [MAIL])).rejects.toThrow('Storing authEntries failed');
    expect(listIssuers(device)).toEqual([]);
  });

  it('loads the other entries when one stored value is damaged', async () => {
    const device = await startDeviceWithEntries([MAIL, VPN]);
    device.storedValues.set(`device/authEntries/${listEntries(device)[0].id}`, '{"version":1,"da');

    expect(listIssuers(await startDevice(device))).toEqual(['VPN']);
  });

  it('gives no code for an entry whose ciphertext is damaged', async () => {
    const device = await startDeviceWithEntries([MAIL]);
    const { getCode } = await getVault(device).unlock();

    expect(getCode({ ...listEntries(device)[0], secretEncrypted: 'damaged' }, 0)).toBeNull();
  });
});
