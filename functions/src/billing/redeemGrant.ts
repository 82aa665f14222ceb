import { createHash } from 'node:crypto';

import { improvesPlan, type PlanPeriod } from '@belfry/core/model/plans';
import type { Redemption } from '@belfry/core/model/products';
import { userSchema } from '@belfry/core/model/user';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ServerServices } from '../ServerServices';
import { addLedgerEntry } from './addLedgerEntry';
import type { VerifiedTransaction } from './ReceiptVerifier';

export type GrantServices = Pick<ServerServices, 'firestore' | 'clock'>;

export interface Grant extends Pick<
  VerifiedTransaction,
  'transactionId' | 'originalTransactionId'
> {
  credits: number;
  period: PlanPeriod | null;
}

function getRedemptionReference(firestore: Firestore, transactionId: string): DocumentReference {
  const hash = createHash('sha256').update(transactionId).digest('hex');
  return firestore.doc(`redeemedTransactions/${hash}`);
}

/** Account deletion sets `userId` to null. */
function belongsToOtherUser(redemption: DocumentSnapshot, userId: string): boolean {
  return (redemption.get('userId') ?? userId) !== userId;
}

/**
 * Grants a transaction's credits once, to one account, which then also owns its renewals. The plan
 * is compared on every call, so that a paid period still applies after a better plan has expired or
 * its account was deleted.
 */
export function redeemGrant(
  { firestore, clock }: GrantServices,
  userId: string,
  { transactionId, originalTransactionId, credits, period }: Grant,
): Promise<Redemption> {
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (!user.exists) throw new HttpsError('failed-precondition', `User ${userId} has no profile`);
    const [redemption, original] = await Promise.all([
      transaction.get(getRedemptionReference(firestore, transactionId)),
      transaction.get(getRedemptionReference(firestore, originalTransactionId)),
    ]);
    if (belongsToOtherUser(redemption, userId) || belongsToOtherUser(original, userId)) {
      return 'other_account';
    }

    const nowMs = clock.getNowMs();
    // A renewal can arrive before its original purchase, which it then claims but does not grant.
    for (const document of [redemption, original]) {
      if (document.get('userId') !== userId) {
        transaction.set(document.ref, { userId }, { merge: true });
      }
    }
    if (period !== null && improvesPlan(userSchema.parse(user.data()), period, nowMs)) {
      transaction.update(user.ref, { ...period });
    }
    if (redemption.get('isGranted') === true) return 'already_granted';

    transaction.set(redemption.ref, { userId, isGranted: true });
    if (credits > 0) {
      addLedgerEntry(firestore, transaction, {
        id: `purchase_${redemption.id}`,
        userId,
        delta: credits,
        reason: 'purchase',
        jobId: null,
        at: nowMs,
      });
    }
    return 'granted';
  });
}
