import { epochMsSchema } from '@belfry/core/model/primitives';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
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
