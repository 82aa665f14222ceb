export type Billing = object;

export interface BillingServices {
  /** Null without a store adapter. */
  billing: Billing | null;
}
