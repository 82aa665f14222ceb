import type { Unsubscribe } from '@belfry/core/model/primitives';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { getBackoffMs } from './getBackoffMs';

/** Offline, a snapshot has `metadata.fromCache` set and can be empty although documents exist. */
export interface SnapshotObserver<Snapshot> {
  next: (snapshot: Snapshot) => void;
  /** Receives listener errors, and errors that `next` throws. */
  error: (error: unknown) => void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Firestore ends a listener at its first error, so it is started again with backoff. */
function listenWithRetry<Snapshot extends QuerySnapshot | DocumentSnapshot>(
  subscribe: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
  observer: SnapshotObserver<Snapshot>,
): Unsubscribe {
  let failureCount = 0;
  let cancel: Unsubscribe;

  function startListener(): void {
    cancel = subscribe({
      next: (snapshot) => {
        if (!snapshot.metadata.fromCache) failureCount = 0;
        try {
          observer.next(snapshot);
        } catch (error) {
          observer.error(error);
        }
      },
      error: (error) => {
        const timer = setTimeout(startListener, getBackoffMs(++failureCount));
        cancel = () => clearTimeout(timer);
        observer.error(error);
      },
    });
  }

  startListener();
  return () => cancel();
}

export function listenToQuery(
  query: Query,
  observer: SnapshotObserver<QuerySnapshot>,
): Unsubscribe {
  return listenWithRetry((listener) => onSnapshot(query, LISTEN_OPTIONS, listener), observer);
}

export function listenToDocument(
  reference: DocumentReference,
  observer: SnapshotObserver<DocumentSnapshot>,
): Unsubscribe {
  return listenWithRetry((listener) => onSnapshot(reference, LISTEN_OPTIONS, listener), observer);
}
