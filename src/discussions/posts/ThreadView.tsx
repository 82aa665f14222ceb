import type { Post } from '@belfry/core/model/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runInBackground } from '../../services/runInBackground';
import { useServices } from '../../services/scopes';
import { useIsOnline } from '../../sync/useIsOnline';
import { RowGroup, RowGroupItem } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { StackHeader } from '../../ui/StackHeader';
import { StaleDataBanner } from '../../ui/StaleDataBanner';
import { Text } from '../../ui/Text';
import { useOpenCommunity } from '../communities/openCommunity';
import { ClosedThreadDraft } from '../composer/ClosedThreadDraft';
import { ReplyComposer } from '../composer/ReplyComposer';
import { useOutboxEntry } from '../queue/outboxEntries';
import { FollowButton } from './FollowButton';
import { PostListFooter, PostListHeader } from './PostListParts';
import { PostView } from './PostView';
import { SkeletonPosts } from './SkeletonPosts';
import { usePostList } from './usePostList';

export function ThreadView({ thread }: { thread: Post }): ReactNode {
  const { t } = useTranslation();
  const { logger } = useServices();
  const isOnline = useIsOnline();
  const { community } = useOpenCommunity();
  const listKey = { communityId: community.id, threadId: thread.id };
  const list = usePostList(thread.id, 'top');
  const { posts: replies } = list;
  const isOpen =
    useOutboxEntry('post', thread.id) === undefined && !thread.hidden && !thread.deleted;
  const listRef = useRef<FlashListRef<Post>>(null);
  const sentReplyId = useRef<string | null>(null);

  useEffect(() => {
    const index = replies.findIndex((reply) => reply.id === sentReplyId.current);
    if (index === -1 || listRef.current === null) return;
    sentReplyId.current = null;
    const scrolling = listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    runInBackground(logger, 'Scrolling to the sent reply', scrolling);
  }, [logger, replies]);

  const title = (
    <Text role="heading" variant="section">
      {t('discussions.replies.count', { count: Math.max(thread.replyCount, replies.length) })}
    </Text>
  );
  const skeleton = isOnline && list.status.error === null ? <SkeletonPosts postCount={2} /> : null;
  const emptyState = isOpen ? (
    <Text variant="rowRegular" color="textSecondary" align="center">
      {t('discussions.replies.empty')}
    </Text>
  ) : null;
  return (
    <Screen
      header={
        <StackHeader title={community.title}>
          {isOpen && <FollowButton threadId={thread.id} />}
        </StackHeader>
      }
    >
      <ScreenList
        ref={listRef}
        data={replies}
        keyExtractor={(reply) => reply.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === replies.length - 1}>
            <PostView key={item.id} post={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <PostListHeader list={list} title={title}>
            <StaleDataBanner status={list.status} />
            <RowGroup>
              <PostView post={thread} />
            </RowGroup>
            {!isOpen && <ClosedThreadDraft list={listKey} />}
          </PostListHeader>
        }
        ListEmptyComponent={list.isLoaded ? emptyState : skeleton}
        ListFooterComponent={<PostListFooter list={list} />}
        onEndReached={list.loadNextPage}
      />
      {isOpen && (
        <ReplyComposer list={listKey} onSent={(postId) => (sentReplyId.current = postId)} />
      )}
    </Screen>
  );
}
