import { useStore } from 'zustand';

import { useServices } from '../services/scopes';

export function useIsOnline(): boolean {
  return useStore(useServices().network, (state) => state.isOnline);
}
