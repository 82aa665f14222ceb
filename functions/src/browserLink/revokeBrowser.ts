import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';
import { getBrowserReference } from './browserAccess';
import { deleteBrowserMessages } from './relayMessages';

export async function markBrowserRevoked(
  firestore: Firestore,
  transaction: Transaction,
  browserId: string,
): Promise<void> {
  await deleteBrowserMessages(firestore, transaction, browserId);
  transaction.update(getBrowserReference(firestore, browserId), { revoked: true });
}

export async function revokeBrowser(
  { firestore }: ServerServices,
  userId: string,
  { browserId }: { browserId: string },
): Promise<null> {
  await firestore.runTransaction(async (transaction) => {
    const browser = await transaction.get(getBrowserReference(firestore, browserId));
    if (browser.get('userId') === userId) {
      await markBrowserRevoked(firestore, transaction, browserId);
    }
  });
  return null;
}
