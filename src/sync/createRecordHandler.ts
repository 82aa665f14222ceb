import {
  doc,
  getDocFromServer,
  serverTimestamp,
  type CollectionReference,
} from 'firebase/firestore';
import { z } from 'zod';

import { createWriteBatcher } from './createWriteBatcher';
import { isRefusal } from './firebaseErrors';
import type { OutboxHandler } from './outboxEntry';

/** A null `patch` creates the record. Its fields are read when it is sent, which keeps the outbox small. */
export const recordWriteSchema = z.object({
  id: z.string(),
  patch: z.record(z.string(), z.unknown()).nullable(),
});
export type RecordWrite = z.infer<typeof recordWriteSchema>;

export function createRecordHandler(
  reference: CollectionReference,
  findRecord: (id: string) => object | undefined,
): OutboxHandler<RecordWrite> {
  const commitWrite = createWriteBatcher(reference.firestore);

  async function isOnServer(id: string): Promise<boolean> {
    return (await getDocFromServer(doc(reference, id))).exists();
  }

  async function createDocument(id: string): Promise<void> {
    const record = findRecord(id);
    // The record's partition was quarantined.
    if (record === undefined) return;
    const data = { ...record, createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
    try {
      await commitWrite((batch) => batch.set(doc(reference, id), data));
    } catch (error) {
      // The rules refuse to overwrite a document that another phone or an earlier attempt created.
      if (!isRefusal(error) || !(await isOnServer(id))) throw error;
    }
  }

  async function updateDocument(id: string, patch: object): Promise<void> {
    const data = { ...patch, updatedAt: serverTimestamp() };
    try {
      await commitWrite((batch) => batch.update(doc(reference, id), data));
    } catch (error) {
      if (!isRefusal(error) || (await isOnServer(id))) throw error;
      // The entry that created the record was in a quarantined partition of the outbox.
      await createDocument(id);
    }
  }

  return {
    kind: reference.id,
    payloadSchema: recordWriteSchema,
    send: ({ id, patch }) => (patch === null ? createDocument(id) : updateDocument(id, patch)),
  };
}
