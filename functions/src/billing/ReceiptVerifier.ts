import type { ProductId } from '@belfry/core/model/products';

export interface VerifiedTransaction {
  /** Unique across stores. Each renewal of a subscription has its own. */
  transactionId: string;
  /** For a renewal, the id of the purchase that it renews; otherwise `transactionId`. */
  originalTransactionId: string;
  productId: ProductId;
  /** The end of a subscription's period. Null for a credit pack. */
  expiresAt: number | null;
}

export interface ReceiptVerifier {
  /** Null when the store does not confirm `receipt`. Rejects when the store is unreachable. */
  verifyReceipt: (receipt: string) => Promise<VerifiedTransaction | null>;
}
