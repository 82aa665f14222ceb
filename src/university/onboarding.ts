import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { createValueStore } from '../storage/createValueStore';
import { listConnections } from './connectionCollection';

const getOnboardingStore = memoizeByScope((account: AccountScope) =>
  createValueStore(account.storage, {
    key: 'onboarding',
    schema: z.object({ isComplete: z.boolean() }),
    initialState: { isComplete: false },
  }),
);

export function needsOnboarding(account: AccountScope): boolean {
  return (
    !getOnboardingStore(account).getState().isComplete && listConnections(account).length === 0
  );
}

export function completeOnboarding(account: AccountScope): void {
  getOnboardingStore(account).setState({ isComplete: true });
}
