import { getDocs } from 'firebase/firestore';
import { expect, it } from 'vitest';

import {
  createListedInstitution,
  createMember,
  writePost,
} from '../../test/support/discussionsServer';
import { createHeadlessPhone } from '../../test/support/headlessPhone';
import { createPageSource } from './sources';

const institution = await createListedInstitution();
const communityId = institution.id;
const member = await createMember(institution);
const THREAD_ID = `thread-${communityId}`;

for (const threadId of [null, THREAD_ID]) {
  await writePost(communityId, { threadId, body: 'oldest', createdAt: new Date(1) });
  await writePost(communityId, { threadId, body: 'voted', createdAt: new Date(2), votes: 1 });
  await writePost(communityId, { threadId, body: 'newest', createdAt: new Date(3) });
}

it.each([
  ['threads', 'top', null, ['voted', 'newest', 'oldest']],
  ['threads', 'newest', null, ['newest', 'voted', 'oldest']],
  ['replies', 'top', THREAD_ID, ['voted', 'oldest', 'newest']],
  ['replies', 'newest', THREAD_ID, ['newest', 'voted', 'oldest']],
])('queries %s in the order %s', async (_name, order, threadId, expectedBodies) => {
  const reader = { userId: member.userId, services: await createHeadlessPhone(member) };
  const page = { order, postLimit: 25, includesHidden: false };

  const { docs } = await getDocs(createPageSource(reader, { communityId, threadId }, page).target);

  expect(docs.map((document) => document.get('body'))).toEqual(expectedBodies);
});
