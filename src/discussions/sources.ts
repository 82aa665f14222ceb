import {
  blockedUserSchema,
  communitySchema,
  membershipSchema,
  type Community,
} from '@belfry/core/model/community';
import { postSchema, reportSchema, type Post, type Report } from '@belfry/core/model/post';
import {
  collection,
  collectionGroup,
  doc,
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type QueryConstraint,
} from 'firebase/firestore';
import { z } from 'zod';

import { memoizeByScope } from '../services/scopes';
import type { FirebaseServices } from '../services/Services';
import type { LiveSource } from '../sync/liveSource';
import { getListId, getSortFields, type PostListKey, type PostOrder } from './posts/postOrder';

export const FIRST_PAGE_SIZE = 25;
const OWN_POST_LIMIT = 10;
const MODERATION_LIMIT = 100;

/** The part of an `AccountScope` that the queries need. */
export interface Reader {
  userId: string;
  services: { firebase: FirebaseServices };
}

export function getPostReference({ services }: Reader, postId: string): DocumentReference {
  return doc(services.firebase.firestore, 'posts', postId);
}

/** The student's own vote, follow or report. */
export function getResponseReference(
  reader: Reader,
  postId: string,
  collectionId: 'votes' | 'follows' | 'reports',
): DocumentReference {
  return doc(getPostReference(reader, postId), collectionId, reader.userId);
}

export const getMembershipsSource = memoizeByScope(({ userId, services }: Reader) => ({
  key: 'memberships',
  schema: membershipSchema,
  target: query(
    collection(services.firebase.firestore, 'memberships'),
    where('userId', '==', userId),
  ),
}));

export const getBlockedUsersSource = memoizeByScope(({ userId, services }: Reader) => ({
  key: 'blockedUsers',
  schema: blockedUserSchema,
  target: collection(services.firebase.firestore, 'users', userId, 'blockedUsers'),
}));

export function createCommunitySource(reader: Reader, communityId: string): LiveSource<Community> {
  const target = doc(reader.services.firebase.firestore, 'communities', communityId);
  return { key: target.path, schema: communitySchema, target };
}

export function createPostSource(reader: Reader, postId: string): LiveSource<Post> {
  const target = getPostReference(reader, postId);
  return { key: target.path, schema: postSchema, target };
}

export function createFollowSource(reader: Reader, threadId: string): LiveSource<object> {
  const target = getResponseReference(reader, threadId, 'follows');
  return { key: target.path, schema: z.object({}), target };
}

function createPostsSource(
  { services }: Reader,
  key: string,
  communityId: string,
  constraints: QueryConstraint[],
): LiveSource<Post> {
  const posts = collection(services.firebase.firestore, 'posts');
  const target = query(posts, where('communityId', '==', communityId), ...constraints);
  return { key, schema: postSchema, target };
}

/** Rules are not filters: only a moderator's query may include hidden posts. */
export function createPageSource(
  reader: Reader,
  list: PostListKey,
  page: { order: PostOrder; postLimit: number; includesHidden: boolean },
): LiveSource<Post> {
  return createPostsSource(reader, `${page.order}Posts/${getListId(list)}`, list.communityId, [
    where('threadId', '==', list.threadId),
    // Both variants use the same index.
    page.includesHidden ? where('hidden', 'in', [false, true]) : where('hidden', '==', false),
    ...getSortFields(list, page.order).map(({ field, direction }) => orderBy(field, direction)),
    limit(page.postLimit),
  ]);
}

/** The student's newest posts, which the page omits when they are hidden or rank below it. */
export function createOwnPostsSource(reader: Reader, list: PostListKey): LiveSource<Post> {
  return createPostsSource(reader, `ownPosts/${getListId(list)}`, list.communityId, [
    where('threadId', '==', list.threadId),
    where('authorId', '==', reader.userId),
    orderBy('createdAt', 'desc'),
    limit(OWN_POST_LIMIT),
  ]);
}

export function createHiddenPostsSource(reader: Reader, communityId: string): LiveSource<Post> {
  return createPostsSource(reader, `hiddenPosts/${communityId}`, communityId, [
    where('hidden', '==', true),
    orderBy('createdAt', 'desc'),
    limit(MODERATION_LIMIT),
  ]);
}

export function createOpenReportsSource(reader: Reader, communityId: string): LiveSource<Report> {
  return {
    key: `openReports/${communityId}`,
    schema: reportSchema,
    target: query(
      collectionGroup(reader.services.firebase.firestore, 'reports'),
      where('communityId', '==', communityId),
      where('state', '==', 'open'),
      limit(MODERATION_LIMIT),
    ),
  };
}
