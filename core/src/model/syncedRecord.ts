import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

const DERIVED_ID_BYTE_COUNT = 10;

/** A record that one student owns and syncs between phones. */
export const syncedRecordSchema = z.object({
  /** Starts with `${userId}_`; firestore.rules enforces it, so no other user can occupy the id. */
  id: z.string(),
  userId: z.string(),
  /** A tombstone: other phones learn of the deletion through their `updatedAt` cursor. */
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const importableRecordSchema = syncedRecordSchema.extend({
  source: z.enum(['imported', 'manual']),
  /** The result of `getSourceId`; null for a manual record. */
  sourceId: z.string().nullable(),
  externalId: z.string().nullable(),
});

/** Identifies the portal that a record was imported from. */
export function getSourceId(institutionId: string, portalKind: string): string {
  return `${institutionId}:${portalKind}`;
}

/** Every phone and the server derive the same id from the same `keyParts`. */
export function deriveRecordId(userId: string, ...keyParts: string[]): string {
  const digest = sha256(utf8ToBytes(keyParts.join('\n')));
  return `${userId}_${bytesToHex(digest.subarray(0, DERIVED_ID_BYTE_COUNT))}`;
}
