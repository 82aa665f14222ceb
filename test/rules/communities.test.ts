import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, it } from 'vitest';

import { actors, COMMUNITY_ID, listAllowedActors, SIGNED_IN } from '../support/discussionsRules';
import { seedDocument } from '../support/rules';

const { owner, otherMember } = actors;
const COMMUNITY_PATH = `communities/${COMMUNITY_ID}`;
const COURSE_PATH = `courses/${COMMUNITY_ID}`;
const MEMBERSHIP_PATH = `memberships/${owner.userId}_${COMMUNITY_ID}`;
const BLOCK_PATH = `users/${owner.userId}/blockedUsers/${otherMember.userId}`;
const BLOCK = { blockedUserId: otherMember.userId, displayName: 'Student' };

await seedDocument(COMMUNITY_PATH, { title: 'Linear Algebra', memberCount: 3 });
await seedDocument(COURSE_PATH, { title: 'Linear Algebra' });

it.each([
  ['a community', COMMUNITY_PATH, SIGNED_IN],
  ['a shared course', COURSE_PATH, SIGNED_IN],
  ['a membership', MEMBERSHIP_PATH, ['owner']],
  ['a block', BLOCK_PATH, ['owner']],
  ['the profile with the e-mail address', `users/${owner.userId}`, ['owner']],
])('restricts who reads %s', async (_name, path, expectedActors) => {
  expect(await listAllowedActors(({ firestore }) => getDoc(doc(firestore, path)))).toEqual(
    expectedActors,
  );
});

it.each([
  ['the member count', COMMUNITY_PATH, { memberCount: 100 }, []],
  ['the moderator list', COMMUNITY_PATH, { moderatorIds: [owner.userId] }, []],
  ['a shared course', COURSE_PATH, { title: 'Renamed' }, []],
  ['a role', MEMBERSHIP_PATH, { role: 'moderator' }, []],
  ['a new membership', `memberships/${owner.userId}_other`, { userId: owner.userId }, []],
  ['a block', BLOCK_PATH, BLOCK, ['owner']],
])('restricts who writes %s', async (_name, path, data, expectedActors) => {
  const allowedActors = await listAllowedActors(({ firestore }) =>
    setDoc(doc(firestore, path), data, { merge: true }),
  );

  expect(allowedActors).toEqual(expectedActors);
});

it.each([
  ['a community', COMMUNITY_PATH, []],
  ['a membership', MEMBERSHIP_PATH, []],
  ['a block', BLOCK_PATH, ['owner']],
])('restricts who removes %s', async (_name, path, expectedActors) => {
  expect(await listAllowedActors(({ firestore }) => deleteDoc(doc(firestore, path)))).toEqual(
    expectedActors,
  );
});

it('denies a block whose field differs from its id, which account deletion would miss', () =>
  assertFails(setDoc(doc(owner.firestore, BLOCK_PATH), { ...BLOCK, blockedUserId: 'other' })));

it.each([{ displayName: 1 }, { unknown: 1 }])('denies a block with %j', (properties) =>
  assertFails(setDoc(doc(owner.firestore, BLOCK_PATH), { ...BLOCK, ...properties })),
);

it('lets only the owner update a block', async () => {
  await seedDocument(BLOCK_PATH, BLOCK);

  const allowedActors = await listAllowedActors(({ firestore }) =>
    setDoc(doc(firestore, BLOCK_PATH), { ...BLOCK, displayName: 'Renamed' }),
  );

  expect(allowedActors).toEqual(['owner']);
});

it.each([
  ['oneself', owner.userId],
  ['a deleted account', 'deletedUser'],
])('denies blocking %s', (_name, blockedUserId) =>
  assertFails(
    setDoc(doc(owner.firestore, `users/${owner.userId}/blockedUsers/${blockedUserId}`), {
      ...BLOCK,
      blockedUserId,
    }),
  ),
);
