import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { systemClock } from '@belfry/core/time/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { getRandomValues } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import nacl from 'tweetnacl';

import { consoleLogger as logger } from '../services/consoleLogger';
import { runInBackground } from '../services/runInBackground';
import type { PhoneServices } from '../services/Services';
import { createAuthenticatorServices } from './authenticator/authenticatorServices';
import { createAppStateStore, createLocaleStore, createNetworkStore } from './deviceState';
import { createDiscussionServices } from './discussions/discussionServices';
import { files } from './files';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { createRegistrationServices } from './registrationServices';
import { secureStore } from './secureStore';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { createUniversityServices } from './university/universityServices';
import { createWidgetServices } from './widget/widgetServices';

/** Call it once, while the entry module is evaluated: it also configures the native modules. */
export function createPhoneServices(): PhoneServices {
  runInBackground(logger, 'Keeping the splash screen', SplashScreen.preventAutoHideAsync());
  // Hermes has no `crypto.getRandomValues`, which tweetnacl uses by default.
  nacl.setPRNG((bytes, byteCount) => bytes.set(getRandomValues(new Uint8Array(byteCount))));
  const appState = createAppStateStore();

  return {
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    appState,
    network: createNetworkStore(),
    locale: createLocaleStore(appState),
    clock: systemClock,
    logger,
    keyValueStore: AsyncStorage,
    secureStore,
    files,
    links,
    localNotifications: createLocalNotifications(),
    transport: createFetchTransport(fetch),
    DateTimePicker: SystemDateTimePicker,
    playHaptic: () =>
      runInBackground(logger, 'Playing a haptic', impactAsync(ImpactFeedbackStyle.Light)),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
    hideSplashScreen: SplashScreen.hide,
    ...createAuthenticatorServices(),
    ...createDiscussionServices(),
    ...createRegistrationServices(),
    ...createUniversityServices(),
    ...createWidgetServices(),
  };
}
