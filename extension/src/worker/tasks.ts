import { REPLY_LIFETIME_MS, REQUEST_LIFETIME_MS } from '@belfry/core/model/relayMessage';
import { formatPairingCode } from '@belfry/core/relay/pairingCode';
import type { RelayResponse } from '@belfry/core/relay/relayProtocol';
import { openSealedCode } from '@belfry/core/relay/sealedCode';
import { systemClock } from '@belfry/core/time/clock';
import { SECOND_MS } from '@belfry/core/time/durations';

import type { LinkState, PendingRequest, PopupCommand, RequestTarget } from '../linkState';
import { callRelay } from './callRelay';
import { loadCredentials, resetCredentials } from './credentials';
import { fillTab } from './fillTab';

const PAIRING_POLL_INTERVAL_MS = SECOND_MS;
const PLATFORM_NAMES: Record<string, string> = { win: 'Windows', mac: 'macOS', cros: 'ChromeOS' };

interface TaskContext {
  signal: AbortSignal;
  setState: (state: LinkState) => void;
}

/** Calls the relay, and resolves with the state in which it ends. */
export type Task = (context: TaskContext) => Promise<LinkState>;

function toRefusalState({ status }: RelayResponse): LinkState {
  if (status === 'inactive' || status === 'throttled') return { name: status };
  if (status === 'revoked' || status === 'unknown') return { name: 'revoked' };
  throw new Error(`Unexpected relay status ${status}`);
}

/** Fills only when the origin that the student approved is the origin that made `request`. */
async function deliverCode(sealedCode: string, request: PendingRequest | null): Promise<LinkState> {
  const payload = openSealedCode(sealedCode, (await loadCredentials()).secretKey);
  if (payload === null) throw new Error('sealedCode was not sealed for this browser');
  const { code, entryName, origin } = payload;
  const result = request?.origin === origin ? await fillTab(request, code) : 'unrequested';
  if (result === 'filled') return { name: 'filled' };
  return {
    name: 'code',
    code,
    entryName,
    reason: result,
    expiresAt: Date.now() + REPLY_LIFETIME_MS,
  };
}

async function waitForPairing({ signal, setState }: TaskContext): Promise<RelayResponse> {
  const platform = PLATFORM_NAMES[(await chrome.runtime.getPlatformInfo()).os] ?? 'Linux';
  setState({ name: 'pairing', pairingCode: formatPairingCode(await loadCredentials(), platform) });
  while (true) {
    await systemClock.sleep(PAIRING_POLL_INTERVAL_MS);
    const response = await callRelay({ action: 'status' }, signal);
    if (response.status !== 'unknown') return response;
  }
}

/** Shows the pairing status, then waits for a code that the phone sends without a request. */
export async function watchRelay(context: TaskContext): Promise<LinkState> {
  let pairing = await callRelay({ action: 'status' }, context.signal);
  if (pairing.status === 'unknown') pairing = await waitForPairing(context);
  if (pairing.status !== 'active') return toRefusalState(pairing);

  context.setState({ name: 'ready', accountName: pairing.accountName });
  while (true) {
    const response = await callRelay({ action: 'receive' }, context.signal);
    if (response.status === 'empty') continue;
    if (response.status !== 'replied') return toRefusalState(response);
    if (response.sealedCode !== null) return deliverCode(response.sealedCode, null);
  }
}

export async function waitForReply(
  context: TaskContext,
  request: PendingRequest,
): Promise<LinkState> {
  context.setState({ name: 'waiting', request });
  while (Date.now() < request.expiresAt) {
    const response = await callRelay({ action: 'receive' }, context.signal);
    if (response.status === 'empty') continue;
    if (response.status !== 'replied') return toRefusalState(response);
    if (response.sealedCode === null) return { name: 'declined' };
    return deliverCode(response.sealedCode, response.requestId === request.id ? request : null);
  }
  return { name: 'timeout' };
}

async function requestCode(context: TaskContext, target: RequestTarget): Promise<LinkState> {
  const response = await callRelay({ action: 'request', origin: target.origin }, context.signal);
  if (response.status !== 'requested') return toRefusalState(response);
  const expiresAt = Date.now() + REQUEST_LIFETIME_MS;
  return waitForReply(context, { ...target, id: response.requestId, expiresAt });
}

export async function runCommand(context: TaskContext, command: PopupCommand): Promise<LinkState> {
  if (command.type === 'request') return requestCode(context, command.target);
  if (command.type === 'cancel') await callRelay({ action: 'cancel' }, context.signal);
  if (command.type === 'unpair') {
    await callRelay({ action: 'unpair' }, context.signal);
    await resetCredentials();
  }
  return watchRelay(context);
}
