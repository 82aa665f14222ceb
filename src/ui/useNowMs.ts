import { MINUTE_MS } from '@belfry/core/time/durations';
import { useEffect, useState } from 'react';

import { useServices } from '../services/scopes';
import { getThreadReservations } from '../services/ThreadReservations';

/** The current time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const services = useServices();
  const { clock, appState } = services;
  const reservations = getThreadReservations(services);
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, intervalMs - (clock.getNowMs() % intervalMs));
    }
    function updateTime(): void {
      clearTimeout(timer);
      // Registration opens on a full second, which is when this update is due as well.
      reservations.runOrDefer(() => setNowMs(clock.getNowMs()));
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock, intervalMs, reservations]);

  return nowMs;
}
