import { randomUUID } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import {
  createListedInstitution,
  createMember,
  readPost,
  writeBlock,
  writeFollow,
  writePost,
  writeReport,
  writeVote,
} from '../../../test/support/discussionsServer';
import { readDocument, serverServices } from '../../../test/support/server';
import { deleteDiscussionData } from './deleteDiscussionData';
import { appointModerator } from './memberships';

const COLLECTION_IDS = [
  'communities',
  'memberships',
  'posts',
  'votes',
  'follows',
  'reports',
  'blockedUsers',
];

const institution = await createListedInstitution();
const communityId = institution.id;
const displayName = `Name ${randomUUID()}`;
const { userId } = await createMember(institution, { displayName });
const classmate = await createMember(institution);
const author = { authorId: userId, authorName: displayName };

const ownThread = await writePost(communityId, author);
const classmateReply = await writePost(communityId, { threadId: ownThread.id, body: 'An answer' });
const classmateThread = await writePost(communityId, { votes: 2, replyCount: 1 });

beforeAll(async () => {
  await Promise.all([
    appointModerator(serverServices, { userId, communityId }),
    writePost(communityId, author),
    writePost(communityId, { ...author, threadId: classmateThread.id }),
    writeVote(classmateThread, userId),
    writeVote(classmateThread, classmate.userId),
    writeFollow(ownThread, userId),
    writeReport(classmateThread, userId),
    writeBlock(classmate.userId, userId, displayName),
  ]);
  await deleteDiscussionData(serverServices, userId);
});

it.each(COLLECTION_IDS)('leaves neither the id nor the name in %s', async (collectionId) => {
  const { docs } = await serverServices.firestore.collectionGroup(collectionId).get();
  const texts = docs.map((document) => JSON.stringify([document.ref.path, document.data()]));

  expect(texts.filter((text) => text.includes(userId) || text.includes(displayName))).toEqual([]);
});

it('keeps the replies of other students under an emptied first post', async () => {
  expect(await readPost(ownThread)).toMatchObject({ deleted: true, hidden: false, body: '' });
  expect(await readPost(classmateReply)).toMatchObject({ body: 'An answer' });
});

it('corrects the counts of votes and replies', async () => {
  expect(await readPost(classmateThread)).toMatchObject({ votes: 1, replyCount: 0 });
});

it('removes one member, also when it runs again', async () => {
  await deleteDiscussionData(serverServices, userId);

  expect(await readDocument(`communities/${communityId}`)).toMatchObject({ memberCount: 1 });
});
