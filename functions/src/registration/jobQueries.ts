import { registrationJobSchema, type RegistrationJob } from '@belfry/core/model/job';
import { OPEN_JOB_STATES } from '@belfry/core/registration/jobStates';
import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';

export function queryOpenJobs(firestore: Firestore): Query {
  return firestore.collection('jobs').where('state', 'in', OPEN_JOB_STATES);
}

export function parseJobs({ docs }: QuerySnapshot): RegistrationJob[] {
  return docs.map((document) => registrationJobSchema.parse(document.data()));
}

/** The open jobs of a connection, in both modes. */
export async function listConnectionJobs(
  firestore: Firestore,
  connectionId: string,
): Promise<RegistrationJob[]> {
  return parseJobs(await queryOpenJobs(firestore).where('connectionId', '==', connectionId).get());
}

/** Null also for another user's job. */
export async function readOwnJob(
  firestore: Firestore,
  userId: string,
  jobId: string,
): Promise<RegistrationJob | null> {
  const snapshot = await firestore.doc(`jobs/${jobId}`).get();
  return snapshot.get('userId') === userId ? registrationJobSchema.parse(snapshot.data()) : null;
}
