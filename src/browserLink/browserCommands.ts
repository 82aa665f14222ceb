import {
  pairBrowserContract,
  replyToBrowserContract,
  revokeBrowserContract,
  type PairRequest,
  type PairResponse,
  type ReplyRequest,
  type ReplyResponse,
} from '@belfry/core/model/browserLinkCallables';
import type { CodeRequest } from '@belfry/core/model/relayMessage';
import { sealCode, type CodePayload } from '@belfry/core/relay/sealedCode';

import type { AccountScope } from '../services/scopes';
import { callFunction } from '../sync/callFunction';
import { refreshBrowsers } from './pairedBrowsers';
import { getPinnedKeyStore } from './pinnedKeys';

export async function pairBrowser(
  account: AccountScope,
  request: PairRequest,
): Promise<PairResponse> {
  // Pinned first, since the server can pair the browser although its response is lost.
  // A QR code that repeats a known id never replaces that browser's key.
  getPinnedKeyStore(account).setState((keys) => ({
    [request.id]: request.publicKey,
    ...keys,
  }));
  const response = await callFunction(account.services, pairBrowserContract, request);
  await refreshBrowsers(account);
  return response;
}

export async function revokeBrowser(account: AccountScope, browserId: string): Promise<void> {
  await callFunction(account.services, revokeBrowserContract, { browserId });
  getPinnedKeyStore(account).setState(
    ({ [browserId]: _revokedKey, ...otherKeys }) => otherKeys,
    true,
  );
  await refreshBrowsers(account);
}

export async function sendCode(
  account: AccountScope,
  target: Pick<ReplyRequest, 'browserId' | 'requestId'>,
  payload: CodePayload,
): Promise<ReplyResponse | { ok: false; refusal: 'unverified' }> {
  const publicKey = getPinnedKeyStore(account).getState()[target.browserId];
  if (publicKey === undefined) return { ok: false, refusal: 'unverified' };
  const request = { ...target, sealedCode: sealCode(payload, publicKey) };
  const response = await callFunction(account.services, replyToBrowserContract, request);
  if (!response.ok) await refreshBrowsers(account);
  return response;
}

/** A refusal is not reported: it means that the browser gets no code either. */
export async function declineRequest(account: AccountScope, request: CodeRequest): Promise<void> {
  await callFunction(account.services, replyToBrowserContract, {
    browserId: request.browserId,
    requestId: request.id,
    sealedCode: null,
  });
}
