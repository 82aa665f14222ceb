import { SECOND_MS } from '@belfry/core/time/durations';
import { createContext, type ReactNode } from 'react';

import { useNowMs } from '../../ui/useNowMs';

/** The time of the latest tick, in epoch milliseconds. */
export const TickContext = createContext(0);

/** The one timer that drives every card. A tick renders only the consumers of `TickContext`. */
export function TickProvider({ children }: { children: ReactNode }): ReactNode {
  return <TickContext value={useNowMs(SECOND_MS)}>{children}</TickContext>;
}
