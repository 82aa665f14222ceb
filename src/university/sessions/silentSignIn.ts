import type { PortalResult } from '@belfry/core/portal/PortalError';
import { SECOND_MS } from '@belfry/core/time/durations';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { hasSignIn, type ConnectedPortal } from '../connectedPortal';
import { createSerialQueue } from '../createSerialQueue';
import { createEntryUrl, restoreBrowserSession } from './browserSessions';
import { findLocalState } from './portalStates';
import { activateSession, expireSession, type VerifiedSession } from './sessionLifecycle';
import { readStoredSession } from './storedSessions';

const SIGN_IN_TIMEOUT_MS = 25 * SECOND_MS;

export const SESSION_EXPIRED = { ok: false, failure: 'session_expired' } as const;
export const UNREACHABLE = { ok: false, failure: 'unreachable' } as const;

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
  const store = getSilentSignInStore(account);
  const timer = setTimeout(() => cancelSilentSignIn(account), SIGN_IN_TIMEOUT_MS);
  const result = await new Promise<PortalResult<VerifiedSession>>((finish) => {
    store.setState({ request: { target, entryUrl: createEntryUrl(target.portal), finish } });
  });
  clearTimeout(timer);
  store.setState({ request: null });
  return result;
}

/** An unfinished sign-in is a connection error, and says nothing about the session. */
export function cancelSilentSignIn(account: AccountScope): void {
  getSilentSignInStore(account).getState().request?.finish(UNREACHABLE);
}

/** Tries single sign-on once. If that needs the student, the session becomes expired. */
export async function renewSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<PortalResult<unknown>> {
  const stored = await readStoredSession(account, target);
  if (stored === null || findLocalState(account, target)?.isExpired) return SESSION_EXPIRED;
  const result = await getSignInQueue(account)(() => signInSilently(account, target));
  if (result.ok) {
    const { session } = result.value;
    const { feedUrl } = stored.session.values;
    const values = feedUrl === undefined ? session.values : { ...session.values, feedUrl };
    await activateSession(account, target, { ...result.value, session: { ...session, values } });
  } else if (result.failure === 'session_expired') {
    expireSession(account, target);
  }
  return result;
}
