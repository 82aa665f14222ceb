import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

/** Counts instead of incrementing, because triggers are unordered and run at least once. */
async function storeCount(
  postReference: DocumentReference,
  field: 'votes' | 'replyCount',
  countedQuery: Query,
): Promise<void> {
  await postReference.firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(postReference);
    if (!post.exists) return;
    const { count } = (await transaction.get(countedQuery.count())).data();
    if (post.get(field) !== count) transaction.update(postReference, { [field]: count });
  });
}

export function recountVotes(firestore: Firestore, postId: string): Promise<void> {
  const post = firestore.doc(`posts/${postId}`);
  return storeCount(post, 'votes', post.collection('votes'));
}

export function recountReplies(firestore: Firestore, threadId: string): Promise<void> {
  const visibleReplies = firestore
    .collection('posts')
    .where('threadId', '==', threadId)
    .where('hidden', '==', false)
    .where('deleted', '==', false);
  return storeCount(firestore.doc(`posts/${threadId}`), 'replyCount', visibleReplies);
}
