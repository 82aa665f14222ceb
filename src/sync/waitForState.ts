import type { ReadonlyStore } from '../services/device';

/** Resolves when the state of `store` meets `condition`, or after `timeoutMs` if that is given. */
export async function waitForState<State>(
  store: ReadonlyStore<State>,
  condition: (state: State) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (condition(store.getState())) return;
  await new Promise<void>((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (condition(state)) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
