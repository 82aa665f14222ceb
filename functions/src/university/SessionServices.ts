import { getFunctions } from 'firebase-admin/functions';
import { defineSecret } from 'firebase-functions/params';

import type { ServerServices } from '../ServerServices';

/** The longest run that Cloud Tasks allows. */
const TASK_TIMEOUT_SEC = 1800;

const sessionEncryptionKey = defineSecret('SESSION_ENCRYPTION_KEY');

/** The options of every function that calls `getEncryptionKey`. */
export const SECRET_OPTIONS = { secrets: [sessionEncryptionKey] };

/** A failed task is not retried, because the next dispatch enqueues its work again. */
export const TASK_OPTIONS = {
  ...SECRET_OPTIONS,
  timeoutSeconds: TASK_TIMEOUT_SEC,
  memory: '512MiB',
  concurrency: 1,
  retryConfig: { maxAttempts: 1 },
} as const;

export interface ConnectionTask {
  connectionIds: string[];
}

/** The services of the functions that work with students' portal sessions. */
export interface SessionServices extends Pick<
  ServerServices,
  'firestore' | 'clock' | 'push' | 'transport'
> {
  getEncryptionKey: () => Uint8Array;
  enqueueTask: (name: 'runJobBatch' | 'maintainSessions', task: ConnectionTask) => Promise<void>;
}

export function createSessionServices(services: ServerServices): SessionServices {
  return {
    ...services,
    getEncryptionKey: () => Buffer.from(sessionEncryptionKey.value(), 'base64'),
    enqueueTask: (name, task) =>
      getFunctions()
        .taskQueue<ConnectionTask>(name)
        .enqueue(task, { dispatchDeadlineSeconds: TASK_TIMEOUT_SEC }),
  };
}
