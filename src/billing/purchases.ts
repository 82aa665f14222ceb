import {
  redeemReceiptContract,
  type ProductId,
  type Redemption,
} from '@belfry/core/model/products';

import type { Billing, Entitlement, PurchaseResult } from '../services/billing';
import { runInBackground } from '../services/runInBackground';
import type { Services } from '../services/Services';
import { assertOnline, callFunction } from '../sync/callFunction';

/** `undelivered`: the store was paid, but the server has not redeemed the receipt. */
export type StoreOutcome =
  | PurchaseResult['status']
  | 'restored'
  | 'nothing_to_restore'
  | 'undelivered'
  | 'other_account'
  | 'not_verified';

type RedemptionServices = Pick<Services, 'firebase' | 'network' | 'logger'>;

function isDelivered(redemption: Redemption): redemption is 'granted' | 'already_granted' {
  return redemption === 'granted' || redemption === 'already_granted';
}

/** The store reports a transaction until it is finished, so an interruption loses nothing. */
async function redeemEntitlement(
  services: RedemptionServices,
  { receipt, finish }: Entitlement,
): Promise<Redemption> {
  const redemption = await callFunction(services, redeemReceiptContract, { receipt });
  if (isDelivered(redemption)) runInBackground(services.logger, 'Finishing a purchase', finish());
  return redemption;
}

export function redeemEntitlements(
  services: RedemptionServices,
  entitlements: Entitlement[],
): Promise<Redemption[]> {
  return Promise.all(entitlements.map((entitlement) => redeemEntitlement(services, entitlement)));
}

export async function purchaseProduct(
  services: RedemptionServices,
  billing: Billing,
  productId: ProductId,
): Promise<StoreOutcome> {
  assertOnline(services);
  const result = await billing.purchase(productId);
  if (result.status !== 'purchased') return result.status;
  try {
    const redemption = await redeemEntitlement(services, result.entitlement);
    return isDelivered(redemption) ? 'purchased' : redemption;
  } catch (error) {
    services.logger.logError(`Redeeming ${productId} failed`, error);
    return 'undelivered';
  }
}

export async function restorePurchases(
  services: RedemptionServices,
  billing: Billing,
): Promise<StoreOutcome> {
  assertOnline(services);
  const redemptions = await redeemEntitlements(services, await billing.restore());
  if (redemptions.length === 0) return 'nothing_to_restore';
  if (redemptions.some(isDelivered)) return 'restored';
  return redemptions.includes('other_account') ? 'other_account' : 'not_verified';
}
