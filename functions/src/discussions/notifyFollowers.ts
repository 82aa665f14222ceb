import type { Post } from '@belfry/core/model/post';

import type { ServerServices } from '../ServerServices';
import { readActiveMembership } from './memberships';

/** Skips the author, followers who blocked the author, and those who can no longer read the thread. */
export async function notifyFollowers(
  { firestore, push }: Pick<ServerServices, 'firestore' | 'push'>,
  threadId: string,
  { id, authorId, communityId }: Pick<Post, 'id' | 'authorId' | 'communityId'>,
): Promise<void> {
  async function notifyFollower(userId: string): Promise<void> {
    const [membership, block] = await Promise.all([
      readActiveMembership(firestore, { userId, communityId }),
      firestore.doc(`users/${userId}/blockedUsers/${authorId}`).get(),
    ]);
    if (membership === null || block.exists) return;
    await push.send(userId, {
      id: `reply_${id}`,
      type: 'reply',
      communityId,
      communityTitle: membership.community.title,
      threadId,
    });
  }

  const follows = await firestore.collection(`posts/${threadId}/follows`).get();
  const followerIds = follows.docs.map((follow) => follow.id);
  await Promise.all(followerIds.filter((userId) => userId !== authorId).map(notifyFollower));
}
