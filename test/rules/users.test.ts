import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';

import { createDeletedUser, createUser, seedDocument } from '../support/rules';

const owner = await createUser();
const otherUser = await createUser();

describe('users', () => {
  const path = `users/${owner.userId}`;

  it('lets the owner read the profile', () => assertSucceeds(getDoc(doc(owner.firestore, path))));

  it('denies another user the profile and its e-mail address', () =>
    assertFails(getDoc(doc(otherUser.firestore, path))));

  it('denies listing profiles', () => assertFails(getDocs(collection(owner.firestore, 'users'))));

  it.each([
    { displayName: 'New name' },
    { locale: 'de' },
    { 'preferences.notifications.replies': false },
    { 'preferences.primaryConnectionId': 'connection' },
  ])('lets the owner write %j', (patch) =>
    assertSucceeds(updateDoc(doc(owner.firestore, path), patch)),
  );

  it.each([
    { plan: 'pro' },
    { planExpiresAt: 1 },
    { credits: 1 },
    { email: 'other@belfry.test' },
    { displayName: ' ' },
    { displayName: 'a'.repeat(61) },
    { locale: 'xx' },
    { 'preferences.unknown': 1 },
    { 'preferences.primaryConnectionId': 1 },
    { 'preferences.notifications.replies': 'yes' },
    { 'preferences.notifications': {} },
  ])('denies the owner writing %j', (patch) =>
    assertFails(updateDoc(doc(owner.firestore, path), patch)),
  );

  it('denies another user a write', () =>
    assertFails(updateDoc(doc(otherUser.firestore, path), { displayName: 'Other' })));

  it('denies creating a profile', async () => {
    const { userId, firestore } = createDeletedUser();

    await assertFails(setDoc(doc(firestore, 'users', userId), { displayName: 'Student' }));
  });

  it('denies deleting a profile', () => assertFails(deleteDoc(doc(owner.firestore, path))));
});

describe('notifications', async () => {
  const path = `users/${owner.userId}/notifications/push`;
  await seedDocument(path, { payload: {}, sentAt: 0, read: false });

  it('lets the owner read', () => assertSucceeds(getDoc(doc(owner.firestore, path))));

  it('denies another user a read', () => assertFails(getDoc(doc(otherUser.firestore, path))));

  it('lets the owner set the read mark', () =>
    assertSucceeds(updateDoc(doc(owner.firestore, path), { read: true })));

  it('denies another user the read mark', () =>
    assertFails(updateDoc(doc(otherUser.firestore, path), { read: true })));

  it.each([{ sentAt: 1 }, { read: 1 }])('denies the owner writing %j', (patch) =>
    assertFails(updateDoc(doc(owner.firestore, path), patch)),
  );

  it('denies the owner creating one', () =>
    assertFails(setDoc(doc(owner.firestore, `${path}2`), { read: false })));
});
