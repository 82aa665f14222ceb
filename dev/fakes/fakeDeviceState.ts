import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus, DeviceLocale, DeviceServices } from '../../src/services/device';

export interface FakeDeviceState extends Pick<DeviceServices, 'network'> {
  appState: StoreApi<{ status: AppStatus }>;
  locale: StoreApi<DeviceLocale>;
  /** False acts like airplane mode, for Firestore too. */
  setOnline: (isOnline: boolean) => Promise<void>;
}

export function createFakeDeviceState(firestore: Firestore): FakeDeviceState {
  const network = createStore(() => ({ isOnline: true }));
  return {
    appState: createStore<{ status: AppStatus }>(() => ({ status: 'active' })),
    locale: createStore<DeviceLocale>(() => ({
      languageTags: ['en-GB'],
      regionCode: 'AT',
      timeZone: 'Europe/Vienna',
      uses24HourClock: true,
      firstWeekday: 1,
    })),
    network,
    setOnline: async (isOnline) => {
      await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
      network.setState({ isOnline });
    },
  };
}
