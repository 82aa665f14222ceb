import type { Unsubscribe } from '@belfry/core/model/primitives';

import type { Outbox } from './Outbox';
import { listSendableEntries } from './outboxEntry';

const MIN_BACKLOG_COUNT = 50;

/**
 * Runs a listener except while `outbox` has many entries of `kind` to send. Firestore re-examines a
 * listener's whole result after each write, which would make sending a large import quadratic.
 */
export function pauseDuringBacklog(
  outbox: Outbox,
  kind: string,
  startListener: () => Unsubscribe,
): Unsubscribe {
  let stopListener: Unsubscribe | null = null;

  function updateListener(): void {
    const entries = outbox.listEntries().filter((entry) => entry.kind === kind);
    if (listSendableEntries(entries).length < MIN_BACKLOG_COUNT) {
      stopListener ??= startListener();
    } else {
      stopListener?.();
      stopListener = null;
    }
  }

  updateListener();
  const unsubscribe = outbox.store.subscribe(updateListener);
  return () => {
    unsubscribe();
    stopListener?.();
  };
}
