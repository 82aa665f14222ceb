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
import { describe, expect, it } from 'vitest';

import { createAttachmentRecord, createPostRecord } from '../support/discussionsRecords';
import {
  actors,
  addMembership,
  COMMUNITY_ID,
  listAllowedActors,
  MEMBERS,
  seedConnection,
  seedPost,
  SIGNED_IN,
} from '../support/discussionsRules';
import { createDeletedUser, createUser } from '../support/rules';

const { owner, otherMember } = actors;
const EDIT = { body: 'Corrected', edited: true };
const DELETION = { deleted: true, body: '', attachments: [] };

const thread = await seedPost();
const hiddenThread = await seedPost({ hidden: true });

function createPost({ userId, firestore }, { documentId, ...properties } = {}) {
  const post = createPostRecord(COMMUNITY_ID, {
    authorId: userId,
    authorName: 'Student',
    createdAt: serverTimestamp(),
    ...properties,
  });
  return setDoc(doc(firestore, 'posts', documentId ?? post.id), post);
}

function readPost({ firestore }, post) {
  return getDoc(doc(firestore, 'posts', post.id));
}

function listPosts({ firestore }, ...constraints) {
  return getDocs(
    query(collection(firestore, 'posts'), where('communityId', '==', COMMUNITY_ID), ...constraints),
  );
}

function updatePost({ firestore }, post, patch) {
  return updateDoc(doc(firestore, 'posts', post.id), patch);
}

describe('reading', () => {
  it('lets members read a post', async () => {
    expect(await listAllowedActors((actor) => readPost(actor, thread))).toEqual(MEMBERS);
  });

  it('lets signed-in users see that a post does not exist', async () => {
    expect(await listAllowedActors((actor) => readPost(actor, { id: 'removed' }))).toEqual(
      SIGNED_IN,
    );
  });

  it('lets only the author and moderators read a hidden post', async () => {
    expect(await listAllowedActors((actor) => readPost(actor, hiddenThread))).toEqual([
      'owner',
      'moderator',
    ]);
  });

  it.each([
    ['visible posts', where('hidden', '==', false), MEMBERS],
    ['visible and hidden posts', where('hidden', 'in', [false, true]), ['moderator']],
    ['all posts of one author', where('authorId', '==', owner.userId), ['owner', 'moderator']],
  ])('restricts who lists %s', async (_name, constraint, expectedActors) => {
    expect(await listAllowedActors((actor) => listPosts(actor, constraint))).toEqual(
      expectedActors,
    );
  });

  it('denies a member who has removed the connection', async () => {
    const member = await addMembership(await createUser());
    await seedConnection(member, { deleted: true });

    await assertFails(readPost(member, thread));
  });
});

