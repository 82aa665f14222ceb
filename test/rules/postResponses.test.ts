import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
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
import { describe, expect, it } from 'vitest';

import { createReportRecord } from '../support/discussionsRecords';
import {
  actors,
  addMembership,
  COMMUNITY_ID,
  listAllowedActors,
  MEMBERS,
  seedPost,
} from '../support/discussionsRules';
import { createDeletedUser } from '../support/rules';

const { owner } = actors;

const DATA_FACTORIES = {
  votes: (post, userId) => ({ userId, postId: post.id, createdAt: serverTimestamp() }),
  follows: (_post, userId) => ({ userId }),
  reports: createReportRecord,
};

function seedClassmatePost(properties) {
  return seedPost({ authorId: 'classmate', ...properties });
}

/** Returns the document's path. */
async function writeResponse({ userId, firestore }, collectionId, post, properties = {}) {
  const path = `posts/${post.id}/${collectionId}/${userId}`;
  await setDoc(doc(firestore, path), {
    ...DATA_FACTORIES[collectionId](post, userId),
    ...properties,
  });
  return path;
}

describe.each([
  { collectionId: 'votes', readers: ['owner'], removers: [] },
  { collectionId: 'follows', readers: ['owner'], removers: ['owner'] },
  { collectionId: 'reports', readers: ['owner', 'moderator'], removers: [] },
])('$collectionId', ({ collectionId, readers, removers }) => {
  it('lets members create their own', async () => {
    const post = await seedClassmatePost();

    expect(await listAllowedActors((actor) => writeResponse(actor, collectionId, post))).toEqual(
      MEMBERS,
    );
  });

  it('lets nobody create one for another user', async () => {
    const allowedActors = await listAllowedActors(async ({ firestore }) =>
      writeResponse({ firestore, userId: owner.userId }, collectionId, await seedClassmatePost()),
    );

    expect(allowedActors).toEqual(['owner']);
  });

  it('restricts who reads one', async () => {
    const path = await writeResponse(owner, collectionId, await seedClassmatePost());

    expect(await listAllowedActors(({ firestore }) => getDoc(doc(firestore, path)))).toEqual(
      readers,
    );
  });

  it('restricts who removes one', async () => {
    const path = await writeResponse(owner, collectionId, await seedClassmatePost());

    expect(await listAllowedActors(({ firestore }) => deleteDoc(doc(firestore, path)))).toEqual(
      removers,
    );
  });

  it('denies the author of a post listing them', async () => {
    const post = await seedPost();

    await assertFails(getDocs(collection(owner.firestore, `posts/${post.id}/${collectionId}`)));
  });

  it('denies one for a hidden post', async () =>
    assertFails(writeResponse(owner, collectionId, await seedClassmatePost({ hidden: true }))));

  it('denies an unknown field', async () =>
    assertFails(writeResponse(owner, collectionId, await seedClassmatePost(), { weight: 2 })));

  it('denies a deleted account', async () =>
    assertFails(
      writeResponse(
        await addMembership(createDeletedUser()),
        collectionId,
        await seedClassmatePost(),
      ),
    ));
});

it.each(['votes', 'reports'])('denies a second document in %s', async (collectionId) => {
  const post = await seedClassmatePost();
  await writeResponse(owner, collectionId, post);

  await assertFails(writeResponse(owner, collectionId, post));
});

it.each([
  ['votes', where('userId', '==', owner.userId), ['owner']],
  ['reports', where('communityId', '==', COMMUNITY_ID), ['moderator']],
])('restricts who queries %s across posts', async (collectionId, constraint, expectedActors) => {
  const allowedActors = await listAllowedActors(({ firestore }) =>
    getDocs(query(collectionGroup(firestore, collectionId), constraint)),
  );

  expect(allowedActors).toEqual(expectedActors);
});

it.each([
  { state: 'resolved' },
  { reason: 'boring' },
  { communityId: 'other' },
  { postId: 'other' },
  { reporterId: 'other' },
])('denies a report with %j', async (properties) =>
  assertFails(writeResponse(owner, 'reports', await seedClassmatePost(), properties)),
);

it('lets only its owner write a follow again', async () => {
  const thread = await seedClassmatePost();
  await writeResponse(owner, 'follows', thread);

  const allowedActors = await listAllowedActors(({ firestore }) =>
    writeResponse({ firestore, userId: owner.userId }, 'follows', thread),
  );

  expect(allowedActors).toEqual(['owner']);
});

it('denies following a reply', async () =>
  assertFails(writeResponse(owner, 'follows', await seedClassmatePost({ threadId: 'thread' }))));

it('denies a report by the author', async () =>
  assertFails(writeResponse(owner, 'reports', await seedPost())));

it('lets nobody resolve a report directly', async () => {
  const path = await writeResponse(owner, 'reports', await seedClassmatePost());

  expect(
    await listAllowedActors(({ firestore }) =>
      updateDoc(doc(firestore, path), { state: 'resolved' }),
    ),
  ).toEqual([]);
});
