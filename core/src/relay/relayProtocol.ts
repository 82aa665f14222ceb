import { z } from 'zod';

import { codeReplySchema, originSchema } from '../model/relayMessage';

const relayCommandSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['status', 'receive', 'cancel', 'unpair']) }),
  z.object({ action: z.literal('request'), origin: originSchema }),
]);
export type RelayCommand = z.infer<typeof relayCommandSchema>;

/** The JSON body that the extension posts to the `relay` function. */
export const relayRequestSchema = z.object({
  token: z.string().max(100),
  command: relayCommandSchema,
});
export type RelayRequest = z.infer<typeof relayRequestSchema>;

export const relayResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.enum(['unknown', 'revoked', 'inactive', 'throttled', 'cancelled', 'empty']),
  }),
  z.object({ status: z.literal('active'), accountName: z.string() }),
  z.object({ status: z.literal('requested'), requestId: z.string() }),
  codeReplySchema
    .pick({ requestId: true, sealedCode: true })
    .extend({ status: z.literal('replied') }),
]);
export type RelayResponse = z.infer<typeof relayResponseSchema>;
