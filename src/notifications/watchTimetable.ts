import type { Unsubscribe } from '@belfry/core/model/primitives';

import { subscribeToFormatter } from '../account/formatter';
import { getEventCollection } from '../calendar/eventCollection';
import { getCourseCollection } from '../courses/courseCollection';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import type { AccountScope } from '../services/scopes';
import { getThreadReservations } from '../services/ThreadReservations';

/** Lets the screen render a change first, and combines the changes of one import. */
const DEBOUNCE_DELAY_MS = 300;

interface Subscribable {
  subscribe: (listener: () => void) => Unsubscribe;
}

/**
 * Calls `update` after the start, and after a change of the events, the courses, the formatter, the
 * app state or one of `otherStores`.
 */
export function watchTimetable(
  account: AccountScope,
  update: () => void,
  otherStores: Subscribable[] = [],
): Unsubscribe {
  const { appState } = account.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function runUpdate(): void {
    getThreadReservations(account.services).runOrDefer(() => {
      if (!isStopped) update();
    });
  }

  function requestUpdate(): void {
    clearTimeout(timer);
    // The system suspends timers outside the foreground.
    if (appState.getState().status === 'active') timer = setTimeout(runUpdate, DEBOUNCE_DELAY_MS);
    else runUpdate();
  }

  function stopUpdates(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  const stores: Subscribable[] = [
    getEventCollection(account).store,
    getCourseCollection(account).store,
    appState,
    ...otherStores,
  ];
  requestUpdate();
  return combineUnsubscribes([
    ...stores.map((store) => store.subscribe(requestUpdate)),
    subscribeToFormatter(account, requestUpdate),
    stopUpdates,
  ]);
}
