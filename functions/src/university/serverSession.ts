import {
  createPortalContext,
  exportSession,
  type PortalContext,
} from '@belfry/core/connectors/portalContext';
import { decryptText, encryptText } from '@belfry/core/crypto/secretBox';
import { portalSessionSchema, type PortalSession } from '@belfry/core/portal/session';
import { createAbortableTransport } from '@belfry/core/registration/createAbortableTransport';
import {
  createDeadlineTransport,
  type DeadlineTransport,
} from '@belfry/core/registration/createDeadlineTransport';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createHoldingTransport, type HoldingTransport } from '../portal/createHoldingTransport';
import { getSecretReference, parseSecret, type ConnectionSecret } from './connectionSecret';
import {
  readRegistrationConnection,
  updateConnection,
  type RegistrationConnection,
} from './connectionStore';
import { revokeServerAccess } from './revokeServerAccess';
import type { SessionServices } from './SessionServices';

export interface ServerSession
  extends
    RegistrationConnection,
    Pick<DeadlineTransport, 'runWithDeadline'>,
    Pick<HoldingTransport, 'holdRequests'> {
  secret: ConnectionSecret;
  context: PortalContext;
}

export function createServerContext(
  { clock, transport }: Pick<SessionServices, 'clock' | 'transport'>,
  { connection, institution, registrationPortal }: RegistrationConnection,
  session: PortalSession,
): PortalContext {
  return createPortalContext({
    portal: registrationPortal.portal,
    timeZone: institution.timeZone,
    language: connection.portalLanguage,
    clock,
    transport,
    session,
  });
}

export function encryptSession(services: SessionServices, context: PortalContext): string {
  return encryptText(JSON.stringify(exportSession(context)), services.getEncryptionKey());
}

/** After a key rotation the session is empty, and the portal reports it as expired. */
function decryptSession(services: SessionServices, secret: ConnectionSecret): PortalSession {
  const json = decryptText(secret.encryptedSession, services.getEncryptionKey());
  if (json !== null) return portalSessionSchema.parse(JSON.parse(json));
  logger.warn(`SESSION_ENCRYPTION_KEY does not decrypt a session of user ${secret.userId}`);
  return { cookies: [], values: {} };
}

/** Null without server access. The session of a connection that was removed is deleted. */
export async function openServerSession(
  services: SessionServices,
  connectionId: string,
  isAborted: () => boolean,
): Promise<ServerSession | null> {
  const { firestore, clock } = services;
  const secret = parseSecret(await getSecretReference(firestore, connectionId).get());
  if (secret === null) return null;
  const lookup = await readRegistrationConnection(firestore, secret.userId, connectionId);
  if (!lookup.ok) return revokeServerAccess(services, secret.userId, { connectionId });

  const { transport: holdingTransport, holdRequests } = createHoldingTransport(services.transport);
  const { transport, runWithDeadline } = createDeadlineTransport(
    createAbortableTransport(holdingTransport, isAborted),
    clock,
  );
  const session = decryptSession(services, secret);
  const context = createServerContext({ clock, transport }, lookup, session);
  return { ...lookup, secret, context, runWithDeadline, holdRequests };
}

/** Returns false, and writes nothing, when `session` was revoked or replaced in the meantime. */
function writeIfCurrent(
  { firestore }: SessionServices,
  { connection, secret }: ServerSession,
  addWrites: (transaction: Transaction) => void,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const stored = parseSecret(await transaction.get(getSecretReference(firestore, connection.id)));
    const isCurrent = stored?.authorizedAt === secret.authorizedAt;
    if (isCurrent) addWrites(transaction);
    return isCurrent;
  });
}

/** Stores the cookies and the new expiry after the portal accepted `session`. */
export async function saveActiveSession(
  services: SessionServices,
  session: ServerSession,
  idleTimeoutMs = session.secret.idleTimeoutMs,
): Promise<void> {
  const { firestore, clock } = services;
  const connectionId = session.connection.id;
  await writeIfCurrent(services, session, (transaction) => {
    transaction.update(getSecretReference(firestore, connectionId), {
      encryptedSession: encryptSession(services, session.context),
      idleTimeoutMs,
    });
    updateConnection(firestore, transaction, connectionId, {
      'serverSession.status': 'active',
      'serverSession.sessionExpiresAt': clock.getNowMs() + idleTimeoutMs,
    });
  });
}

/** Returns true when the status changed. */
export async function markSessionExpired(
  services: SessionServices,
  session: ServerSession,
): Promise<boolean> {
  const { id, serverSession } = session.connection;
  if (serverSession?.status === 'expired') return false;
  return writeIfCurrent(services, session, (transaction) =>
    updateConnection(services.firestore, transaction, id, { 'serverSession.status': 'expired' }),
  );
}
