import type { Unsubscribe } from '@belfry/core/model/primitives';
import { createStore } from 'zustand/vanilla';

import { runInBackground } from '../../services/runInBackground';
import { memoizeByScope, type DeviceScope } from '../../services/scopes';
import { createSecureKey, readSecureKey } from '../../storage/secureKeys';
import { createCodeReader, type CodeReader } from './createCodeReader';
import { listEntries } from './entries';

const KEY_NAME = 'authenticator.key';

/** Spans the transition between two screens that both retain the vault. */
const RELEASE_DELAY_MS = 600;

export interface UnlockedVault {
  status: 'unlocked';
  key: Uint8Array;
  getCode: CodeReader;
  hasDeviceLock: boolean;
}

/** `cancelled`, `failed` and `unavailable` are locked states that follow an attempt to unlock. */
export type LockedStatus =
  'locked' | 'unlocking' | 'cancelled' | 'failed' | 'unavailable' | 'key-missing';

type VaultState = UnlockedVault | { status: LockedStatus };

/** Holds the key of the secrets in memory, from the device lock check until it locks again. */
class Vault {
  readonly store = createStore<VaultState>(() => ({ status: 'locked' }));
  private referenceCount = 0;

  constructor(private readonly device: DeviceScope) {
    device.services.appState.subscribe(({ status }) => {
      // Android's PIN prompt also sends the app to the background, while the status is `unlocking`.
      if (status === 'background' && this.store.getState().status === 'unlocked') this.lock();
    });
  }

  /** Blocks screen capture until the result is called. The last release locks the vault. */
  retain(): Unsubscribe {
    const { logger, setScreenProtection } = this.device.services;
    this.referenceCount += 1;
    if (this.referenceCount === 1) {
      runInBackground(logger, 'Enabling screen protection', setScreenProtection(true));
    }
    return () => runInBackground(logger, 'Releasing the vault', this.release());
  }

  /** Runs the device lock check, unless the vault is unlocked or a check is running. */
  async unlock(): Promise<VaultState> {
    const { status } = this.store.getState();
    if (status === 'unlocked' || status === 'unlocking') return this.store.getState();

    this.store.setState({ status: 'unlocking' }, true);
    try {
      this.store.setState(await this.authenticateAndLoadKey(), true);
    } catch (error) {
      this.device.services.logger.logError('Unlocking the vault failed', error);
      this.store.setState({ status: 'unavailable' }, true);
    }
    if (this.referenceCount === 0) this.lock();
    return this.store.getState();
  }

  private lock(): void {
    this.store.setState({ status: 'locked' }, true);
  }

  private async release(): Promise<void> {
    const { clock, setScreenProtection } = this.device.services;
    await clock.sleep(RELEASE_DELAY_MS);
    this.referenceCount -= 1;
    if (this.referenceCount > 0) return;
    // A running check locks the vault itself when it ends.
    if (this.store.getState().status !== 'unlocking') this.lock();
    await setScreenProtection(false);
  }

  private async authenticateAndLoadKey(): Promise<VaultState> {
    const { deviceLock, secureStore } = this.device.services;
    const result = await deviceLock.authenticate(this.device.i18n.t('authenticator.lock.prompt'));
    if (result === 'cancelled' || result === 'failed') return { status: result };

    const storedKey = await readSecureKey(secureStore, KEY_NAME);
    // The secure store returns null for a lost key too, and a new key would hide that loss.
    if (storedKey === null && listEntries(this.device).length > 0) return { status: 'key-missing' };
    const key = storedKey ?? (await createSecureKey(secureStore, KEY_NAME));
    const hasDeviceLock = result === 'passed';
    return { status: 'unlocked', key, getCode: createCodeReader(key), hasDeviceLock };
  }
}

export const getVault = memoizeByScope((device: DeviceScope) => new Vault(device));
