import { epochMsSchema } from '@belfry/core/model/primitives';
import { z } from 'zod';

export const outboxEntrySchema = z.object({
  id: z.string(),
  sequence: z.int(),
  kind: z.string(),
  /** Entries with the same key are sent in order. */
  documentKey: z.string(),
  payload: z.unknown(),
  queuedAt: epochMsSchema,
  /** A `refused` or `expired` entry waits for Retry or Discard. */
  state: z.enum(['pending', 'refused', 'expired']),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Sends the entries of one kind. */
export interface OutboxHandler<Payload> {
  kind: string;
  payloadSchema: z.ZodType<Payload>;
  /** Absent for entries that never expire. */
  expiresAfterMs?: number;
  /** Must be idempotent: an entry is sent again after a lost acknowledgement. */
  send: (payload: Payload) => Promise<void>;
}

/** The oldest entry of each document, unless it has failed; a failure blocks only its document. */
export function listSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const firstEntries = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (!firstEntries.has(entry.documentKey)) firstEntries.set(entry.documentKey, entry);
  }
  return [...firstEntries.values()].filter((entry) => entry.state === 'pending');
}