describe('creating', () => {
  it('lets members start a thread', async () => {
    expect(await listAllowedActors((actor) => createPost(actor))).toEqual(MEMBERS);
  });

  it('lets members reply', async () => {
    expect(await listAllowedActors((actor) => createPost(actor, { threadId: thread.id }))).toEqual(
      MEMBERS,
    );
  });

  it('accepts a reply at every limit', () => {
    const voice = createAttachmentRecord({ kind: 'voice', durationSec: 300, bytes: 20_971_520 });
    return assertSucceeds(
      createPost(owner, {
        threadId: thread.id,
        body: 'ü'.repeat(4000),
        attachments: Array(4).fill(voice),
      }),
    );
  });

  it('accepts a file without text', () =>
    assertSucceeds(createPost(owner, { body: '', attachments: [createAttachmentRecord()] })));

  it.each([
    ['a forged author', { authorId: otherMember.userId }],
    ['a forged name', { authorName: 'Professor' }],
    ['a vote count', { votes: 5 }],
    ['a reply count', { replyCount: 5 }],
    ['the hidden flag', { hidden: true }],
    ['the edited flag', { edited: true }],
    ['the deleted flag', { deleted: true }],
    ["an id other than its document's", { documentId: 'other' }],
    ['a dot in its id', { id: 'post.1' }],
    ['a map of attachments', { attachments: {} }],
    ['a chosen time', { createdAt: new Date('2099-01-01') }],
    ['an unknown field', { role: 'moderator' }],
    ['no content', { body: ' ' }],
    ['4,001 characters', { body: 'a'.repeat(4001) }],
    ['2,001 emoji, which are 4,002 UTF-16 code units', { body: '😀'.repeat(2001) }],
    ['five attachments', { attachments: Array(5).fill(createAttachmentRecord()) }],
  ])('denies a post with %s', (_name, properties) => assertFails(createPost(owner, properties)));

  it.each([
    { bytes: 20_971_521 },
    { bytes: -1 },
    { bytes: 0.5 },
    { kind: 'voice', durationSec: 301 },
    { kind: 'voice', durationSec: 0 },
    { kind: 'voice', durationSec: 0.5 },
    { kind: 'file', durationSec: 1 },
    { kind: 'video' },
    { name: 1 },
    { mime: 1 },
    { unknown: 1 },
    { url: 'file:///notes.pdf' },
    { id: '../notes' },
  ])('denies an attachment with %j', (properties) =>
    assertFails(createPost(owner, { attachments: [createAttachmentRecord(properties)] })),
  );

  it.each([0, 1, 2, 3])('denies a URL of 2,001 characters at attachment index %i', (index) => {
    const invalidAttachment = createAttachmentRecord({ url: 'https://'.padEnd(2001, 'a') });
    const attachments = Array(4).fill(createAttachmentRecord()).with(index, invalidAttachment);

    return assertFails(createPost(owner, { attachments }));
  });

  it.each([
    ['a thread of another community', { communityId: 'other' }],
    ['a hidden thread', { hidden: true }],
    ['a deleted thread', DELETION],
    ['a reply', { threadId: thread.id }],
  ])('denies a reply to %s', async (_name, properties) => {
    const parent = await seedPost(properties);

    await assertFails(createPost(owner, { threadId: parent.id }));
  });

  it('denies a reply across communities to a member of both', async () => {
    const member = await addMembership(await createUser());
    await addMembership(member, { communityId: 'other' });

    await assertFails(createPost(member, { communityId: 'other', threadId: thread.id }));
  });

  it('denies a deleted account', async () =>
    assertFails(createPost(await addMembership(createDeletedUser()))));
});

describe('changing', () => {
  it.each([
    ['edit', EDIT],
    ['delete', DELETION],
  ])('lets only the author %s a post', async (_name, patch) => {
    const allowedActors = await listAllowedActors(async (actor) =>
      updatePost(actor, await seedPost(), patch),
    );

    expect(allowedActors).toEqual(['owner']);
  });

  it.each([{ votes: 1 }, { replyCount: 1 }, { hidden: true }, { authorName: 'Professor' }])(
    'lets nobody write %j',
    async (patch) => {
      expect(
        await listAllowedActors((actor) => updatePost(actor, thread, { ...EDIT, ...patch })),
      ).toEqual([]);
    },
  );

  it('lets nobody restore a hidden post directly', async () => {
    expect(
      await listAllowedActors((actor) => updatePost(actor, hiddenThread, { hidden: false })),
    ).toEqual([]);
  });

  it('lets nobody remove the document', async () => {
    expect(
      await listAllowedActors(({ firestore }) => deleteDoc(doc(firestore, 'posts', thread.id))),
    ).toEqual([]);
  });

  it('denies an edit that is not marked as one', () =>
    assertFails(updatePost(owner, thread, { body: 'Changed' })));

  it('denies an edit that leaves no content', () =>
    assertFails(updatePost(owner, thread, { ...EDIT, body: '' })));

  it.each([
    ['keeps text', { body: 'Text' }],
    ['has an attachment', { attachments: [createAttachmentRecord()] }],
    ['is not marked as one', { deleted: false }],
    ['changes another field', { votes: 1 }],
  ])('denies a deletion that %s', (_name, patch) =>
    assertFails(updatePost(owner, thread, { ...DELETION, ...patch })),
  );

  it('denies editing a hidden post', () => assertFails(updatePost(owner, hiddenThread, EDIT)));
});
