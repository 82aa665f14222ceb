import { isPushEnabled, type PushSender, type StoredNotification } from '@belfry/core/model/push';
import { userSchema } from '@belfry/core/model/user';
import type { Clock } from '@belfry/core/time/clock';
import type { Firestore } from 'firebase-admin/firestore';

/** Delivers through `users/{uid}/notifications`, which reaches an open app only. */
export function createFirestorePush(firestore: Firestore, clock: Clock): PushSender {
  return {
    send: (userId, payload) =>
      firestore.runTransaction(async (transaction) => {
        const userReference = firestore.doc(`users/${userId}`);
        const reference = userReference.collection('notifications').doc(payload.id);
        const [user, existing] = await transaction.getAll(userReference, reference);
        if (!user?.exists || existing?.exists) return;
        const { preferences } = userSchema.parse(user.data());
        if (!isPushEnabled(payload, preferences.notifications)) return;

        const notification: StoredNotification = { payload, sentAt: clock.getNowMs(), read: false };
        transaction.create(reference, notification);
      }),
  };
}
