import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

function throwRetryableError(error: unknown): never {
  const isClosed =
    error instanceof Error && error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * The Admin SDK repeats a transaction that the server has ended, but recognizes only the deployed
 * server's message for that. This makes `firestore` recognize the emulator's too.
 */
export function retryClosedTransactions(firestore: Firestore): Firestore {
  const runTransaction = Firestore.prototype.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction((transaction) => update(transaction).catch(throwRetryableError), options);
  return firestore;
}
