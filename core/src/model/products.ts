import { z } from 'zod';

import type { Plan } from './user';

const MAX_RECEIPT_LENGTH = 100_000;

/** In display order. The stores use these ids, except `plan_free`, which they do not sell. */
export const productIdSchema = z.enum([
  'credits_1',
  'credits_3',
  'credits_10',
  'plan_pro',
  'plan_lite',
  'plan_free',
]);
export type ProductId = z.infer<typeof productIdSchema>;

/** What one transaction of a product grants. Each period of a subscription is a transaction. */
export const PRODUCT_CONTENTS: Record<ProductId, { plan: Plan | null; credits: number }> = {
  credits_1: { plan: null, credits: 1 },
  credits_3: { plan: null, credits: 3 },
  credits_10: { plan: null, credits: 10 },
  plan_pro: { plan: 'pro', credits: 3 },
  plan_lite: { plan: 'lite', credits: 0 },
  plan_free: { plan: 'free', credits: 0 },
};

const redemptionSchema = z.enum(['granted', 'already_granted', 'other_account', 'not_verified']);
export type Redemption = z.infer<typeof redemptionSchema>;

export const redeemReceiptContract = {
  name: 'redeemReceipt',
  requestSchema: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  responseSchema: redemptionSchema,
};
