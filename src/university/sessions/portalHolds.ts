import type { Unsubscribe } from '@belfry/core/model/primitives';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { getPortalKey, type ConnectedPortal } from '../connectedPortal';

/**
 * A JSF portal allows one active view per session, so background work waits during a hold. The
 * in-app browser can reach every portal, and therefore holds them all.
 */
type PortalHold = { owner: 'browser' } | { owner: 'registration'; target: ConnectedPortal };

export const getHoldStore = memoizeByScope((_account: AccountScope) =>
  createStore<{ holds: PortalHold[] }>(() => ({ holds: [] })),
);

export function addHold(account: AccountScope, hold: PortalHold): Unsubscribe {
  const store = getHoldStore(account);
  store.setState(({ holds }) => ({ holds: [...holds, hold] }));
  return () => store.setState(({ holds }) => ({ holds: holds.filter((other) => other !== hold) }));
}

export function isHeldForRegistration(account: AccountScope, target: ConnectedPortal): boolean {
  const { holds } = getHoldStore(account).getState();
  return holds.some(
    (hold) => hold.owner === 'registration' && getPortalKey(hold.target) === getPortalKey(target),
  );
}

/** Only `background` counts as closed: iOS reports `inactive` while Control Centre is open. */
export function canWorkOnPortal(account: AccountScope, target: ConnectedPortal): boolean {
  const { appState, network } = account.services;
  const isOpen = appState.getState().status !== 'background';
  return isOpen && network.getState().isOnline && !isPortalHeld(account, target);
}

export function isPortalHeld(account: AccountScope, target: ConnectedPortal): boolean {
  const { holds } = getHoldStore(account).getState();
  return holds.some(({ owner }) => owner === 'browser') || isHeldForRegistration(account, target);
}
