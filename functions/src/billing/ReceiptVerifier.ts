export interface VerifiedTransaction {
  transactionId: string;
  productId: string;
  expiresAt: number | null;
}

export interface ReceiptVerifier {
  /** Null when the store does not confirm `receipt`. */
  verifyReceipt: (receipt: string) => Promise<VerifiedTransaction | null>;
}
