import type { Unsubscribe } from '@belfry/core/model/primitives';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}
