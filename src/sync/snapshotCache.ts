import { epochMsSchema } from '@belfry/core/model/primitives';
import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { createRecordStore } from '../storage/createRecordStore';
import type { LiveSource } from './liveSource';

const MAX_VALUE_COUNT = 100;
/** In characters of JSON. The whole cache is read at every start. */
const MAX_CACHE_LENGTH = 500_000;

const getSnapshotStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, {
    name: 'snapshots',
    schema: z.object({
      id: z.string(),
      values: z.array(z.unknown()),
      jsonLength: z.int(),
      storedAt: epochMsSchema,
    }),
    getPartition: (snapshot) => snapshot.id,
  }),
);

/** Undefined when none is stored, or when an earlier app version stored another format. */
export function readSnapshot<Value>(
  account: AccountScope,
  { key, schema }: Pick<LiveSource<Value>, 'key' | 'schema'>,
): Value[] | undefined {
  const snapshot = getSnapshotStore(account).getState().records.get(key);
  return z.array(schema).safeParse(snapshot?.values).data;
}

/** Stores the first values of a result, and removes the oldest results beyond the size limit. */
export function storeSnapshot(account: AccountScope, key: string, allValues: unknown[]): void {
  const store = getSnapshotStore(account);
  const values = allValues.slice(0, MAX_VALUE_COUNT);
  const jsonLength = JSON.stringify([key, values]).length;
  store.putRecords([{ id: key, values, jsonLength, storedAt: account.services.clock.getNowMs() }]);

  const newestFirst = [...store.getState().records.values()].sort(
    (first, second) => second.storedAt - first.storedAt,
  );
  const evictedIds: string[] = [];
  let totalLength = 0;
  for (const snapshot of newestFirst) {
    totalLength += snapshot.jsonLength;
    if (totalLength > MAX_CACHE_LENGTH) evictedIds.push(snapshot.id);
  }
  store.removeRecords(evictedIds);
}
