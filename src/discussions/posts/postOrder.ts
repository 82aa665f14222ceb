import type { Post } from '@belfry/core/model/post';

/** A thread's replies, or with a null `threadId` a community's threads. */
export type PostListKey = Pick<Post, 'communityId' | 'threadId'>;

export const POST_ORDERS = ['top', 'newest'] as const;
export type PostOrder = (typeof POST_ORDERS)[number];

export interface SortField {
  field: 'votes' | 'createdAt';
  direction: 'asc' | 'desc';
}

export function getListId({ communityId, threadId }: PostListKey): string {
  return threadId === null ? communityId : `${communityId}/${threadId}`;
}

/** Replies with equal votes keep the order of the conversation. */
export function getSortFields({ threadId }: PostListKey, order: PostOrder): SortField[] {
  if (order === 'newest') return [{ field: 'createdAt', direction: 'desc' }];
  return [
    { field: 'votes', direction: 'desc' },
    { field: 'createdAt', direction: threadId === null ? 'desc' : 'asc' },
  ];
}

export function comparePosts(first: Post, second: Post, sortFields: SortField[]): number {
  for (const { field, direction } of sortFields) {
    const difference = first[field] - second[field];
    if (difference !== 0) return direction === 'asc' ? difference : -difference;
  }
  return 0;
}
