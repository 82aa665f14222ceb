import type { ProductId } from '@belfry/core/model/products';

export interface Product {
  id: ProductId;
  /** As the store formats it, in the currency of the store account. */
  price: string;
  /** Null unless the product is a subscription. */
  period: 'month' | 'halfYear' | 'year' | null;
}

/** A paid store transaction. */
export interface Entitlement {
  receipt: string;
  /** Tells the store that the purchase was delivered. Idempotent. */
  finish: () => Promise<void>;
}

/** `pending`: the payment awaits approval, and is then reported by `getEntitlements`. */
export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'pending' };

export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (id: ProductId) => Promise<PurchaseResult>;
  /** Syncs with the store account, which can ask for its password, and returns the entitlements. */
  restore: () => Promise<Entitlement[]>;
  /** Active subscriptions and unfinished transactions. It shows no prompt. */
  getEntitlements: () => Promise<Entitlement[]>;
}

export interface BillingServices {
  /** Null without a store adapter. */
  billing: Billing | null;
}
