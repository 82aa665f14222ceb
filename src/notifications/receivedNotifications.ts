import { storedNotificationSchema, type StoredNotification } from '@belfry/core/model/push';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  writeBatch,
  type CollectionReference,
} from 'firebase/firestore';

import { runInBackground } from '../services/runInBackground';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { useLiveDocuments, type LiveDocuments } from '../sync/useLiveDocuments';

const LISTED_NOTIFICATION_COUNT = 50;

function getCollection({ services, userId }: AccountScope): CollectionReference {
  return collection(services.firebase.firestore, 'users', userId, 'notifications');
}

const getSource = memoizeByScope((account: AccountScope) => ({
  key: 'notifications',
  schema: storedNotificationSchema,
  target: query(
    getCollection(account),
    orderBy('sentAt', 'desc'),
    limit(LISTED_NOTIFICATION_COUNT),
  ),
}));

/** Newest first. */
export function useReceivedNotifications(): LiveDocuments<StoredNotification> & {
  unread: StoredNotification[];
} {
  const notifications = useLiveDocuments(getSource(useAccount()));
  return { ...notifications, unread: notifications.values?.filter(({ read }) => !read) ?? [] };
}

export function markAsRead(account: AccountScope, notifications: StoredNotification[]): void {
  const { firebase, logger } = account.services;
  const batch = writeBatch(firebase.firestore);
  for (const { payload } of notifications) {
    batch.update(doc(getCollection(account), payload.id), { read: true });
  }
  runInBackground(logger, 'Marking notifications as read', batch.commit());
}
