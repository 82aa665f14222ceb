import type { Institution, Portal } from '@belfry/core/model/institution';
import { createInitialUser, type User } from '@belfry/core/model/user';
import type { Firestore } from 'firebase-admin/firestore';

import { addLedgerEntry } from '../../functions/src/billing/addLedgerEntry';
import { createConnectionRecord } from '../seed/records';
import { CAMPUS_TIME_ZONE } from '../simulators/banner/demoTerms';
import { TISS_TIME_ZONE } from '../simulators/tiss/portalTime';

/** An institution whose only portal is a TISS or Banner simulator. */
export function createSimulatedInstitution(id: string, portal: Portal): Institution {
  return {
    id,
    name: 'Simulated University',
    countryCode: 'AT',
    timeZone: portal.kind === 'tiss' ? TISS_TIME_ZONE : CAMPUS_TIME_ZONE,
    portalUrl: portal.baseUrl,
    portals: [portal],
    serviceLinks: [],
    connectorSupports: { timetable: true, coursework: false, registration: true },
  };
}

export async function seedInstitution(
  firestore: Firestore,
  id: string,
  portal: Portal,
): Promise<Institution> {
  const institution = createSimulatedInstitution(id, portal);
  await firestore.doc(`institutions/${id}`).create(institution);
  return institution;
}

/** Creates a user, without an Auth account, who is connected to `institution`. Returns the connection id. */
export async function seedConnectedUser(
  firestore: Firestore,
  institution: Institution,
  { id: userId, credits }: Pick<User, 'id' | 'credits'>,
): Promise<string> {
  const user = createInitialUser(userId);
  const connection = createConnectionRecord(userId, institution, {
    automationNoticeAccepted: true,
  });
  await firestore.runTransaction(async (transaction) => {
    transaction.create(firestore.doc(`users/${userId}`), user);
    transaction.create(firestore.doc(`connections/${connection.id}`), connection);
    addLedgerEntry(firestore, transaction, {
      id: `seed_${userId}`,
      userId,
      delta: credits,
      reason: 'purchase',
      jobId: null,
      at: 0,
    });
  });
  return connection.id;
}
