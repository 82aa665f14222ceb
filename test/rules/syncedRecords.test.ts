import { randomUUID } from 'node:crypto';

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

import {
  createAttendanceRecord,
  createConnectionRecord,
  createCourseRecord,
  createCourseworkRecord,
  createEventRecord,
} from '../../dev/seed/records';
import { createDeletedUser, createUser, signedOutFirestore } from '../support/rules';

const owner = await createUser();
const otherUser = await createUser();

const createConnection = (userId, properties) =>
  createConnectionRecord(userId, { id: randomUUID() }, properties);

function sendCreate(firestore, path, record) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return setDoc(doc(firestore, path, record.id), { ...record, ...timestamps });
}

function sendUpdate(firestore, path, record, patch) {
  return updateDoc(doc(firestore, path, record.id), { updatedAt: serverTimestamp(), ...patch });
}

describe.each([
  {
    pathPattern: 'events',
    createRecord: createEventRecord,
    validPatch: { 'overrides.room': 'HS 1' },
    invalidPatch: { 'fields.startsAt': 'noon' },
  },
  {
    pathPattern: 'coursework',
    createRecord: createCourseworkRecord,
    validPatch: { done: true },
    invalidPatch: { note: 'x'.repeat(4001) },
  },
  {
    pathPattern: 'attendance',
    createRecord: createAttendanceRecord,
    validPatch: { state: 'absent' },
    invalidPatch: { state: 'late' },
  },
  {
    pathPattern: 'users/{uid}/courses',
    createRecord: createCourseRecord,
    validPatch: { color: 'pink' },
    invalidPatch: { hidden: 1 },
  },
  {
    pathPattern: 'connections',
    createRecord: createConnection,
    validPatch: { 'portals.tiss.status': 'expired' },
    invalidPatch: { isListed: false },
  },
])('$pathPattern', async ({ pathPattern, createRecord, validPatch, invalidPatch }) => {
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

  it('denies an invalid value', () =>
    assertFails(sendUpdate(owner.firestore, path, record, invalidPatch)));

  it('denies an unknown field', () =>
    assertFails(sendUpdate(owner.firestore, path, record, { unknown: 1 })));

  it('denies a change of owner', () =>
    assertFails(sendUpdate(owner.firestore, path, record, { userId: otherUser.userId })));

  it("denies the client's clock as updatedAt", () =>
    assertFails(sendUpdate(owner.firestore, path, record, { updatedAt: new Date(0) })));

  it('denies a deletion without a tombstone', () =>
    assertFails(deleteDoc(doc(owner.firestore, path, record.id))));
});

describe.each([{ serverAuthorized: true }, { serverSession: { status: 'active' } }])(
  'the connection field %j',
  (serverFields) => {
    it('is denied on create', () =>
      assertFails(
        sendCreate(owner.firestore, 'connections', createConnection(owner.userId, serverFields)),
      ));

    it('is denied on update', async () => {
      const record = createConnection(owner.userId);
      await sendCreate(owner.firestore, 'connections', record);

      await assertFails(sendUpdate(owner.firestore, 'connections', record, serverFields));
    });
  },
);
