import type { PushSender } from '@belfry/core/model/push';
import type { PortalTransport } from '@belfry/core/portal/transport';
import { systemClock, type Clock } from '@belfry/core/time/clock';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { ReceiptVerifier } from './billing/ReceiptVerifier';
import type { ServerMediaStore } from './discussions/ServerMediaStore';
import { createFirestorePush } from './push/createFirestorePush';

export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  push: PushSender;
  transport: PortalTransport;
  /** Null without a store adapter: the server then accepts no receipt. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null without a storage adapter. */
  mediaStore: ServerMediaStore | null;
}

export function createServerServices(
  app: App,
  adapters: Pick<ServerServices, 'transport' | 'receiptVerifier' | 'mediaStore'>,
): ServerServices {
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    clock: systemClock,
    push: createFirestorePush(firestore, systemClock),
    ...adapters,
  };
}
