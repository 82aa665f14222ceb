import { exportSession, type PortalContext } from '@belfry/core/connectors/portalContext';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import {
  authorizeServerAccessContract,
  type AuthorizeResponse,
} from '@belfry/core/model/serverAccess';
import { toPortalResult, type PortalResult } from '@belfry/core/portal/PortalError';
import type { PortalSession } from '@belfry/core/portal/session';
import type { PortalTransport } from '@belfry/core/portal/transport';
import { toFailureReason } from '@belfry/core/registration/checkJobs';

import { runInBackground } from '../services/runInBackground';
import { memoizeByScope, type AccountScope } from '../services/scopes';
import { assertOnline, callFunction } from '../sync/callFunction';
import { getPortalKey, getSignInConnector, type ConnectedPortal } from './connectedPortal';
import { createSerialQueue, type SerialQueue } from './createSerialQueue';
import { hasSessionTimedOut } from './imports/importSchedule';
import { removeBrowserSession } from './sessions/browserSessions';
import { createPhoneContext } from './sessions/createPhoneContext';
import { addHold } from './sessions/portalHolds';
import { findLocalState } from './sessions/portalStates';
import { expireSession, extendSession, setSessionExpiry } from './sessions/sessionLifecycle';
import { renewSession, SESSION_EXPIRED } from './sessions/silentSignIn';
import { readStoredSession, writeStoredSession } from './sessions/storedSessions';

type PortalOperation<Value> = (context: PortalContext) => Promise<Value>;

const getPortalQueues = memoizeByScope((_account: AccountScope) => new Map<string, SerialQueue>());

export function runExclusively<Value>(
  account: AccountScope,
  target: ConnectedPortal,
  task: () => Promise<Value>,
): Promise<Value> {
  const queues = getPortalQueues(account);
  const enqueue = queues.get(getPortalKey(target)) ?? createSerialQueue();
  queues.set(getPortalKey(target), enqueue);
  return enqueue(task);
}

/** Null when the student has not signed in to the portal on this phone. */
export async function readPortalSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<PortalSession | null> {
  return (await readStoredSession(account, target))?.session ?? null;
}

/** Stores the cookies and values that an operation changed. */
export async function savePortalSession(
  account: AccountScope,
  target: ConnectedPortal,
  session: PortalSession,
): Promise<void> {
  const stored = await readStoredSession(account, target);
  if (stored !== null) await writeStoredSession(account, target, { ...stored, session });
}

/** Keeps imports and the in-app browser off the portal until the result is called. */
export function holdPortal(account: AccountScope, target: ConnectedPortal): Unsubscribe {
  return addHold(account, { owner: 'registration', target });
}

async function runOnce<Value>(
  account: AccountScope,
  target: ConnectedPortal,
  operation: PortalOperation<Value>,
  sendRequest: PortalTransport,
): Promise<PortalResult<Value>> {
  const session = await readPortalSession(account, target);
  if (session === null) return SESSION_EXPIRED;
  // A feed is requested without cookies, which does not restart the portal's idle timer.
  let hasSentCookies = false;
  const transport: PortalTransport = (request) => {
    hasSentCookies ||= 'Cookie' in request.headers;
    return sendRequest(request);
  };
  const context = createPhoneContext({ clock: account.services.clock, transport }, target, session);
  const result = await toPortalResult(operation(context));
  await savePortalSession(account, target, exportSession(context));
  if (result.ok && hasSentCookies) extendSession(account, target);
  return result;
}

/**
 * Runs `operation` on this phone's session, after the portal's earlier operations. If the portal
 * refuses the session and single sign-on renews it, `operation` runs a second time.
 */
export function runWithPortal<Value>(
  account: AccountScope,
  target: ConnectedPortal,
  operation: PortalOperation<Value>,
  transport = account.services.transport,
): Promise<PortalResult<Value>> {
  return runExclusively(account, target, async () => {
    const result = await runOnce(account, target, operation, transport);
    if (result.ok || result.failure !== 'session_expired') return result;
    const renewal = await renewSession(account, target);
    if (!renewal.ok) return renewal;
    const retry = await runOnce(account, target, operation, transport);
    if (!retry.ok && retry.failure === 'session_expired') expireSession(account, target);
    return retry;
  });
}

/** Proves that the session is valid, and renews it if necessary. */
export function verifyPortalSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<PortalResult<{ idleTimeoutMs: number }>> {
  return runWithPortal(account, target, getSignInConnector(target.portal).verifySession);
}

export function renewTimedOutSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<void> {
  return runExclusively(account, target, async () => {
    const state = findLocalState(account, target);
    if (hasSessionTimedOut(state, account.services.clock.getNowMs())) {
      await renewSession(account, target);
    }
  });
}

async function transferSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<AuthorizeResponse> {
  const session = await readPortalSession(account, target);
  if (session === null) return { ok: false, refusal: 'session_expired' };
  const request = { connectionId: target.connection.id, session };
  const response = await callFunction(account.services, authorizeServerAccessContract, request);
  if (!response.ok) return response;
  await savePortalSession(account, target, { ...session, cookies: [] });
  await removeBrowserSession(account, target.portal);
  setSessionExpiry(account, target, account.services.clock.getNowMs());
  return response;
}

/**
 * Authorizes Server Mode with this phone's session. The phone then gets a new one by single
 * sign-on, so that neither side can end the other's. Rejects without a network.
 */
export async function handOverSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<AuthorizeResponse> {
  assertOnline(account.services);
  const verification = await verifyPortalSession(account, target);
  if (!verification.ok) return { ok: false, refusal: toFailureReason(verification.failure) };
  const response = await runExclusively(account, target, () => transferSession(account, target));
  const renewal = renewTimedOutSession(account, target);
  runInBackground(account.services.logger, 'Renewing a transferred session', renewal);
  return response;
}
