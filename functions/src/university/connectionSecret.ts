import { epochMsSchema } from '@belfry/core/model/primitives';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';

/** The server's session with a registration portal, at `connectionSecrets/{connectionId}`. */
const connectionSecretSchema = z.object({
  userId: z.string(),
  encryptedSession: z.string(),
  /** Distinguishes this session from one that replaces it. */
  authorizedAt: epochMsSchema,
  idleTimeoutMs: z.number(),
  /** When `maintainSessions` is due for this session. */
  maintainAt: epochMsSchema,
  isImportRequested: z.boolean(),
  /** The worker that runs the connection's jobs. */
  leaseOwnerId: z.string().nullable().default(null),
  leaseExpiresAt: epochMsSchema.default(0),
});
export type ConnectionSecret = z.infer<typeof connectionSecretSchema>;

export function getSecretReference(firestore: Firestore, connectionId: string): DocumentReference {
  return firestore.doc(`connectionSecrets/${connectionId}`);
}

export function parseSecret(snapshot: DocumentSnapshot): ConnectionSecret | null {
  return snapshot.exists ? connectionSecretSchema.parse(snapshot.data()) : null;
}

export function hasLiveLease(secret: ConnectionSecret, nowMs: number): boolean {
  return secret.leaseOwnerId !== null && nowMs < secret.leaseExpiresAt;
}

function isWriteConflict(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error && error.code;
  return code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND;
}

/**
 * Applies `changes` if the stored secret meets `precondition`, and then returns the previous one.
 * A compare-and-set holds no lock, so the tasks that one dispatch starts cannot deadlock on it.
 */
export async function updateSecret(
  firestore: Firestore,
  connectionId: string,
  changes: Partial<ConnectionSecret>,
  precondition: (stored: ConnectionSecret) => boolean = () => true,
): Promise<ConnectionSecret | null> {
  const snapshot = await getSecretReference(firestore, connectionId).get();
  const stored = parseSecret(snapshot);
  if (stored === null || !precondition(stored)) return null;
  try {
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
    return stored;
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    return updateSecret(firestore, connectionId, changes, precondition);
  }
}
