import { randomUUID } from 'node:crypto';

import { userSchema } from '@belfry/core/model/user';
import { z } from 'zod';

import { redeemGrant, type Grant } from '../../functions/src/billing/redeemGrant';
import { findUserId, type OperatorServices } from './OperatorCommand';

export const GRANT_OPTIONS = { email: z.string(), reference: z.string().optional() };

/** A `reference` is granted once per account. Returns the result and the account's new state. */
export async function redeemOperatorGrant(
  services: OperatorServices,
  { email, reference = randomUUID() }: { email: string; reference?: string },
  contents: Pick<Grant, 'credits' | 'period'>,
): Promise<string> {
  const userId = await findUserId(services, email);
  const transactionId = `operator:${userId}:${contents.period?.plan ?? 'credits'}:${reference}`;
  const grant = { ...contents, transactionId, originalTransactionId: transactionId };
  const redemption = await redeemGrant(services, userId, grant);

  const profile = await services.firestore.doc(`users/${userId}`).get();
  const { credits, plan, planExpiresAt } = userSchema.parse(profile.data());
  const expiry = planExpiresAt === null ? '' : ` until ${new Date(planExpiresAt).toISOString()}`;
  return `${redemption}: ${email} has ${credits} credits and plan ${plan}${expiry}`;
}
