import type { PortalResult } from '@belfry/core/portal/PortalError';
import { SECOND_MS } from '@belfry/core/time/durations';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { getPortalKey, hasSignIn, type ConnectedPortal } from '../connectedPortal';
import { createSerialQueue } from '../createSerialQueue';
import { createEntryUrl, restoreBrowserSession } from './browserSessions';
import { isHeldForRegistration, isPortalHeld } from './portalHolds';
import { findLocalState, isStillConnected } from './portalStates';
import { expireSession, replaceSession, type VerifiedSession } from './sessionLifecycle';

const SIGN_IN_TIMEOUT_MS = 25 * SECOND_MS;

export const SESSION_EXPIRED = { ok: false, failure: 'session_expired' } as const;
const UNREACHABLE = { ok: false, failure: 'unreachable' } as const;

export interface SilentSignInRequest {
  target: ConnectedPortal;
  entryUrl: string;
  /** Calls after the first have no effect. */
  finish: (result: PortalResult<VerifiedSession>) => void;
}

/** `SilentSignInHost` loads the request in a hidden WebView. */
export const getSilentSignInStore = memoizeByScope((_account: AccountScope) =>
  createStore<{ request: SilentSignInRequest | null }>(() => ({ request: null })),
);

const getSignInQueue = memoizeByScope((_account: AccountScope) => createSerialQueue());

async function signInSilently(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<PortalResult<VerifiedSession>> {
  if (!hasSignIn(target)) return SESSION_EXPIRED;
  await restoreBrowserSession(account, target);
  const isOpenInBrowser = isPortalHeld(account, target) && !isHeldForRegistration(account, target);
  if (isOpenInBrowser || !isStillConnected(account, target)) return UNREACHABLE;
  const store = getSilentSignInStore(account);
  const timer = setTimeout(() => cancelSilentSignIn(account), SIGN_IN_TIMEOUT_MS);
  const result = await new Promise<PortalResult<VerifiedSession>>((finish) => {
    store.setState({ request: { target, entryUrl: createEntryUrl(target.portal), finish } });
  });
  clearTimeout(timer);
  store.setState({ request: null });
  return result;
}

/** Ends the sign-in to `target`, or to any portal, as a connection error and not as an expiry. */
export function cancelSilentSignIn(account: AccountScope, target?: ConnectedPortal): void {
  const { request } = getSilentSignInStore(account).getState();
  if (request === null || (target && getPortalKey(target) !== getPortalKey(request.target))) return;
  request.finish(UNREACHABLE);
}

/** Tries single sign-on once. If that needs the student, the session becomes expired. */
export async function renewSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<PortalResult<unknown>> {
  if (findLocalState(account, target)?.isExpired !== false) return SESSION_EXPIRED;
  const result = await getSignInQueue(account)(() => signInSilently(account, target));
  if (result.ok) await replaceSession(account, target, result.value);
  else if (result.failure === 'session_expired') expireSession(account, target);
  return result;
}
