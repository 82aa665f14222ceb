import { getSecretReference } from './connectionSecret';
import { updateConnection } from './connectionStore';
import type { SessionServices } from './SessionServices';

/** Also applies to a removed connection. A worker that holds the session stops at its next renewal. */
export async function revokeServerAccess(
  { firestore }: Pick<SessionServices, 'firestore'>,
  userId: string,
  { connectionId }: { connectionId: string },
): Promise<null> {
  await firestore.runTransaction(async (transaction) => {
    const [secret, connection] = await transaction.getAll(
      getSecretReference(firestore, connectionId),
      firestore.doc(`connections/${connectionId}`),
    );
    if (secret?.get('userId') === userId) transaction.delete(secret.ref);
    if (connection?.get('userId') !== userId) return;
    updateConnection(firestore, transaction, connectionId, {
      serverAuthorized: false,
      serverSession: null,
    });
  });
  return null;
}
