import type { LedgerEntry } from '@belfry/core/model/creditLedger';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

/**
 * The only writer of `credits`, which therefore equals the sum of the ledger. The transaction fails
 * if `entry.id` exists. Before a negative `delta`, the caller reads the balance in `transaction`.
 */
export function addLedgerEntry(
  firestore: Firestore,
  transaction: Transaction,
  entry: LedgerEntry,
): void {
  transaction.create(firestore.doc(`creditLedger/${entry.id}`), entry);
  transaction.update(firestore.doc(`users/${entry.userId}`), {
    credits: FieldValue.increment(entry.delta),
  });
}
