import type { Post } from '@belfry/core/model/post';
import { HOUR_MS } from '@belfry/core/time/durations';

import { comparePosts, type SortField } from './postOrder';

const RECENT_POST_AGE_MS = HOUR_MS;

interface PostSets {
  page: Post[];
  hasNextPage: boolean;
  /** The student's sent and queued posts. They can also be in `page`. */
  ownPosts: Post[];
}

/**
 * Sorts the student's own posts into the page. One that ranks below the loaded page is shown first
 * while it is recent, so that a new reply does not disappear in a long thread.
 */
export function mergePosts(
  { page, hasNextPage, ownPosts }: PostSets,
  sortFields: SortField[],
  nowMs: number,
): Post[] {
  const postsById = new Map([...ownPosts, ...page].map((post) => [post.id, post]));
  const posts = [...postsById.values()].sort((first, second) =>
    comparePosts(first, second, sortFields),
  );
  const lastLoadedPost = page.at(-1);
  if (!hasNextPage || lastLoadedPost === undefined) return posts;

  const isBelowPage = (post: Post): boolean => comparePosts(post, lastLoadedPost, sortFields) > 0;
  return [
    ...posts.filter((post) => isBelowPage(post) && nowMs - post.createdAt < RECENT_POST_AGE_MS),
    ...posts.filter((post) => !isBelowPage(post)),
  ];
}
