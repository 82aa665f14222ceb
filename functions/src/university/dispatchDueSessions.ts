import type { SessionServices } from './SessionServices';

/** Each session of a task can import at the same time. */
const MAX_TASK_SESSION_COUNT = 20;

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
