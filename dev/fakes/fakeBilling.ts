import { PRODUCT_CONTENTS, type ProductId } from '@belfry/core/model/products';
import { DAY_MS } from '@belfry/core/time/durations';

import type { VerifiedTransaction } from '../../functions/src/billing/ReceiptVerifier';
import type { Billing, Entitlement, Product, PurchaseResult } from '../../src/services/billing';
import { generateId } from '../../src/storage/generateId';
import { createFakeReceipt } from './fakeReceiptVerifier';

const PERIOD_MS = 30 * DAY_MS;

const PRODUCTS: Product[] = [
  { id: 'plan_free', price: '€0', period: null },
  { id: 'plan_lite', price: '€0.99', period: 'month' },
  { id: 'plan_pro', price: '€3.99', period: 'month' },
  { id: 'credits_1', price: '€1.99', period: null },
  { id: 'credits_3', price: '€4.99', period: null },
  { id: 'credits_10', price: '€12.99', period: null },
];

export interface FakeBilling extends Billing {
  settings: {
    purchaseStatus: PurchaseResult['status'];
    /** Without a subscription, `restore` finds Pro, as if it was bought on another phone. */
    restoresPro: boolean;
  };
  renewSubscription: () => void;
}

/** One store account. Give it to a second phone to simulate a reinstall. */
export function createFakeBilling(): FakeBilling {
  const settings: FakeBilling['settings'] = { purchaseStatus: 'purchased', restoresPro: true };
  const unfinished = new Set<VerifiedTransaction>();
  let subscription: VerifiedTransaction | null = null;

  function addTransaction(
    productId: ProductId,
    renewed?: VerifiedTransaction,
  ): VerifiedTransaction {
    const isSubscription = PRODUCT_CONTENTS[productId].plan !== null;
    const transactionId = generateId();
    const transaction = {
      transactionId,
      originalTransactionId: renewed?.originalTransactionId ?? transactionId,
      productId,
      expiresAt: isSubscription ? (renewed?.expiresAt ?? Date.now()) + PERIOD_MS : null,
    };
    unfinished.add(transaction);
    if (isSubscription) subscription = transaction;
    return transaction;
  }

  function toEntitlement(transaction: VerifiedTransaction): Entitlement {
    return {
      receipt: createFakeReceipt(transaction),
      finish: async () => void unfinished.delete(transaction),
    };
  }

  async function getEntitlements(): Promise<Entitlement[]> {
    const transactions = subscription ? new Set(unfinished).add(subscription) : unfinished;
    return [...transactions].map(toEntitlement);
  }

  return {
    settings,
    getEntitlements,
    getProducts: async () => PRODUCTS,
    purchase: async (productId) => {
      const status = settings.purchaseStatus;
      if (status !== 'purchased') return { status };
      return { status, entitlement: toEntitlement(addTransaction(productId)) };
    },
    restore: () => {
      if (subscription === null && settings.restoresPro) addTransaction('plan_pro');
      return getEntitlements();
    },
    renewSubscription: () => {
      if (subscription === null) throw new Error('renewSubscription requires a subscription');
      addTransaction(subscription.productId, subscription);
    },
  };
}
