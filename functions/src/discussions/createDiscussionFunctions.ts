import { joinCommunityContract, leaveCommunityContract } from '@belfry/core/model/community';
import { moderatePostContract } from '@belfry/core/model/post';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { recountVotes } from './counters';
import { handlePostWrite, type PostData } from './handlePostWrite';
import { joinCommunity } from './joinCommunity';
import { leaveCommunity } from './memberships';
import { hideReportedPost, moderatePost } from './moderation';

export function createDiscussionFunctions(services: ServerServices): FunctionGroup {
  const { firestore } = services;
  return {
    joinCommunity: createCallable(joinCommunityContract, (userId, { communityId }) =>
      joinCommunity(services, { userId, communityId }),
    ),
    leaveCommunity: createCallable(leaveCommunityContract, (userId, { communityId }) =>
      leaveCommunity(services, { userId, communityId }),
    ),
    moderatePost: createCallable(moderatePostContract, (userId, request) =>
      moderatePost(firestore, userId, request),
    ),
    handlePostWrite: onDocumentWritten({ document: 'posts/{postId}', retry: true }, ({ data }) =>
      handlePostWrite(
        services,
        data?.before.data() as PostData | undefined,
        data?.after.data() as PostData | undefined,
      ),
    ),
    handleVoteOrReport: onDocumentWritten(
      { document: 'posts/{postId}/{collectionId}/{userId}', retry: true },
      async ({ params: { postId, collectionId } }) => {
        if (collectionId === 'votes') await recountVotes(firestore, postId);
        if (collectionId === 'reports') await hideReportedPost(firestore, postId);
      },
    ),
  };
}
