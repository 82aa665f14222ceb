import { randomUUID } from 'node:crypto';

import { systemClock } from '@belfry/core/time/clock';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { onTestFinished } from 'vitest';

import { createEmulatorClient } from '../../dev/emulatorClient';
import { createFakeDeviceState } from '../../dev/fakes/fakeDeviceState';
import { createFakeLocalNotifications } from '../../dev/fakes/fakeLocalNotifications';
import { createFakeKeyValueStore, createFakeSecureStore } from '../../dev/fakes/fakeStorage';
import { getSessionStore, openAccount } from '../../src/account/session';
import { createI18n } from '../../src/i18n/createI18n';
import { ScopedStorage } from '../../src/storage/ScopedStorage';
import { startStreamRecovery } from './streamRecovery';

/** For Vitest: the services that need no React Native, signed in as `student`. */
export async function createHeadlessPhone({ email, password }, overrides = {}) {
  const firebase = createEmulatorClient(randomUUID());
  onTestFinished(() => deleteApp(firebase.auth.app));
  const deviceState = createFakeDeviceState(firebase.firestore);
  onTestFinished(startStreamRecovery(firebase.firestore, deviceState.network));
  await signInWithEmailAndPassword(firebase.auth, email, password);
  const loggedErrors = [];
  return {
    ...deviceState,
    firebase,
    clock: systemClock,
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeSecureStore(),
    localNotifications: createFakeLocalNotifications(),
    logger: { logError: (message, error) => loggedErrors.push({ message, error }) },
    loggedErrors,
    ...overrides,
  };
}

/** Loads the account from the phone's storage, as an app start does. It starts no task. */
export async function openAccountScope(phone) {
  const storage = await ScopedStorage.open(phone, 'device/');
  const device = { services: phone, storage, i18n: createI18n('en') };
  await openAccount(device, phone.firebase.auth.currentUser.uid);
  return getSessionStore(device).getState().account;
}
