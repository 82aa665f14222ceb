import type { Unsubscribe } from '@belfry/core/model/primitives';
import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Logger } from '../services/device';
import { listenToDocument, listenToQuery, type SnapshotObserver } from './listeners';

/** Server data that a screen shows live. A document is a list of at most one value. */
export interface LiveSource<Value> {
  /** Identifies the stored result. Sources that differ only in their limit share it. */
  key: string;
  target: Query | DocumentReference;
  /** Receives timestamps as epoch milliseconds. */
  schema: z.ZodType<Value>;
}

function toPlainData(document: DocumentSnapshot): unknown {
  const fields = Object.entries<unknown>(document.data({ serverTimestamps: 'estimate' }) ?? {});
  return Object.fromEntries(
    fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value]),
  );
}

/** Reports nothing before the server has answered, because a result from the cache can be partial. */
export function listenToSource<Value>(
  { target, schema }: LiveSource<Value>,
  logger: Logger,
  { next, error }: SnapshotObserver<Value[]>,
): Unsubscribe {
  const valuesByPath = new Map<string, Value>();
  let hasServerResult = false;

  function parseDocument(document: DocumentSnapshot): void {
    const result = schema.safeParse(toPlainData(document));
    if (result.success) valuesByPath.set(document.ref.path, result.data);
    else logger.logError(`${document.ref.path} is invalid`, result.error);
  }

  function reportValues(documents: DocumentSnapshot[], isFromCache: boolean): void {
    hasServerResult ||= !isFromCache;
    if (hasServerResult) next(documents.flatMap(({ ref }) => valuesByPath.get(ref.path) ?? []));
  }

  if (target.type === 'document') {
    return listenToDocument(target, {
      error,
      next: (snapshot) => {
        const documents = snapshot.exists() ? [snapshot] : [];
        documents.forEach(parseDocument);
        reportValues(documents, snapshot.metadata.fromCache);
      },
    });
  }
  return listenToQuery(target, {
    error,
    next: (snapshot) => {
      for (const change of snapshot.docChanges()) parseDocument(change.doc);
      reportValues(snapshot.docs, snapshot.metadata.fromCache);
    },
  });
}
