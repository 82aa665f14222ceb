import { AUTO_HIDE_REPORT_COUNT, type ModerationRequest } from '@belfry/core/model/post';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readActiveMembership } from './memberships';

function queryOpenReports(post: DocumentReference): Query {
  return post.collection('reports').where('state', '==', 'open');
}

export async function hideReportedPost(firestore: Firestore, postId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(firestore.doc(`posts/${postId}`));
    if (post.get('hidden') !== false) return;
    const { count } = (await transaction.get(queryOpenReports(post.ref).count())).data();
    if (count >= AUTO_HIDE_REPORT_COUNT) transaction.update(post.ref, { hidden: true });
  });
}

/** A post that its author has deleted needs no moderation, so the request succeeds. */
export async function moderatePost(
  firestore: Firestore,
  userId: string,
  { postId, action }: ModerationRequest,
): Promise<null> {
  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(firestore.doc(`posts/${postId}`));
    if (!post.exists) return;
    const communityId = post.get('communityId') as string;
    const membership = await readActiveMembership(firestore, { userId, communityId });
    if (membership?.role !== 'moderator') {
      throw new HttpsError('permission-denied', `User ${userId} does not moderate ${communityId}`);
    }

    const reports = await transaction.get(queryOpenReports(post.ref));
    for (const report of reports.docs) transaction.update(report.ref, { state: 'resolved' });
    if (action !== 'resolve') transaction.update(post.ref, { hidden: action === 'hide' });
  });
  return null;
}
