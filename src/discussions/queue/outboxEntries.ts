import { DAY_MS } from '@belfry/core/time/durations';
import { getDocFromServer, type DocumentReference } from 'firebase/firestore';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../services/scopes';
import { isRefusal } from '../../sync/firebaseErrors';
import type { OutboxEntry } from '../../sync/outboxEntry';

export const QUEUE_EXPIRY_MS = DAY_MS;

type EntryKind = 'post' | 'vote';

export function getDocumentKey(kind: EntryKind, postId: string): string {
  return `${kind}/${postId}`;
}

export function useOutboxEntries(isIncluded: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ records }) => [...records.values()].filter(isIncluded)),
  );
}

/** The unacknowledged entry of a post, or of the student's vote for it. */
export function useOutboxEntry(kind: EntryKind, postId: string): OutboxEntry | undefined {
  const documentKey = getDocumentKey(kind, postId);
  return useOutboxEntries((entry) => entry.documentKey === documentKey)[0];
}

export function useFailedEntries(): OutboxEntry[] {
  return useOutboxEntries(
    ({ kind, state }) => (kind === 'post' || kind === 'vote') && state !== 'pending',
  );
}

/** The rules refuse to create a document twice, so after a refusal it is checked whether it exists. */
export async function createOnce(
  reference: DocumentReference,
  writeDocument: () => Promise<void>,
): Promise<'created' | 'existed'> {
  try {
    await writeDocument();
    return 'created';
  } catch (error) {
    if (isRefusal(error) && (await getDocFromServer(reference)).exists()) return 'existed';
    throw error;
  }
}
