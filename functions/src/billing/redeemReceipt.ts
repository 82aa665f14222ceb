import { PRODUCT_CONTENTS, type Redemption } from '@belfry/core/model/products';

import type { ServerServices } from '../ServerServices';
import { redeemGrant, type GrantServices } from './redeemGrant';

export async function redeemReceipt(
  services: GrantServices & Pick<ServerServices, 'receiptVerifier'>,
  userId: string,
  receipt: string,
): Promise<Redemption> {
  const verified = await services.receiptVerifier?.verifyReceipt(receipt);
  if (!verified) return 'not_verified';

  const { productId, expiresAt, ...transactionIds } = verified;
  const { plan, credits } = PRODUCT_CONTENTS[productId];
  if (plan === null) {
    return redeemGrant(services, userId, { ...transactionIds, credits, period: null });
  }
  if (expiresAt === null) throw new Error(`expiresAt must be a number for ${productId}, got null`);
  const period = { plan, planExpiresAt: expiresAt };
  return redeemGrant(services, userId, { ...transactionIds, credits, period });
}
