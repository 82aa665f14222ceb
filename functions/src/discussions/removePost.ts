import { DELETED_POST_FIELDS, type Post } from '@belfry/core/model/post';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { recountReplies } from './counters';

async function hasReplies(thread: DocumentReference): Promise<boolean> {
  const replies = await thread.parent.where('threadId', '==', thread.id).limit(1).get();
  return !replies.empty;
}

/** The post is changed last, so that a run which was interrupted finds it again. */
async function removeFirstPost(thread: DocumentReference): Promise<void> {
  const { firestore } = thread;
  if (!(await hasReplies(thread))) return firestore.recursiveDelete(thread);

  await firestore.recursiveDelete(thread.collection('reports'));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(thread)).exists) return;
    transaction.update(thread, { ...DELETED_POST_FIELDS, authorId: null, authorName: '' });
  });
}

/**
 * Removes a post with its votes, follows and reports. A first post that has replies stays without
 * content or author until its last reply is removed, so that the replies remain readable.
 */
export async function removePost(
  firestore: Firestore,
  { id, threadId }: Pick<Post, 'id' | 'threadId'>,
): Promise<void> {
  const post = firestore.doc(`posts/${id}`);
  if (threadId === null) return removeFirstPost(post);

  await firestore.recursiveDelete(post);
  await recountReplies(firestore, threadId);
  const thread = await firestore.doc(`posts/${threadId}`).get();
  if (thread.get('deleted') === true) await removeFirstPost(thread.ref);
}
