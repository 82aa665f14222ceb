import type { AuthorizeRequest, AuthorizeResponse } from '@belfry/core/model/serverAccess';
import { toPortalResult } from '@belfry/core/portal/PortalError';
import { toFailureReason } from '@belfry/core/registration/checkJobs';

import { getSecretReference, type ConnectionSecret } from './connectionSecret';
import { readRegistrationConnection, updateConnection } from './connectionStore';
import { createServerContext, encryptSession } from './serverSession';
import type { SessionServices } from './SessionServices';

export async function authorizeServerAccess(
  services: SessionServices,
  userId: string,
  { connectionId, session }: AuthorizeRequest,
): Promise<AuthorizeResponse> {
  const { firestore, clock } = services;
  const lookup = await readRegistrationConnection(firestore, userId, connectionId);
  if (!lookup.ok) return lookup;

  const context = createServerContext(services, lookup, session);
  const verified = await toPortalResult(lookup.registrationPortal.signIn.verifySession(context));
  if (!verified.ok) return { ok: false, refusal: toFailureReason(verified.failure) };

  const nowMs = clock.getNowMs();
  const { idleTimeoutMs } = verified.value;
  const secret: Omit<ConnectionSecret, 'leaseOwnerId' | 'leaseExpiresAt'> = {
    userId,
    encryptedSession: encryptSession(services, context),
    authorizedAt: nowMs,
    idleTimeoutMs,
    maintainAt: nowMs + idleTimeoutMs / 2,
    isImportRequested: false,
  };
  return firestore.runTransaction(async (transaction): Promise<AuthorizeResponse> => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (!user.exists) return { ok: false, refusal: 'not_connected' };

    // Merging keeps the lease of a waiting worker, which then uses this session.
    transaction.set(getSecretReference(firestore, connectionId), secret, { merge: true });
    updateConnection(firestore, transaction, connectionId, {
      serverAuthorized: true,
      serverSession: {
        status: 'active',
        sessionExpiresAt: nowMs + idleTimeoutMs,
        lastImportAt: lookup.connection.serverSession?.lastImportAt ?? null,
      },
    });
    return { ok: true };
  });
}
