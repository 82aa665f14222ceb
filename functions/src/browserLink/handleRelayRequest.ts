import { getBrowserId } from '@belfry/core/relay/pairingCode';
import type { RelayCommand, RelayRequest, RelayResponse } from '@belfry/core/relay/relayProtocol';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';
import { readBrowserAccess, type BrowserAccess } from './browserAccess';
import { createRequest, takeReply } from './relayCommands';
import { deleteBrowserMessages, getReplyReference } from './relayMessages';
import { markBrowserRevoked } from './revokeBrowser';

/** Chrome stops a service worker whose `fetch` takes 30 s. */
const LONG_POLL_TIMEOUT_MS = 20 * SECOND_MS;

async function runCommand(
  services: ServerServices,
  transaction: Transaction,
  access: BrowserAccess,
  command: RelayCommand,
): Promise<RelayResponse> {
  if (access.status === 'unknown' || access.status === 'revoked') return { status: access.status };
  if (access.status === 'inactive' && command.action !== 'unpair') return { status: 'inactive' };

  const { browser, accountName } = access;
  switch (command.action) {
    case 'status':
      return { status: 'active', accountName };
    case 'request':
      return createRequest(services, transaction, browser, command.origin);
    case 'receive':
      return takeReply(services, transaction, browser.id);
    case 'cancel':
      await deleteBrowserMessages(services.firestore, transaction, browser.id);
      return { status: 'cancelled' };
    case 'unpair':
      await markBrowserRevoked(services.firestore, transaction, browser.id);
      return { status: 'revoked' };
  }
}

async function waitForReply(
  { firestore, clock }: ServerServices,
  browserId: string,
): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  const replyExists = new Promise<void>((resolve, reject) => {
    unsubscribe = getReplyReference(firestore, browserId).onSnapshot((reply) => {
      if (reply.exists) resolve();
    }, reject);
  });
  await Promise.race([replyExists, clock.sleep(LONG_POLL_TIMEOUT_MS)]).finally(unsubscribe);
}

export async function handleRelayRequest(
  services: ServerServices,
  { token, command }: RelayRequest,
): Promise<RelayResponse> {
  const { access, response } = await services.firestore.runTransaction(async (transaction) => {
    const access = await readBrowserAccess(services, transaction, getBrowserId(token));
    return { access, response: await runCommand(services, transaction, access, command) };
  });
  if (access.status !== 'active') return response;

  const { browser } = access;
  if (response.status === 'requested') {
    const { requestId } = response;
    await services.push.send(browser.userId, {
      type: 'code_request',
      id: `code_request_${requestId}`,
      requestId,
      browserName: browser.name,
    });
  }
  // A poll can outlive its client, so it leaves a reply that arrives for the next poll to take.
  if (response.status === 'empty') await waitForReply(services, browser.id);
  return response;
}
