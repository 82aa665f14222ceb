import { randomUUID } from 'node:crypto';

import { createMembershipRecord, createPostRecord } from './discussionsRecords';
import { createUser, seedDocument, signedOutFirestore } from './rules';

export const COMMUNITY_ID = 'algebra';
const INSTITUTION_ID = 'university';

export function seedConnection({ userId }, { deleted }) {
  return seedDocument(`connections/${userId}_${INSTITUTION_ID}`, { userId, deleted });
}

export async function addMembership(user, { role = 'member', communityId = COMMUNITY_ID } = {}) {
  const community = { id: communityId, institutionId: INSTITUTION_ID };
  await seedConnection(user, { deleted: false });
  await seedDocument(
    `memberships/${user.userId}_${communityId}`,
    createMembershipRecord(user.userId, community, role),
  );
  return user;
}

/** `nonMember` moderates another community, which gives no right in this one. */
export const actors = {
  owner: await addMembership(await createUser()),
  otherMember: await addMembership(await createUser()),
  nonMember: await addMembership(await createUser(), { communityId: 'other', role: 'moderator' }),
  moderator: await addMembership(await createUser(), { role: 'moderator' }),
  signedOut: { userId: randomUUID(), firestore: signedOutFirestore },
};

export const MEMBERS = ['owner', 'otherMember', 'moderator'];
export const SIGNED_IN = ['owner', 'otherMember', 'nonMember', 'moderator'];

/** The names of the actors for whom the rules allow `operation`. */
export async function listAllowedActors(operation) {
  const allowedNames = [];
  for (const [name, actor] of Object.entries(actors)) {
    try {
      await operation(actor);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}

/** By default a visible thread by `actors.owner`. */
export async function seedPost(properties = {}) {
  const post = createPostRecord(COMMUNITY_ID, { authorId: actors.owner.userId, ...properties });
  await seedDocument(`posts/${post.id}`, post);
  return post;
}
