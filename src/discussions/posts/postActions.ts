import type { BlockedUser } from '@belfry/core/model/community';
import {
  DELETED_POST_FIELDS,
  type Post,
  type Report,
  type ReportReason,
} from '@belfry/core/model/post';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import type { AccountScope } from '../../services/scopes';
import { assertOnline } from '../../sync/callFunction';
import { createOnce } from '../queue/outboxEntries';
import { getBlockedUsersSource, getPostReference, getResponseReference } from '../sources';

export async function editPost(account: AccountScope, postId: string, body: string): Promise<void> {
  assertOnline(account.services);
  await updateDoc(getPostReference(account, postId), { body, edited: true });
}

export async function deletePost(account: AccountScope, postId: string): Promise<void> {
  assertOnline(account.services);
  await updateDoc(getPostReference(account, postId), DELETED_POST_FIELDS);
}

export async function reportPost(
  account: AccountScope,
  { id: postId, communityId }: Post,
  reason: ReportReason,
): Promise<'created' | 'existed'> {
  assertOnline(account.services);
  const reference = getResponseReference(account, postId, 'reports');
  const report: Report = { postId, communityId, reporterId: account.userId, reason, state: 'open' };
  return createOnce(reference, () => setDoc(reference, report));
}

export async function setFollowing(
  account: AccountScope,
  threadId: string,
  isFollowing: boolean,
): Promise<void> {
  assertOnline(account.services);
  const reference = getResponseReference(account, threadId, 'follows');
  await (isFollowing ? setDoc(reference, { userId: account.userId }) : deleteDoc(reference));
}

export async function setBlocked(
  account: AccountScope,
  user: BlockedUser,
  isBlocked: boolean,
): Promise<void> {
  assertOnline(account.services);
  const reference = doc(getBlockedUsersSource(account).target, user.blockedUserId);
  await (isBlocked ? setDoc(reference, user) : deleteDoc(reference));
}
