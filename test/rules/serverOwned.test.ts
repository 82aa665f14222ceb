import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';

import { createUser, seedDocument, signedOutFirestore } from '../support/rules';

const owner = await createUser();
const otherUser = await createUser();

const OWNER_READABLE_PATHS = ['jobs/job', 'jobs/job/logs/entry', 'creditLedger/entry'];
const UNREADABLE_PATHS = ['connectionSecrets/secret', 'redeemedTransactions/hash'];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...UNREADABLE_PATHS, 'institutions/university'];
await Promise.all(ALL_PATHS.map((path) => seedDocument(path, { userId: owner.userId })));

describe.each(ALL_PATHS)('writing %s', (path) => {
  it('denies a create', () =>
    assertFails(setDoc(doc(owner.firestore, `${path}2`), { userId: owner.userId })));

  it('denies an update', () =>
    assertFails(updateDoc(doc(owner.firestore, path), { state: 'succeeded' })));

  it('denies a deletion', () => assertFails(deleteDoc(doc(owner.firestore, path))));
});

describe.each(OWNER_READABLE_PATHS)('reading %s', (path) => {
  it('is allowed for the owner', () => assertSucceeds(getDoc(doc(owner.firestore, path))));

  it('is denied for another user', () => assertFails(getDoc(doc(otherUser.firestore, path))));
});

it.each(UNREADABLE_PATHS)('denies the owner reading %s', (path) =>
  assertFails(getDoc(doc(owner.firestore, path))),
);

describe('reading institutions', () => {
  it('is allowed for a signed-in user', () =>
    assertSucceeds(getDocs(collection(otherUser.firestore, 'institutions'))));

  it('is denied for a signed-out user', () =>
    assertFails(getDocs(collection(signedOutFirestore, 'institutions'))));
});
