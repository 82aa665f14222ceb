import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../services/device';
import type { ScopedStorage } from './ScopedStorage';

/** Android cannot read a value of more than 2 MB, and then fails the whole `multiGet`. */
const MAX_PARTITION_SIZE = 200;

export interface RecordStoreOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Only records with the same result share a stored value. */
  getPartition?: (record: Value) => string;
}

export interface RecordStore<Value> extends ReadonlyStore<{ records: ReadonlyMap<string, Value> }> {
  /** True when a partition failed to parse, so that its records are missing. */
  hasQuarantinedPartition: boolean;
  putRecords: (records: Value[]) => void;
  removeRecords: (ids: string[]) => void;
}

/** A zustand store of records by id. A change rewrites only the partitions that it touches. */
export function createRecordStore<Value extends { id: string }>(
  storage: ScopedStorage,
  { name, schema, getPartition = () => 'all' }: RecordStoreOptions<Value>,
): RecordStore<Value> {
  const partitions = new Map<string, Map<string, Value>>();
  const partitionKeyById = new Map<string, string>();
  const loadedRecords = new Map<string, Value>();
  let hasQuarantinedPartition = false;

  function addToPartition(key: string, record: Value): void {
    const partition = partitions.get(key) ?? new Map<string, Value>();
    partitions.set(key, partition.set(record.id, record));
    partitionKeyById.set(record.id, key);
  }

  const partitionSchema = z.array(schema);
  for (const key of storage.listKeys(`${name}/`)) {
    const records = storage.read(key, partitionSchema);
    if (records === undefined) hasQuarantinedPartition = true;
    for (const record of records ?? []) {
      addToPartition(key, record);
      loadedRecords.set(record.id, record);
    }
  }
  const store = createStore<{ records: ReadonlyMap<string, Value> }>(() => ({
    records: loadedRecords,
  }));

  function writePartition(key: string): void {
    const partition = partitions.get(key);
    if (partition?.size) storage.write(key, () => [...partition.values()]);
    else storage.remove(key);
  }

  function removeFromPartition(id: string): void {
    const key = partitionKeyById.get(id);
    if (key === undefined) return;
    partitions.get(key)?.delete(id);
    partitionKeyById.delete(id);
    writePartition(key);
  }

  /** A full partition continues in `key#1`, `key#2` and so on. */
  function selectPartitionKey(record: Value): string {
    const baseKey = `${name}/${getPartition(record)}`;
    const currentKey = partitionKeyById.get(record.id);
    if (currentKey === baseKey || currentKey?.startsWith(`${baseKey}#`)) return currentKey;
    let key = baseKey;
    for (let index = 1; (partitions.get(key)?.size ?? 0) >= MAX_PARTITION_SIZE; index++) {
      key = `${baseKey}#${index}`;
    }
    return key;
  }

  function putRecords(changedRecords: Value[]): void {
    if (changedRecords.length === 0) return;
    const records = new Map(store.getState().records);
    for (const record of changedRecords) {
      const key = selectPartitionKey(record);
      if (partitionKeyById.get(record.id) !== key) removeFromPartition(record.id);
      addToPartition(key, record);
      writePartition(key);
      records.set(record.id, record);
    }
    store.setState({ records });
  }

  function removeRecords(ids: string[]): void {
    if (ids.length === 0) return;
    const records = new Map(store.getState().records);
    for (const id of ids) {
      removeFromPartition(id);
      records.delete(id);
    }
    store.setState({ records });
  }

  return { ...store, hasQuarantinedPartition, putRecords, removeRecords };
}
