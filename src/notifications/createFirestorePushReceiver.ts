import {
  storedNotificationSchema,
  type PushPayload,
  type PushReceiver,
} from '@belfry/core/model/push';
import { collection, limit, orderBy, query, type Firestore } from 'firebase/firestore';

import type { Logger } from '../services/device';
import { listenToQuery } from '../sync/listeners';

const WATCHED_NOTIFICATION_COUNT = 20;

/** Receives the pushes that are sent while the app is open. It cannot wake a closed app. */
export function createFirestorePushReceiver(firestore: Firestore, logger: Logger): PushReceiver {
  const listeners = new Set<(payload: PushPayload) => void>();
  return {
    onReceive: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    register: (userId) => {
      const newestNotifications = query(
        collection(firestore, 'users', userId, 'notifications'),
        orderBy('sentAt', 'desc'),
        limit(WATCHED_NOTIFICATION_COUNT),
      );
      let hasInitialSnapshot = false;
      return listenToQuery(newestNotifications, {
        next: (snapshot) => {
          const changes = hasInitialSnapshot ? snapshot.docChanges() : [];
          hasInitialSnapshot ||= !snapshot.metadata.fromCache;
          for (const { doc } of changes.filter(({ type }) => type === 'added')) {
            const { payload } = storedNotificationSchema.parse(doc.data());
            for (const listener of listeners) listener(payload);
          }
        },
        error: (error) => logger.logError('Receiving pushes failed', error),
      });
    },
  };
}
