import { writeBatch, type Firestore, type WriteBatch } from 'firebase/firestore';

import { isRefusal } from './firebaseErrors';

type AddWrite = (batch: WriteBatch) => void;

/**
 * Returns a function that commits the writes of one tick in one batch. A batch is atomic, so after
 * a refusal each write is committed alone, and only the refused one fails.
 */
export function createWriteBatcher(firestore: Firestore): (addWrite: AddWrite) => Promise<void> {
  let openGroup: { writes: AddWrite[]; committed: Promise<void> } | null = null;

  async function commitWrites(writes: AddWrite[]): Promise<void> {
    const batch = writeBatch(firestore);
    for (const addWrite of writes) addWrite(batch);
    await batch.commit();
  }

  return async (addWrite) => {
    if (openGroup === null) {
      const writes: AddWrite[] = [];
      const committed = Promise.resolve().then(() => {
        openGroup = null;
        return commitWrites(writes);
      });
      openGroup = { writes, committed };
    }
    const group = openGroup;
    group.writes.push(addWrite);
    try {
      await group.committed;
    } catch (error) {
      if (group.writes.length === 1 || !isRefusal(error)) throw error;
      await commitWrites([addWrite]);
    }
  };
}
