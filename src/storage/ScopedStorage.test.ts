import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createFakeKeyValueStore } from '../../dev/fakes/fakeStorage';
import { ScopedStorage } from './ScopedStorage';

async function openStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const keyValueStore = createFakeKeyValueStore(values);
  const storage = await ScopedStorage.open(
    { keyValueStore, logger: { logError: vi.fn() } },
    'scope/',
  );
  return { storage, values, keyValueStore };
}

it('stores a value with its format version', async () => {
  const { storage, values } = await openStorage();

  storage.write('name', () => 'text');
  await storage.flush();

  expect(values.get('scope/name')).toBe('{"version":1,"data":"text"}');
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a value of the wrong type', '{"version":1,"data":7}'],
  ['an unknown format version', '{"version":2,"data":"text"}'],
])('%s', (_name, corruptText) => {
  const initialValues = {
    'scope/corrupt': corruptText,
    'scope/valid': '{"version":1,"data":"text"}',
  };

  it('is kept when its key is written again', async () => {
    const { storage, values } = await openStorage(initialValues);

    storage.read('corrupt', z.string());
    storage.write('corrupt', () => 'new text');
    await storage.flush();

    expect([...values.values()]).toContain(corruptText);
  });

  it('is reported', async () => {
    const { storage } = await openStorage(initialValues);

    storage.read('corrupt', z.string());
    await storage.flush();

    expect(storage.problems.getState().quarantinedKeys).toEqual(['corrupt']);
  });

  it('leaves other values readable', async () => {
    const { storage } = await openStorage(initialValues);

    storage.read('corrupt', z.string());

    expect(storage.read('valid', z.string())).toBe('text');
  });
});

describe('a failed write', () => {
  async function failWrite() {
    const result = await openStorage();
    const multiSet = vi
      .spyOn(result.keyValueStore, 'multiSet')
      .mockRejectedValue(new Error('Disk full'));
    result.storage.write('name', () => 'text');
    return { ...result, multiSet, isStored: await result.storage.flush() };
  }

  it('is reported', async () => {
    expect((await failWrite()).isStored).toBe(false);
  });

  it('is repeated by the next flush', async () => {
    const { storage, values, multiSet } = await failWrite();

    multiSet.mockRestore();
    await storage.flush();

    expect(values.has('scope/name')).toBe(true);
  });
});

it('clears only its own prefix', async () => {
  const { storage, values } = await openStorage({ 'scope/name': '', 'other/name': '' });

  await storage.clear();

  expect([...values.keys()]).toEqual(['other/name']);
});

it('ignores a write after clear', async () => {
  const { storage, values } = await openStorage();
  await storage.clear();

  storage.write('name', () => 'text');
  await storage.flush();

  expect(values.size).toBe(0);
});
