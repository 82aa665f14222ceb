import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

/**
 * Counts instead of incrementing, because triggers are unordered and run at least once. Inside a
 * transaction the query would block new votes and replies, so it runs outside, and is repeated
 * after each write in case a stale count has replaced a newer one.
 */
async function storeCount(
  postReference: DocumentReference,
  field: 'votes' | 'replyCount',
  countedQuery: Query,
): Promise<void> {
  const { count } = (await countedQuery.count().get()).data();
  const hasWritten = await postReference.firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(postReference);
    if (!post.exists || post.get(field) === count) return false;
    transaction.update(postReference, { [field]: count });
    return true;
  });
  if (hasWritten) await storeCount(postReference, field, countedQuery);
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
