import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { nodeTransport } from '../../functions/src/portal/nodeTransport';
import { createServerServices, type ServerServices } from '../../functions/src/ServerServices';
import { PROJECT_ID, readInheritedEnvironment } from '../environment';
import { fakeServerMediaStore } from '../fakes/discussions/fakeServerMediaStore';
import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';
import { restrictToHost } from '../restrictToHost';
import { retryClosedTransactions } from './retryClosedTransactions';

export function createDevServerServices(): ServerServices {
  const { host } = readInheritedEnvironment();
  // Without `serviceAccountId`, enqueuing a task asks the cloud metadata server for one.
  const app =
    getApps()[0] ??
    initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'emulator@example.invalid' });
  retryClosedTransactions(getFirestore(app));
  return createServerServices(app, {
    transport: restrictToHost(nodeTransport, host),
    receiptVerifier: fakeReceiptVerifier,
    mediaStore: fakeServerMediaStore,
  });
}
