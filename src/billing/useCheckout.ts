import type { ProductId } from '@belfry/core/model/products';
import { useState } from 'react';

import type { Billing } from '../services/billing';
import { useServices } from '../services/scopes';
import { useAsyncAction } from '../ui/useAsyncAction';
import { purchaseProduct, restorePurchases, type StoreOutcome } from './purchases';

type StoreRequest = ProductId | 'restore';

export interface Checkout {
  /** Ignored while another request is running. */
  startRequest: (billing: Billing, request: StoreRequest) => void;
  runningRequest: StoreRequest | null;
  outcome: StoreOutcome | null;
  dismissOutcome: () => void;
}

export function useCheckout(): Checkout {
  const services = useServices();
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const { run, isRunning } = useAsyncAction(async (billing: Billing, request: StoreRequest) => {
    setLastRequest(request);
    setOutcome(null);
    setOutcome(
      request === 'restore'
        ? await restorePurchases(services, billing)
        : await purchaseProduct(services, billing, request),
    );
  });
  return {
    startRequest: run,
    runningRequest: isRunning ? lastRequest : null,
    outcome,
    dismissOutcome: () => setOutcome(null),
  };
}
