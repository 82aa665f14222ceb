import { getImportRange } from '@belfry/core/import/getImportRange';
import { mergeSnapshot } from '@belfry/core/import/mergeSnapshot';
import { courseRecordSchema } from '@belfry/core/model/course';
import { courseworkRecordSchema } from '@belfry/core/model/coursework';
import { eventRecordSchema } from '@belfry/core/model/event';
import type { RecordChange } from '@belfry/core/model/recordPatch';
import { FieldValue, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { updateConnection } from './connectionStore';
import type { ServerSession } from './serverSession';
import type { SessionServices } from './SessionServices';

async function readRecords<Value>(
  collection: CollectionReference,
  userId: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const { docs } = await collection.where('userId', '==', userId).get();
  return docs.map((document) => schema.parse(document.data()));
}

function writeChanges<Value extends { id: string }>(
  transaction: Transaction,
  collection: CollectionReference,
  changes: RecordChange<Value>[],
): void {
  const timestamp = FieldValue.serverTimestamp();
  for (const change of changes) {
    if (change.kind === 'create') {
      const document = { ...change.record, createdAt: timestamp, updatedAt: timestamp };
      transaction.create(collection.doc(change.record.id), document);
    } else {
      transaction.update(collection.doc(change.id), { ...change.patch, updatedAt: timestamp });
    }
  }
}

/** Imports from the registration portal as the phone does. Rejects with a `PortalError`. */
export async function importSnapshot(
  { firestore, clock, push }: SessionServices,
  { connection, registrationPortal, context }: ServerSession,
): Promise<void> {
  const { userId, institutionId } = connection;
  const nowMs = clock.getNowMs();
  const range = getImportRange(nowMs);
  const snapshot = await registrationPortal.connector.fetchSnapshot(context, range);

  const courses = firestore.collection(`users/${userId}/courses`);
  const events = firestore.collection('events');
  const coursework = firestore.collection('coursework');
  const merge = mergeSnapshot({
    stored: {
      courses: await readRecords(courses, userId, courseRecordSchema),
      events: await readRecords(events, userId, eventRecordSchema),
      coursework: await readRecords(coursework, userId, courseworkRecordSchema),
    },
    source: { institutionId, portalKind: context.portal.kind, courseSource: 'portal' },
    snapshot,
    userId,
    range,
    nowMs,
  });
  // The records are not locked: like a phone's, these writes are patches of the imported fields.
  await firestore.runTransaction(async (transaction) => {
    const [user, current] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`connections/${connection.id}`),
    );
    if (!user?.exists || current?.get('deleted') || !current?.get('serverAuthorized')) return;
    writeChanges(transaction, courses, merge.courses);
    writeChanges(transaction, events, merge.events);
    writeChanges(transaction, coursework, merge.coursework);
    updateConnection(firestore, transaction, connection.id, {
      'serverSession.lastImportAt': nowMs,
    });
  });

  const changeCount = merge.announcements.length;
  if (changeCount === 0) return;
  const id = `import_changes_${connection.id}_${nowMs}`;
  await push.send(userId, { type: 'import_changes', id, changeCount });
}
