import { randomUUID } from 'node:crypto';

import type { PairedBrowser } from '@belfry/core/model/pairedBrowser';
import {
  codeReplySchema,
  REQUEST_LIFETIME_MS,
  type CodeRequest,
} from '@belfry/core/model/relayMessage';
import type { RelayResponse } from '@belfry/core/relay/relayProtocol';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';
import { getBrowserReference } from './browserAccess';
import { deleteBrowserMessages, getReplyReference, getRequestReference } from './relayMessages';

/** Each request sends a push. */
const MIN_REQUEST_INTERVAL_MS = 5 * SECOND_MS;

/** The new request replaces the browser's earlier messages. */
export async function createRequest(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  browser: PairedBrowser,
  origin: string,
): Promise<RelayResponse> {
  const nowMs = clock.getNowMs();
  if (nowMs < (browser.lastRequestAt ?? 0) + MIN_REQUEST_INTERVAL_MS) {
    return { status: 'throttled' };
  }

  const request: CodeRequest = {
    kind: 'request',
    id: randomUUID(),
    userId: browser.userId,
    browserId: browser.id,
    browserName: browser.name,
    origin,
    expiresAt: nowMs + REQUEST_LIFETIME_MS,
  };
  await deleteBrowserMessages(firestore, transaction, browser.id);
  transaction.create(getRequestReference(firestore, request.id), request);
  transaction.update(getBrowserReference(firestore, browser.id), { lastRequestAt: nowMs });
  return { status: 'requested', requestId: request.id };
}

/** Returns the browser's reply and deletes it. */
export async function takeReply(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  browserId: string,
): Promise<RelayResponse> {
  const document = await transaction.get(getReplyReference(firestore, browserId));
  if (!document.exists) return { status: 'empty' };
  transaction.delete(document.ref);
  const { requestId, sealedCode, expiresAt } = codeReplySchema.parse(document.data());
  if (expiresAt <= clock.getNowMs()) return { status: 'empty' };
  return { status: 'replied', requestId, sealedCode };
}
