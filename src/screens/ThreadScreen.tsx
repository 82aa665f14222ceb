import type { ReactNode } from 'react';

import { CommunityProvider } from '../discussions/communities/CommunityProvider';
import { useOpenCommunity } from '../discussions/communities/openCommunity';
import { ClosedThreadDraft } from '../discussions/composer/ClosedThreadDraft';
import { PostUnavailableState } from '../discussions/posts/PostUnavailableState';
import { SkeletonPosts } from '../discussions/posts/SkeletonPosts';
import { ThreadView } from '../discussions/posts/ThreadView';
import { usePost } from '../discussions/posts/usePost';
import { useQueuedPosts } from '../discussions/queue/postQueue';
import type { ScreenProps } from '../navigation/types';
import { LiveState } from '../ui/LiveState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

function ThreadLoader({ threadId }: { threadId: string }): ReactNode {
  const { community } = useOpenCommunity();
  const { post, status } = usePost(threadId);
  const queuedThreads = useQueuedPosts({ communityId: community.id, threadId: null });
  const thread = post ?? queuedThreads.find(({ id }) => id === threadId);
  if (thread !== undefined) return <ThreadView thread={thread} />;
  return (
    <ScrollScreen header={<StackHeader title={community.title} />}>
      {post === null ? (
        <PostUnavailableState />
      ) : (
        <LiveState status={status} skeleton={<SkeletonPosts />} />
      )}
      {post === null && <ClosedThreadDraft list={{ communityId: community.id, threadId }} />}
    </ScrollScreen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { communityId, threadId } = route.params;
  return (
    <CommunityProvider key={threadId} communityId={communityId}>
      <ThreadLoader threadId={threadId} />
    </CommunityProvider>
  );
}
