import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';

import { createRecordingPush } from '../../../dev/fakes/createRecordingPush';
import { readInheritedEnvironment } from '../../../dev/environment';
import { retryClosedTransactions } from '../../../dev/functions/retryClosedTransactions';
import { restrictToHost } from '../../../dev/restrictToHost';
import { startIdentityProvider } from '../../../dev/simulators/identityProvider';
import { startTissSimulator } from '../../../dev/simulators/tiss/startTissSimulator';
import { nodeTransport } from '../../../functions/src/portal/nodeTransport';
import { dispatchDueJobs } from '../../../functions/src/registration/dispatchDueJobs';
import { runJobBatch } from '../../../functions/src/registration/runJobBatch';
import { maintainSessions } from '../../../functions/src/university/maintainSessions';

const TASK_HANDLERS = { runJobBatch, maintainSessions };

/** Runs in real time and skips every sleep. The simulator's clock follows it. */
function createSkippingClock({ conditions }) {
  let skippedMs = 0;
  const getNowMs = () => Date.now() + skippedMs;
  const skipTime = (durationMs) => {
    skippedMs += durationMs;
    conditions.clockOffsetMs += durationMs;
  };
  return {
    getNowMs,
    sleep: async (durationMs) => skipTime(durationMs),
    advanceTo: (timeMs) => skipTime(Math.max(0, timeMs - getNowMs())),
  };
}

/**
 * The server's handlers in this process, with a portal simulator. The Firestore project is the test's
 * own, because the dispatcher reads every job.
 */
export async function startBackend(startSimulator = startTissSimulator) {
  const { host } = readInheritedEnvironment();
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({ projectId }, projectId);
  const identityProvider = await startIdentityProvider();
  const simulator = await startSimulator({ identityProvider });
  onTestFinished(() => Promise.all([deleteApp(app), identityProvider.stop(), simulator.stop()]));

  const encryptionKey = randomBytes(32);
  const tasks = [];
  const services = {
    firestore: retryClosedTransactions(getFirestore(app)),
    clock: createSkippingClock(simulator),
    push: createRecordingPush(),
    transport: restrictToHost(nodeTransport, host),
    getEncryptionKey: () => encryptionKey,
    enqueueTask: async (name, task) => {
      tasks.push({ name, task });
    },
  };

  return {
    services,
    simulator,
    /** Runs the dispatcher at `timeMs`, then the tasks of one queue. */
    dispatchAt: async (timeMs, queueName = 'runJobBatch') => {
      services.clock.advanceTo(timeMs);
      tasks.length = 0;
      await dispatchDueJobs(services);
      for (const { task } of tasks.filter(({ name }) => name === queueName)) {
        await TASK_HANDLERS[queueName](services, task);
      }
    },
    readDocument: async (path) => (await services.firestore.doc(path).get()).data(),
    listDocuments: async (path) =>
      (await services.firestore.collection(path).get()).docs.map((document) => document.data()),
    listPushes: () => services.push.sentPushes.map(({ payload }) => payload),
    countBindingRequests: () => simulator.requests.filter(simulator.isBindingRequest).length,
  };
}
