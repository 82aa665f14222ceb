import { listEligibleCommunities } from '@belfry/core/discussions/listEligibleCommunities';
import type { CommunitySummary } from '@belfry/core/model/community';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { createEnrolmentRecords, type Enrolment } from './enrolmentRecords';

/** Returns the communities that the student can then join. */
export async function seedEnrolment(
  firestore: Firestore,
  enrolment: Enrolment,
): Promise<CommunitySummary[]> {
  const { connection, courses } = createEnrolmentRecords(enrolment);
  const timestamps = {
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  };
  const batch = firestore.batch();
  batch.set(firestore.doc(`connections/${connection.id}`), { ...connection, ...timestamps });
  for (const course of courses) {
    batch.set(firestore.doc(`users/${course.userId}/courses/${course.id}`), {
      ...course,
      ...timestamps,
    });
  }
  await batch.commit();
  return listEligibleCommunities([enrolment.institution], courses);
}
