import type { Unsubscribe } from '@belfry/core/model/primitives';
import { MINUTE_MS } from '@belfry/core/time/durations';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import { runInBackground } from '../../services/runInBackground';
import type { AccountScope } from '../../services/scopes';
import { getPortalKey, listConnectedPortals, type ConnectedPortal } from '../connectedPortal';
import { listConnections } from '../connectionCollection';
import { renewTimedOutSession } from '../portalSessions';
import { canWorkOnPortal, getHoldStore } from '../sessions/portalHolds';
import { findLocalState } from '../sessions/portalStates';
import { importPortals } from './importQueue';
import { hasSessionTimedOut, isImportDue } from './importSchedule';

const CHECK_INTERVAL_MS = MINUTE_MS;
const RENEWAL_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** While the app is open and online, renews timed-out sessions and starts the imports that are due. */
export function startImportScheduler(account: AccountScope): Unsubscribe {
  const { appState, clock, logger, network } = account.services;
  const nextRenewalTimes = new Map<string, number>();
  let isStopped = false;

  function canUsePortal(target: ConnectedPortal): boolean {
    return !isStopped && canWorkOnPortal(account, target);
  }

  function isRenewalDue(target: ConnectedPortal): boolean {
    const nowMs = clock.getNowMs();
    if (nowMs < (nextRenewalTimes.get(getPortalKey(target)) ?? 0)) return false;
    return hasSessionTimedOut(findLocalState(account, target), nowMs);
  }

  async function maintainPortal(target: ConnectedPortal): Promise<void> {
    if (canUsePortal(target) && isRenewalDue(target)) {
      nextRenewalTimes.set(getPortalKey(target), clock.getNowMs() + RENEWAL_RETRY_DELAY_MS);
      await renewTimedOutSession(account, target);
    }
    if (canUsePortal(target) && isImportDue(findLocalState(account, target), clock.getNowMs())) {
      await importPortals(account, [target]);
    }
  }

  function maintainPortals(): void {
    for (const target of listConnections(account).flatMap(listConnectedPortals)) {
      runInBackground(logger, `Maintaining ${target.portal.kind}`, maintainPortal(target));
    }
  }

  maintainPortals();
  const timer = setInterval(maintainPortals, CHECK_INTERVAL_MS);
  return combineUnsubscribes([
    appState.subscribe(maintainPortals),
    network.subscribe(maintainPortals),
    getHoldStore(account).subscribe(maintainPortals),
    () => {
      isStopped = true;
      clearInterval(timer);
    },
  ]);
}
