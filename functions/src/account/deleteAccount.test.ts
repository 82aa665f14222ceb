import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { NEW_POST_FIELDS } from '@belfry/core/model/post';
import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { describe, expect, it, vi } from 'vitest';

import { createJobRecord } from '../../../test/support/jobRecords';
import { createStudent, readDocument, serverServices } from '../../../test/support/server';
import { redeemGrant } from '../billing/redeemGrant';
import { updateMembership } from '../discussions/memberships';
import { createProfile } from './createProfile';
import { deleteAccount, requestAccountDeletion, resumeAccountDeletions } from './deleteAccount';

const { auth, firestore } = serverServices;
const TRIGGER_POLLING = { timeout: 50_000, interval: 500 };
const FAR_FUTURE = Date.parse('2100-01-01');

/** A query without a collection id returns every document of the database, at any depth. */
async function listPathsMentioning(...texts) {
  const database = `projects/${firestore.projectId}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${database}/documents:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter((result) => texts.some((text) => JSON.stringify(result).includes(text)))
    .map(({ document }) => document.name.replace(`${database}/documents/`, ''));
}

/** A moderator with a document in every collection, and a classmate who replied and blocked them. */
async function seedActiveStudent() {
  const displayName = randomUUID();
  const [{ userId, email }, classmate] = [
    await createStudent({ displayName }),
    await createStudent(),
  ];
  const [id, replyId, otherThreadId] = [randomUUID(), randomUUID(), randomUUID()];
  const community = {
    id,
    kind: 'university',
    institutionId: id,
    courseId: null,
    code: null,
    title: 'University',
  };
  const createPost = (postId, authorId, authorName, threadId = null) => ({
    ...NEW_POST_FIELDS,
    ...{ id: postId, communityId: id, threadId, authorId, authorName },
    ...{ body: 'Text', attachments: [], createdAt: new Date() },
  });
  const owned = { userId };
  const documents = {
    [`users/${userId}/courses/${id}`]: owned,
    [`users/${userId}/notifications/${id}`]: { read: false },
    [`users/${classmate.userId}/blockedUsers/${userId}`]: { blockedUserId: userId, displayName },
    [`connections/${userId}_${id}`]: owned,
    [`connectionSecrets/${id}`]: owned,
    [`events/${userId}_${id}`]: owned,
    [`coursework/${userId}_${id}`]: owned,
    [`attendance/${userId}_${id}`]: owned,
    [`pairedBrowsers/${id}`]: owned,
    [`relayMessages/${id}`]: owned,
    [`jobs/${id}`]: createJobRecord({ id, userId, runAt: FAR_FUTURE }),
    [`jobs/${id}/logs/${id}`]: owned,
    [`posts/${id}`]: createPost(id, userId, displayName),
    [`posts/${replyId}`]: createPost(replyId, classmate.userId, 'Classmate', id),
    [`posts/${otherThreadId}`]: createPost(otherThreadId, classmate.userId, 'Classmate'),
    [`posts/${otherThreadId}/votes/${userId}`]: { userId, postId: otherThreadId },
    [`posts/${otherThreadId}/follows/${userId}`]: owned,
    [`posts/${otherThreadId}/reports/${userId}`]: { reporterId: userId, state: 'open' },
  };
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();
  await updateMembership(serverServices, { userId, communityId: id }, () => 'moderator', community);
  const grant = { transactionId: id, originalTransactionId: id, credits: 3, period: null };
  await redeemGrant(serverServices, userId, grant);
  return { userId, id, replyId, listPaths: () => listPathsMentioning(userId, email, displayName) };
}

/** A request made an hour ago, whose function stopped at the Auth method `failingMethod`. */
async function interruptDeletion(userId, failingMethod) {
  const startedAt = Date.now() - HOUR_MS;
  const services = {
    firestore,
    clock: { getNowMs: () => startedAt },
    auth: {
      updateUser: (...args) => auth.updateUser(...args),
      [failingMethod]: () => Promise.reject(new Error('Interrupted')),
    },
  };
  await expect(requestAccountDeletion(services, userId, startedAt)).rejects.toThrow('Interrupted');
}

it('is tested with every personal collection that firestore.rules names', async () => {
  const student = await seedActiveStudent();
  const seededIds = (await student.listPaths()).map((path) => path.split('/').at(-2));

  const collectionIds = readFileSync('firestore.rules', 'utf8').match(/\w+(?=\/\{\w+\} \{)/g);

  expect(collectionIds.filter((id) => !seededIds.includes(id))).toEqual(['institutions']);
});

describe('a deletion request', () => {
  it('leaves the id, e-mail address and name in no document or path', async () => {
    const student = await seedActiveStudent();

    await requestAccountDeletion(serverServices, student.userId, Date.now());

    await expect.poll(student.listPaths, TRIGGER_POLLING).toEqual([]);
  });

  it('is refused 6 minutes after the sign-in', async () => {
    const { userId } = await createStudent();
    const signedInAt = Date.now() - 6 * MINUTE_MS;

    const response = await requestAccountDeletion(serverServices, userId, signedInAt);

    expect(response).toEqual({ ok: false, refusal: 'recent_sign_in_required' });
    expect(await readDocument(`users/${userId}`)).toBeDefined();
  });
});

it('removes the data of a user who is deleted in the Firebase console', async () => {
  const student = await seedActiveStudent();

  await auth.deleteUser(student.userId);

  await expect.poll(student.listPaths, TRIGGER_POLLING).toEqual([]);
});

it('keeps a classmate’s reply in its thread', async () => {
  const { userId, id, replyId } = await seedActiveStudent();

  await deleteAccount(serverServices, userId);

  expect(await readDocument(`posts/${id}`)).toMatchObject({ deleted: true, hidden: false });
  expect(await readDocument(`posts/${replyId}`)).toMatchObject({ body: 'Text', hidden: false });
});

it('removes the uploaded files', async () => {
  const { userId } = await createStudent();
  const mediaStore = { removeAllFiles: vi.fn() };

  await deleteAccount({ ...serverServices, mediaStore }, userId);

  expect(mediaStore.removeAllFiles).toHaveBeenCalledWith(userId);
});

it('removes more documents than one batch holds', async () => {
  const { userId } = await createStudent();
  const events = firestore.collection('events');
  const batch = firestore.batch();
  for (let index = 0; index < 401; index++) batch.create(events.doc(), { userId });
  await batch.commit();

  await deleteAccount(serverServices, userId);

  expect((await events.where('userId', '==', userId).get()).size).toBe(0);
});

describe('an interrupted deletion', () => {
  it('has removed the stored sessions first', async () => {
    const { userId, id } = await seedActiveStudent();

    await interruptDeletion(userId, 'updateUser');

    expect(await readDocument(`connectionSecrets/${id}`)).toBeUndefined();
  });

  it('has cancelled the open jobs before the background work starts', async () => {
    const { userId, id } = await seedActiveStudent();

    await interruptDeletion(userId, 'deleteUser');

    expect(await readDocument(`jobs/${id}`)).toBeUndefined();
  });

  it('does not let the user create the profile again', async () => {
    const { userId } = await createStudent();
    await interruptDeletion(userId, 'deleteUser');

    const creation = createProfile(serverServices, userId, { displayName: 'Again', locale: 'en' });

    await expect(creation).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('is completed by the scheduled function', async () => {
    const student = await seedActiveStudent();
    await interruptDeletion(student.userId, 'updateUser');

    await resumeAccountDeletions(serverServices);

    await expect(auth.getUser(student.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    await expect.poll(student.listPaths, TRIGGER_POLLING).toEqual([]);
  });
});
