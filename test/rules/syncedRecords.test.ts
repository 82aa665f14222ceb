import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';

import { createCourseRecord } from '../../dev/seed/records';
import { createDeletedUser, createUser, seedDocument, signedOutFirestore } from '../support/rules';
import { SYNCED_COLLECTIONS } from '../support/syncedCollections';

const INVALID_COMMON_FIELDS = { id: 'other', deleted: 1, createdAt: new Date(0), unknown: 1 };

const owner = await createUser();
const otherUser = await createUser();

function sendCreate(firestore, path, record, properties = {}) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(doc(firestore, path, record.id), { ...record, ...timestamps, ...properties });
}

function sendUpdate(firestore, path, record, patch) {
  return updateDoc(doc(firestore, path, record.id), { updatedAt: serverTimestamp(), ...patch });
}

describe.each(SYNCED_COLLECTIONS)('$pathPattern', async (syncedCollection) => {
  const { pathPattern, createRecord, validPatch, invalidCreates, invalidUpdates } =
    syncedCollection;
  const path = pathPattern.replace('{uid}', owner.userId);
  const record = createRecord(owner.userId);
  await sendCreate(owner.firestore, path, record);
  const listRecords = (firestore) =>
    getDocs(query(collection(firestore, path), where('userId', '==', owner.userId)));

  it('lets the owner create', () =>
    assertSucceeds(sendCreate(owner.firestore, path, createRecord(owner.userId))));

  it('lets the owner update', () =>
    assertSucceeds(sendUpdate(owner.firestore, path, record, validPatch)));

  it('lets the owner read', () => assertSucceeds(getDoc(doc(owner.firestore, path, record.id))));

  it('lets the owner list', () => assertSucceeds(listRecords(owner.firestore)));

  it('denies another user a create for the owner', () =>
    assertFails(sendCreate(otherUser.firestore, path, createRecord(owner.userId))));

  it("denies another user an id with the owner's prefix", async () => {
    const foreignRecord = { ...createRecord(owner.userId), userId: otherUser.userId };

    await assertFails(sendCreate(otherUser.firestore, path, foreignRecord));
  });

  it('denies another user an update', () =>
    assertFails(sendUpdate(otherUser.firestore, path, record, validPatch)));

  it('denies another user a read', () =>
    assertFails(getDoc(doc(otherUser.firestore, path, record.id))));

  it('denies another user a list', () => assertFails(listRecords(otherUser.firestore)));

  it('denies a signed-out user a read', () =>
    assertFails(getDoc(doc(signedOutFirestore, path, record.id))));

  it('denies a deleted account a create', async () => {
    const { userId, firestore } = createDeletedUser();

    await assertFails(
      sendCreate(firestore, pathPattern.replace('{uid}', userId), createRecord(userId)),
    );
  });

  it('denies a second create of the same record', () =>
    assertFails(sendCreate(owner.firestore, path, record)));

  it.each(Object.entries({ ...INVALID_COMMON_FIELDS, ...invalidCreates }))(
    'denies a create with an invalid %s',
    (field, value) =>
      assertFails(
        sendCreate(owner.firestore, path, createRecord(owner.userId), { [field]: value }),
      ),
  );

  it.each(Object.entries(invalidUpdates))('denies an update with an invalid %s', (field, value) =>
    assertFails(sendUpdate(owner.firestore, path, record, { [field]: value })),
  );

  it('denies an unknown field', () =>
    assertFails(sendUpdate(owner.firestore, path, record, { unknown: 1 })));

  it('denies a change of owner', () =>
    assertFails(sendUpdate(owner.firestore, path, record, { userId: otherUser.userId })));

  it("denies the client's clock as updatedAt", () =>
    assertFails(sendUpdate(owner.firestore, path, record, { updatedAt: new Date(0) })));

  it('denies a deletion without a tombstone', () =>
    assertFails(deleteDoc(doc(owner.firestore, path, record.id))));
});

describe("a user's course in another user's collection", () => {
  const path = `users/${owner.userId}/courses`;

  it('is denied on create', () =>
    assertFails(sendCreate(otherUser.firestore, path, createCourseRecord(otherUser.userId))));

  it('is denied on update', async () => {
    const record = createCourseRecord(otherUser.userId);
    await seedDocument(`${path}/${record.id}`, record);

    await assertFails(sendUpdate(otherUser.firestore, path, record, { color: 'pink' }));
  });
});
