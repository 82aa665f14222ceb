import {
  pairBrowserContract,
  replyToBrowserContract,
  revokeBrowserContract,
} from '@belfry/core/model/browserLinkCallables';
import { relayRequestSchema } from '@belfry/core/relay/relayProtocol';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { handleRelayRequest } from './handleRelayRequest';
import { pairBrowser } from './pairBrowser';
import { deleteExpiredMessages } from './relayMessages';
import { replyToBrowser } from './replyToBrowser';
import { revokeBrowser } from './revokeBrowser';

export function createBrowserLinkFunctions(services: ServerServices): FunctionGroup {
  return {
    pairBrowser: createCallable(pairBrowserContract, (userId, request) =>
      pairBrowser(services, userId, request),
    ),
    revokeBrowser: createCallable(revokeBrowserContract, (userId, request) =>
      revokeBrowser(services, userId, request),
    ),
    replyToBrowser: createCallable(replyToBrowserContract, (userId, request) =>
      replyToBrowser(services, userId, request),
    ),
    relay: onRequest({ cors: /^chrome-extension:\/\// }, async (request, response) => {
      const body = relayRequestSchema.safeParse(request.body);
      if (body.success) response.json(await handleRelayRequest(services, body.data));
      else response.status(400).json({ error: z.prettifyError(body.error) });
    }),
    deleteExpiredRelayMessages: onSchedule('* * * * *', () => deleteExpiredMessages(services)),
  };
}
