import { z } from 'zod';

import { pairedBrowserSchema } from './pairedBrowser';
import { createRefusableSchema } from './refusable';
import { codeReplySchema } from './relayMessage';

const browserIdSchema = pairedBrowserSchema.shape.id;

export const pairBrowserContract = {
  name: 'pairBrowser',
  requestSchema: pairedBrowserSchema.pick({
    id: true,
    name: true,
    platform: true,
    publicKey: true,
  }),
  responseSchema: createRefusableSchema(['plan_required', 'limit_reached', 'already_used']),
};
export type PairRequest = z.infer<typeof pairBrowserContract.requestSchema>;
export type PairResponse = z.infer<typeof pairBrowserContract.responseSchema>;

/** Works on every plan. */
export const revokeBrowserContract = {
  name: 'revokeBrowser',
  requestSchema: z.object({ browserId: browserIdSchema }),
  responseSchema: z.null(),
};

export const replyToBrowserContract = {
  name: 'replyToBrowser',
  requestSchema: codeReplySchema
    .pick({ requestId: true, sealedCode: true })
    .extend({ browserId: browserIdSchema }),
  responseSchema: createRefusableSchema(['not_paired', 'inactive', 'request_ended']),
};
export type ReplyRequest = z.infer<typeof replyToBrowserContract.requestSchema>;
export type ReplyResponse = z.infer<typeof replyToBrowserContract.responseSchema>;
