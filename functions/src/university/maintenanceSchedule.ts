import type { Firestore } from 'firebase-admin/firestore';

import { getSecretReference, parseSecret, type ConnectionSecret } from './connectionSecret';
import type { SessionServices } from './SessionServices';

/** Each session of a task can import at the same time. */
const MAX_TASK_SESSION_COUNT = 20;

type Schedule = Pick<ConnectionSecret, 'maintainAt' | 'isImportRequested'>;

/** Sets `schedule` if the stored one meets `precondition`, and then returns the previous one. */
export function replaceSchedule(
  firestore: Firestore,
  connectionId: string,
  schedule: Schedule,
  precondition: (stored: Schedule) => boolean = () => true,
): Promise<Schedule | null> {
  return firestore.runTransaction(async (transaction) => {
    const reference = getSecretReference(firestore, connectionId);
    const stored = parseSecret(await transaction.get(reference));
    if (stored === null || !precondition(stored)) return null;
    transaction.update(reference, schedule);
    return stored;
  });
}

export async function dispatchDueSessions(services: SessionServices): Promise<void> {
  const { docs } = await services.firestore
    .collection('connectionSecrets')
    .where('maintainAt', '<=', services.clock.getNowMs())
    .select()
    .get();
  for (let index = 0; index < docs.length; index += MAX_TASK_SESSION_COUNT) {
    const connectionIds = docs.slice(index, index + MAX_TASK_SESSION_COUNT).map(({ id }) => id);
    await services.enqueueTask('maintainSessions', { connectionIds });
  }
}
