import type { Unsubscribe } from '@belfry/core/model/primitives';
import { isPushEnabled, type PushPayload } from '@belfry/core/model/push';

import { getProfileStore } from '../account/profile';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope } from '../services/scopes';
import { describePush } from './describePush';

/** Shows a received push, or one whose cause this phone detected itself. */
export function presentPush(account: AccountScope, payload: PushPayload): void {
  const { localNotifications, logger } = account.services;
  if (!isPushEnabled(payload, getProfileStore(account).getState().preferences.notifications))
    return;
  const notification = { id: payload.id, ...describePush(account.device.i18n.t, payload) };
  runInBackground(logger, 'Presenting a push', localNotifications.present(notification));
}

export function startPushDelivery(account: AccountScope): Unsubscribe {
  const { push } = account.services;
  return combineUnsubscribes([
    push.onReceive((payload) => presentPush(account, payload)),
    push.register(account.userId),
  ]);
}
