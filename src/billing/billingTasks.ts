import type { Unsubscribe } from '@belfry/core/model/primitives';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope, AccountTask } from '../services/scopes';
import { redeemEntitlements } from './purchases';

/** Redeems renewals and interrupted purchases: at the start, in the foreground and back online. */
function startRedemption({ services }: AccountScope): Unsubscribe {
  const { appState, billing, logger, network } = services;
  let isStopped = false;

  async function redeemOpenEntitlements(): Promise<void> {
    if (billing === null || !network.getState().isOnline) return;
    const entitlements = await billing.getEntitlements();
    // After a sign-out, the callable would run as the next account.
    if (!isStopped) await redeemEntitlements(services, entitlements);
  }

  function requestRedemption(): void {
    runInBackground(logger, 'Redeeming entitlements', redeemOpenEntitlements());
  }

  requestRedemption();
  return combineUnsubscribes([
    network.subscribe(requestRedemption),
    appState.subscribe(({ status }) => {
      if (status === 'active') requestRedemption();
    }),
    () => {
      isStopped = true;
    },
  ]);
}

export const billingTasks: AccountTask[] = [startRedemption];
