import { listEligibleCommunities } from '@belfry/core/discussions/listEligibleCommunities';
import type { CommunitySummary, JoinCommunityResponse } from '@belfry/core/model/community';
import { courseRecordSchema } from '@belfry/core/model/course';
import { institutionSchema, type Institution } from '@belfry/core/model/institution';
import type { Firestore } from 'firebase-admin/firestore';

import { updateMembership, type MembershipKey, type MembershipServices } from './memberships';

/** The owner can write a connection's copy of the institution, so the listed record is read. */
async function readListedInstitutions(
  firestore: Firestore,
  userId: string,
): Promise<Institution[]> {
  const connections = await firestore
    .collection('connections')
    .where('userId', '==', userId)
    .where('deleted', '==', false)
    .get();
  const documents = await Promise.all(
    connections.docs.map((connection) =>
      firestore.doc(`institutions/${connection.get('institutionId')}`).get(),
    ),
  );
  return documents
    .filter((document) => document.exists)
    .map((document) => institutionSchema.parse(document.data()));
}

async function createSharedCourse(
  firestore: Firestore,
  { courseId, institutionId, code, title }: CommunitySummary,
): Promise<void> {
  if (courseId === null) return;
  await firestore.runTransaction(async (transaction) => {
    const course = await transaction.get(firestore.doc(`courses/${courseId}`));
    if (!course.exists) {
      transaction.create(course.ref, { id: courseId, institutionId, code, title });
    }
  });
}

/** Joining again changes nothing. The first member's imported title becomes the community's. */
export async function joinCommunity(
  services: MembershipServices,
  key: MembershipKey,
): Promise<JoinCommunityResponse> {
  const { firestore } = services;
  const [institutions, courseSnapshot] = await Promise.all([
    readListedInstitutions(firestore, key.userId),
    firestore.collection(`users/${key.userId}/courses`).get(),
  ]);
  const courses = courseSnapshot.docs.map((document) => courseRecordSchema.parse(document.data()));
  const community = listEligibleCommunities(institutions, courses).find(
    ({ id }) => id === key.communityId,
  );
  if (community === undefined) return { ok: false, refusal: 'not_eligible' };

  await createSharedCourse(firestore, community);
  await updateMembership(services, key, (role) => role ?? 'member', community);
  return { ok: true };
}
