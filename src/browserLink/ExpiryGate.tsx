import { SECOND_MS } from '@belfry/core/time/durations';
import type { ReactNode } from 'react';

import { useNowMs } from '../ui/useNowMs';

interface ExpiryGateProps {
  expiresAt: number;
  fallback?: ReactNode;
  children: ReactNode;
}

/** Replaces `children` with `fallback` at `expiresAt`. Its timer does not render them again. */
export function ExpiryGate({ expiresAt, fallback, children }: ExpiryGateProps): ReactNode {
  return useNowMs(SECOND_MS) < expiresAt ? children : fallback;
}
