import { NEW_POST_FIELDS, postSchema, type Post } from '@belfry/core/model/post';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { userSchema } from '@belfry/core/model/user';
import { doc, getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';
import type { z } from 'zod';

import { useProfile } from '../../account/profile';
import { useAccount, type AccountScope } from '../../services/scopes';
import { generateId } from '../../storage/generateId';
import { getListId, type PostListKey } from '../posts/postOrder';
import { getPostReference, getResponseReference, type Reader } from '../sources';
import { createOnce, getDocumentKey, QUEUE_EXPIRY_MS, useOutboxEntries } from './outboxEntries';

export const queuedPostSchema = postSchema.pick({
  id: true,
  communityId: true,
  threadId: true,
  body: true,
  attachments: true,
});
type QueuedPost = z.infer<typeof queuedPostSchema>;

/** Returns the id of the post. */
export function enqueuePost(account: AccountScope, content: Omit<QueuedPost, 'id'>): string {
  const id = generateId();
  account.outbox.enqueue([
    { kind: 'post', documentKey: getDocumentKey('post', id), payload: { ...content, id } },
  ]);
  return id;
}

/** The rules require the name that the server has when the post arrives. */
export async function sendPost(author: Reader, post: QueuedPost): Promise<void> {
  const { userId } = author;
  const { firestore } = author.services.firebase;
  const profile = userSchema.parse(
    (await getDocFromServer(doc(firestore, 'users', userId))).data(),
  );
  const reference = getPostReference(author, post.id);
  const batch = writeBatch(firestore).set(reference, {
    ...post,
    ...NEW_POST_FIELDS,
    authorId: userId,
    authorName: profile.displayName,
    createdAt: serverTimestamp(),
  });
  if (post.threadId === null) {
    batch.set(getResponseReference(author, post.id, 'follows'), { userId });
  }
  await createOnce(reference, () => batch.commit());
}

export function startPostQueue(account: AccountScope): Unsubscribe {
  return account.outbox.registerHandler({
    kind: 'post',
    payloadSchema: queuedPostSchema,
    expiresAfterMs: QUEUE_EXPIRY_MS,
    send: (post) => sendPost(account, post),
  });
}

/** The student's pending and failed posts in `list`. */
export function useQueuedPosts(list: PostListKey): Post[] {
  const authorId = useAccount().userId;
  const authorName = useProfile((profile) => profile.displayName);
  return useOutboxEntries((entry) => entry.kind === 'post')
    .map(({ payload, queuedAt }) => ({
      ...queuedPostSchema.parse(payload),
      ...NEW_POST_FIELDS,
      authorId,
      authorName,
      createdAt: queuedAt,
    }))
    .filter((post) => getListId(post) === getListId(list));
}
