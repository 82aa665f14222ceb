import type { Post } from '@belfry/core/model/post';
import { useMemo, useState } from 'react';

import { useAccount } from '../../services/scopes';
import { useLiveDocuments, type LiveStatus } from '../../sync/useLiveDocuments';
import { useNowMs } from '../../ui/useNowMs';
import { useOpenCommunity } from '../communities/openCommunity';
import { useQueuedPosts } from '../queue/postQueue';
import { createOwnPostsSource, createPageSource, FIRST_PAGE_SIZE } from '../sources';
import { mergePosts } from './mergePosts';
import { getSortFields, type PostOrder } from './postOrder';

export interface PostList {
  posts: Post[];
  isLoaded: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  status: LiveStatus;
  order: PostOrder;
  setOrder: (order: PostOrder) => void;
  loadNextPage: () => void;
}

/**
 * One listener covers every loaded page, so a post whose votes change is never lost between two
 * pages. A new limit reads all posts again, so the limit doubles, which keeps the total linear.
 */
export function usePostList(threadId: string | null, initialOrder: PostOrder): PostList {
  const account = useAccount();
  const nowMs = useNowMs();
  const { community, isModerator: includesHidden } = useOpenCommunity();
  const [{ order, postLimit }, setPaging] = useState({
    order: initialOrder,
    postLimit: FIRST_PAGE_SIZE,
  });
  const list = useMemo(() => ({ communityId: community.id, threadId }), [community.id, threadId]);
  const {
    values: page,
    isCurrent,
    ...status
  } = useLiveDocuments(
    useMemo(
      () => createPageSource(account, list, { order, postLimit, includesHidden }),
      [account, list, order, postLimit, includesHidden],
    ),
  );
  const { values: sentPosts = [] } = useLiveDocuments(
    useMemo(() => createOwnPostsSource(account, list), [account, list]),
  );
  const ownPosts = [...useQueuedPosts(list), ...sentPosts];
  const isPageFull = page !== undefined && page.length >= postLimit;
  const isNextPageRequested = postLimit > FIRST_PAGE_SIZE && !isCurrent;
  const hasNextPage = isPageFull || isNextPageRequested;

  return {
    posts: mergePosts(
      { page: page ?? [], hasNextPage, ownPosts },
      getSortFields(list, order),
      nowMs,
    ),
    isLoaded: page !== undefined,
    hasNextPage,
    isLoadingNextPage: isNextPageRequested && status.error === null,
    status,
    order,
    setOrder: (newOrder) => setPaging({ order: newOrder, postLimit: FIRST_PAGE_SIZE }),
    loadNextPage: () => {
      if (isPageFull) setPaging({ order, postLimit: page.length * 2 });
    },
  };
}
