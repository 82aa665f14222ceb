import { randomUUID } from 'node:crypto';

import { createInitialUser } from '@belfry/core/model/user';
import { DAY_MS } from '@belfry/core/time/durations';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulatorClient';
import { getOrigin, getPort, readInheritedEnvironment } from '../../dev/environment';

const environment = readInheritedEnvironment();
const adminApp = initializeApp(EMULATOR_FIREBASE_OPTIONS, 'admin');

/** For Jest, where the Admin SDK does not load. The emulator skips the rules for the token "owner". */
export const adminFirestore = getFirestore(adminApp);
connectFirestoreEmulator(adminFirestore, environment.host, getPort(environment, 'firestore'), {
  mockUserToken: 'owner',
});
afterAll(() => deleteApp(adminApp));

export async function readDocument(path) {
  return (await getDoc(doc(adminFirestore, path))).data();
}

export async function listUserDocuments(collectionPath, userId) {
  const reference = collection(adminFirestore, collectionPath);
  const snapshot = await getDocs(query(reference, where('userId', '==', userId)));
  return snapshot.docs.map((document) => document.data());
}

export function writeDocument(path, data) {
  return setDoc(doc(adminFirestore, path), data, { merge: true });
}

/** Writes a synced record as the server or another phone would. */
export function writeRecord(collectionPath, record) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return writeDocument(`${collectionPath}/${record.id}`, { ...record, ...timestamps });
}

async function createAuthUser(login) {
  const url = `${getOrigin(environment, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(login) });
  return (await response.json()).localId;
}

export async function createStudent({ displayName = 'Student', credits = 0, plan = 'free' } = {}) {
  const login = { email: `${randomUUID()}@belfry.test`, password: 'test-password' };
  const userId = await createAuthUser(login);
  await writeDocument(`users/${userId}`, {
    ...createInitialUser(userId, { email: login.email, displayName, createdAt: Date.now() }),
    plan,
    planExpiresAt: plan === 'free' ? null : Date.now() + 30 * DAY_MS,
    credits,
  });
  if (credits > 0) {
    const entry = { id: userId, userId, delta: credits, reason: 'purchase', jobId: null };
    await writeDocument(`creditLedger/${userId}`, { ...entry, at: Date.now() });
  }
  return { userId, ...login };
}
