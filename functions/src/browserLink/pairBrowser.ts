import type { PairRequest, PairResponse } from '@belfry/core/model/browserLinkCallables';
import type { PairedBrowser } from '@belfry/core/model/pairedBrowser';
import { MAX_BROWSER_COUNT_BY_PLAN } from '@belfry/core/model/plans';

import type { ServerServices } from '../ServerServices';
import { getBrowserReference, readOwner } from './browserAccess';

export function pairBrowser(
  services: ServerServices,
  userId: string,
  request: PairRequest,
): Promise<PairResponse> {
  const { firestore, clock } = services;
  return firestore.runTransaction<PairResponse>(async (transaction) => {
    const owner = await readOwner(services, transaction, userId);
    if (owner === null || owner.plan === 'free') return { ok: false, refusal: 'plan_required' };

    const isRetry = owner.browsers.some(
      ({ id, publicKey }) => id === request.id && publicKey === request.publicKey,
    );
    if (isRetry) return { ok: true };

    const reference = getBrowserReference(firestore, request.id);
    if ((await transaction.get(reference)).exists) return { ok: false, refusal: 'already_used' };
    if (owner.browsers.length >= MAX_BROWSER_COUNT_BY_PLAN[owner.plan]) {
      return { ok: false, refusal: 'limit_reached' };
    }

    const browser: PairedBrowser = {
      ...request,
      userId,
      pairedAt: clock.getNowMs(),
      lastRequestAt: null,
      revoked: false,
    };
    transaction.create(reference, browser);
    return { ok: true };
  });
}
