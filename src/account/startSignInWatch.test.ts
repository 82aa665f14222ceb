import { signOut } from 'firebase/auth';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createHeadlessPhone, openAccountScope } from '../../test/support/headlessPhone';
import { createStudent, serverServices } from '../../test/support/server';
import { decryptWithSessionKey, encryptWithSessionKey } from '../university/sessions/sessionKey';
import { closeAccount, getRetainedAccountStore, getSessionStore } from './session';
import { removeDeletedAccounts, startSignInWatch } from './startSignInWatch';

/** The first call of a Cloud Function starts a process. */
const WAIT_OPTIONS = { timeout: 50_000 };

/** A phone with a stored record and a stored secret, whose sign-in Firebase has ended. */
async function createSignedOutPhone() {
  const phone = await createHeadlessPhone(await createStudent());
  const account = await openAccountScope(phone);
  account.storage.write('record', () => 'value');
  const encryptedSecret = await encryptWithSessionKey(account, 'secret');
  await signOut(phone.firebase.auth);
  return {
    phone,
    device: account.device,
    deleteProfile: () => serverServices.firestore.doc(`users/${account.userId}`).delete(),
    readStoredData: async () => ({
      hasRecord: (await phone.keyValueStore.getAllKeys()).some((key) => key.endsWith('/record')),
      secret: await decryptWithSessionKey(account, encryptedSecret),
    }),
  };
}

function waitForRemoval(device) {
  return vi.waitFor(() => {
    expect(getSessionStore(device).getState().account).toBeNull();
    expect(getRetainedAccountStore(device).getState().records.size).toBe(0);
  }, WAIT_OPTIONS);
}

it('removes the data of an account that was deleted while the app was closed', async () => {
  const { device, deleteProfile, readStoredData } = await createSignedOutPhone();
  await deleteProfile();

  onTestFinished(startSignInWatch(device));

  await waitForRemoval(device);
  expect(await readStoredData()).toEqual({ hasRecord: false, secret: null });
});

it('removes the data of a deleted account when the network returns', async () => {
  const { phone, device, deleteProfile, readStoredData } = await createSignedOutPhone();
  await deleteProfile();
  await phone.setOnline(false);
  onTestFinished(startSignInWatch(device));
  await vi.waitFor(() => expect(getSessionStore(device).getState().account).toBeNull());

  await phone.setOnline(true);

  await waitForRemoval(device);
  expect(await readStoredData()).toEqual({ hasRecord: false, secret: null });
});

it('keeps the data of an account whose token was only revoked', async () => {
  const { device, readStoredData } = await createSignedOutPhone();
  await closeAccount(device, { keepsStorage: true });

  await removeDeletedAccounts(device);

  expect(await readStoredData()).toEqual({ hasRecord: true, secret: 'secret' });
});
