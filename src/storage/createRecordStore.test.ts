import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createFakeKeyValueStore } from '../../dev/fakes/fakeStorage';
import { createRecordStore } from './createRecordStore';
import { ScopedStorage } from './ScopedStorage';

async function openStore(keyValueStore = createFakeKeyValueStore()) {
  const storage = await ScopedStorage.open({ keyValueStore, logger: { logError: vi.fn() } }, '');
  const store = createRecordStore(storage, {
    name: 'events',
    schema: z.object({ id: z.string(), month: z.string() }),
    getPartition: (record) => record.month,
  });
  return { keyValueStore, storage, store };
}

async function readStoredRecords(keyValueStore) {
  return [...(await openStore(keyValueStore)).store.getState().records.values()];
}

function createMarchRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) => ({ id: String(index), month: '03' }));
}

it('splits a partition of more than 200 records', async () => {
  const { keyValueStore, storage, store } = await openStore();

  store.putRecords(createMarchRecords(401));
  await storage.flush();

  expect(await keyValueStore.getAllKeys()).toEqual(['events/03', 'events/03#1', 'events/03#2']);
});

it('rewrites only the stored value of an updated record', async () => {
  const { keyValueStore, storage, store } = await openStore();
  store.putRecords(createMarchRecords(401));
  await storage.flush();
  const multiSet = vi.spyOn(keyValueStore, 'multiSet');

  store.putRecords([{ id: '200', month: '03' }]);
  await storage.flush();

  expect(multiSet).toHaveBeenCalledExactlyOnceWith([['events/03#1', expect.any(String)]]);
});

it('keeps the new version of a moved record when its old partition was not removed', async () => {
  const { keyValueStore, storage, store } = await openStore();
  store.putRecords([
    { id: 'other', month: '03' },
    { id: 'moved', month: '04' },
  ]);
  await storage.flush();
  vi.spyOn(keyValueStore, 'multiRemove').mockRejectedValue(new Error('Process was killed'));

  store.putRecords([{ id: 'moved', month: '03' }]);
  await storage.flush();

  expect(await readStoredRecords(keyValueStore)).toContainEqual({ id: 'moved', month: '03' });
});
