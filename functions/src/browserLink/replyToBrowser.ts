import type { ReplyRequest, ReplyResponse } from '@belfry/core/model/browserLinkCallables';
import {
  codeRequestSchema,
  REPLY_LIFETIME_MS,
  type CodeReply,
} from '@belfry/core/model/relayMessage';

import type { ServerServices } from '../ServerServices';
import { readBrowserAccess } from './browserAccess';
import { getReplyReference, getRequestReference } from './relayMessages';

export function replyToBrowser(
  services: ServerServices,
  userId: string,
  { browserId, requestId, sealedCode }: ReplyRequest,
): Promise<ReplyResponse> {
  const { firestore, clock } = services;
  return firestore.runTransaction<ReplyResponse>(async (transaction) => {
    const nowMs = clock.getNowMs();
    const access = await readBrowserAccess(services, transaction, browserId);
    const isOwner = access.status !== 'unknown' && access.browser.userId === userId;
    if (!isOwner || access.status === 'revoked') return { ok: false, refusal: 'not_paired' };
    if (access.status === 'inactive') return { ok: false, refusal: 'inactive' };

    if (requestId !== null) {
      const document = await transaction.get(getRequestReference(firestore, requestId));
      const request = codeRequestSchema.safeParse(document.data()).data;
      if (request?.browserId !== browserId || request.expiresAt <= nowMs) {
        return { ok: false, refusal: 'request_ended' };
      }
      transaction.delete(document.ref);
    }

    const expiresAt = nowMs + REPLY_LIFETIME_MS;
    const reply: CodeReply = { kind: 'reply', userId, browserId, requestId, sealedCode, expiresAt };
    transaction.set(getReplyReference(firestore, browserId), reply);
    return { ok: true };
  });
}
