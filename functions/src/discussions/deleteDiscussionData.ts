import { membershipSchema } from '@belfry/core/model/community';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { recountVotes } from './counters';
import type { PostData } from './handlePostWrite';
import { leaveCommunity, type MembershipServices } from './memberships';
import { removePost } from './removePost';

/** By collection group, the field that holds a user's id. */
const USER_ID_FIELDS = { follows: 'userId', reports: 'reporterId', blockedUsers: 'blockedUserId' };

/** Removes the user's id and name from every discussion document outside `users/{userId}`. Idempotent. */
export async function deleteDiscussionData(
  services: MembershipServices,
  userId: string,
): Promise<void> {
  const { firestore } = services;
  const listDocuments = async (query: Query, field: string): Promise<QueryDocumentSnapshot[]> =>
    (await query.where(field, '==', userId).get()).docs;

  // Without its memberships, the account can add no post, vote, follow or report meanwhile.
  for (const membership of await listDocuments(firestore.collection('memberships'), 'userId')) {
    await leaveCommunity(services, membershipSchema.parse(membership.data()));
  }
  for (const post of await listDocuments(firestore.collection('posts'), 'authorId')) {
    await removePost(firestore, post.data() as PostData);
  }
  for (const vote of await listDocuments(firestore.collectionGroup('votes'), 'userId')) {
    await vote.ref.delete();
    await recountVotes(firestore, vote.get('postId') as string);
  }
  for (const [groupName, field] of Object.entries(USER_ID_FIELDS)) {
    const documents = await listDocuments(firestore.collectionGroup(groupName), field);
    await Promise.all(documents.map((document) => document.ref.delete()));
  }
}
