import type { Firestore } from 'firebase-admin/firestore';

import { institutionSchema } from '@belfry/core/model/institution';

import records from './institutions.json';

/**
 * Replaces the document of each record in institutions.json, in one atomic write, and returns the
 * record count. Other documents stay, because connections can refer to them.
 */
export async function loadInstitutions(firestore: Firestore): Promise<number> {
  const institutions = institutionSchema.array().parse(records);
  const batch = firestore.batch();
  for (const institution of institutions) {
    batch.set(firestore.collection('institutions').doc(institution.id), institution);
  }
  await batch.commit();
  return institutions.length;
}
