import { MINUTE_MS } from '@belfry/core/time/durations';
import { useEffect, useState } from 'react';

import { useServices } from '../services/scopes';

/** The current time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNowMs(intervalMs = MINUTE_MS): number {
  const { clock, appState } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, intervalMs - (clock.getNowMs() % intervalMs));
    }
    function updateTime(): void {
      clearTimeout(timer);
      setNowMs(clock.getNowMs());
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return nowMs;
}
