import { expect, it } from 'vitest';
import { z } from 'zod';

import { createFakeKeyValueStore } from '../../dev/fakes/fakeStorage';
import { ScopedStorage } from '../storage/ScopedStorage';
import { readSnapshot, storeSnapshot } from './snapshotCache';

async function createAccount() {
  let nowMs = 0;
  const services = { keyValueStore: createFakeKeyValueStore(), clock: { getNowMs: () => nowMs++ } };
  return { services, storage: await ScopedStorage.open(services, 'account/') };
}

it('removes the least recently stored result when the cache is full', async () => {
  const account = await createAccount();

  for (const key of ['first', 'second', 'first', 'third'])
    storeSnapshot(account, key, ['a'.repeat(200_000)]);

  const storedKeys = ['first', 'second', 'third'].filter((key) =>
    readSnapshot(account, { key, schema: z.string() }),
  );
  expect(storedKeys).toEqual(['first', 'third']);
});

it('ignores a result in another format', async () => {
  const account = await createAccount();

  storeSnapshot(account, 'posts', [1]);

  expect(readSnapshot(account, { key: 'posts', schema: z.string() })).toBeUndefined();
});
