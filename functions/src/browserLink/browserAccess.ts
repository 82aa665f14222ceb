import {
  pairedBrowserSchema,
  selectActiveBrowserIds,
  type PairedBrowser,
} from '@belfry/core/model/pairedBrowser';
import { getActivePlan, userSchema, type Plan } from '@belfry/core/model/user';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';

interface BrowserOwner {
  displayName: string;
  plan: Plan;
  /** Those that are not revoked. */
  browsers: PairedBrowser[];
}

export type BrowserAccess =
  | { status: 'unknown' }
  | { status: 'revoked' | 'inactive' | 'active'; browser: PairedBrowser; accountName: string };

export function getBrowserReference(firestore: Firestore, browserId: string): DocumentReference {
  return firestore.collection('pairedBrowsers').doc(browserId);
}

/** Null for a deleted account. */
export async function readOwner(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<BrowserOwner | null> {
  const browserQuery = firestore
    .collection('pairedBrowsers')
    .where('userId', '==', userId)
    .where('revoked', '==', false);
  const [userDocument, browserDocuments] = await Promise.all([
    transaction.get(firestore.doc(`users/${userId}`)),
    transaction.get(browserQuery),
  ]);
  if (!userDocument.exists) return null;
  const user = userSchema.parse(userDocument.data());
  return {
    displayName: user.displayName,
    plan: getActivePlan(user, clock.getNowMs()),
    browsers: browserDocuments.docs.map((document) => pairedBrowserSchema.parse(document.data())),
  };
}

export async function readBrowserAccess(
  services: ServerServices,
  transaction: Transaction,
  browserId: string,
): Promise<BrowserAccess> {
  const document = await transaction.get(getBrowserReference(services.firestore, browserId));
  if (!document.exists) return { status: 'unknown' };
  const browser = pairedBrowserSchema.parse(document.data());
  const owner = await readOwner(services, transaction, browser.userId);
  if (owner === null) return { status: 'unknown' };

  const details = { browser, accountName: owner.displayName };
  if (browser.revoked) return { status: 'revoked', ...details };
  const isActive = selectActiveBrowserIds(owner.browsers, owner.plan).includes(browserId);
  return { status: isActive ? 'active' : 'inactive', ...details };
}
