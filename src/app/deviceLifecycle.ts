import type { Unsubscribe } from '@belfry/core/model/primitives';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { getSessionStore, restoreAccount } from '../account/session';
import { startSignInWatch } from '../account/startSignInWatch';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope, DeviceScope } from '../services/scopes';
import type { Services } from '../services/Services';
import { getAppLanguage, getDeviceSettingsStore } from '../settings/deviceSettings';
import { ScopedStorage } from '../storage/ScopedStorage';
import { loadFonts } from '../theme/loadFonts';
import { ACCOUNT_TASKS } from './accountTasks';

/** Loads what the first screen needs. It sends no network request. */
export async function loadDevice(services: Services, i18n: i18n): Promise<DeviceScope> {
  // The fonts come first, because the crash notice needs them if the storage fails to open.
  await loadFonts();
  const device = { services, i18n, storage: await ScopedStorage.open(services, 'device/') };
  await Promise.all([restoreAccount(device), i18n.changeLanguage(getAppLanguage(device))]);
  return device;
}

function startAccountTasks(account: AccountScope | null): Unsubscribe {
  const unsubscribes = account === null ? [] : ACCOUNT_TASKS.map((startTask) => startTask(account));
  return combineUnsubscribes([...unsubscribes, () => account?.queryClient.clear()]);
}

export function startDeviceTasks(device: DeviceScope): Unsubscribe {
  const { appState, locale, logger, network } = device.services;
  const session = getSessionStore(device);
  let stopAccountTasks = startAccountTasks(session.getState().account);

  function applyLanguage(): void {
    runInBackground(
      logger,
      'Changing the language',
      device.i18n.changeLanguage(getAppLanguage(device)),
    );
  }

  return combineUnsubscribes([
    () => stopAccountTasks(),
    session.subscribe(({ account }) => {
      stopAccountTasks();
      stopAccountTasks = startAccountTasks(account);
    }),
    startSignInWatch(device),
    getDeviceSettingsStore(device).subscribe(applyLanguage),
    locale.subscribe(applyLanguage),
    appState.subscribe(({ status }) => focusManager.setFocused(status === 'active')),
    network.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
  ]);
}
