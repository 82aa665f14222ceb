import NetInfo from '@react-native-community/netinfo';
import { dequal } from 'dequal';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStatus, DeviceLocale, DeviceServices } from '../services/device';

function readAppStatus(): AppStatus {
  const status = AppState.currentState;
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateStore(): DeviceServices['appState'] {
  const store = createStore(() => ({ status: readAppStatus() }));
  AppState.addEventListener('change', () => store.setState({ status: readAppStatus() }));
  return store;
}

export function createNetworkStore(): DeviceServices['network'] {
  // By default NetInfo tests reachability on iOS by requesting a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  return store;
}

function readLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

/** The system settings can change while the app is in the background. */
export function createLocaleStore(appState: DeviceServices['appState']): DeviceServices['locale'] {
  const store = createStore(readLocale);
  appState.subscribe(() => {
    const locale = readLocale();
    if (!dequal(locale, store.getState())) store.setState(locale);
  });
  return store;
}
