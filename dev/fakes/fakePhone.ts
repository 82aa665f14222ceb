import type { PortalTransport } from '@belfry/core/portal/transport';
import { PortalError } from '@belfry/core/portal/PortalError';
import { systemClock } from '@belfry/core/time/clock';
import type { Firestore } from 'firebase/firestore';

import { consoleLogger } from '../../src/services/consoleLogger';
import type { PhoneServices } from '../../src/services/Services';
import { createFakeAuthenticatorServices } from './authenticator/fakeAuthenticatorServices';
import { createFakeDiscussionServices } from './discussions/fakeDiscussionServices';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDeviceState, type FakeDeviceState } from './fakeDeviceState';
import { createFakeFiles } from './fakeFiles';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './fakeLocalNotifications';
import { createFakeRegistrationServices } from './fakeRegistrationServices';
import { createFakeKeyValueStore, createFakeSecureStore } from './fakeStorage';
import { createFakeWidgetServices } from './fakeWidgetServices';
import { createFakeUniversityServices } from './university/fakeUniversityServices';

/** The phone's services with the controls of their fakes. */
export type FakePhoneServices = PhoneServices &
  FakeDeviceState &
  ReturnType<typeof createFakeAuthenticatorServices> &
  ReturnType<typeof createFakeDiscussionServices> &
  ReturnType<typeof createFakeUniversityServices> & {
    links: FakeLinks;
    localNotifications: FakeLocalNotifications;
  };

/** Stands in for every native module, in the browser preview and in rendered tests. */
export function createFakePhoneServices(
  onlineTransport: PortalTransport,
  firestore: Firestore,
): FakePhoneServices {
  const deviceState = createFakeDeviceState(firestore);
  const { network } = deviceState;
  const transport: PortalTransport = async (request) => {
    if (!network.getState().isOnline) throw new PortalError('unreachable', 'The phone is offline');
    return onlineTransport(request);
  };
  return {
    appVersion: '1.0.0 (1)',
    ...deviceState,
    clock: systemClock,
    logger: consoleLogger,
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeSecureStore(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    localNotifications: createFakeLocalNotifications(),
    transport,
    DateTimePicker: FakeDateTimePicker,
    playHaptic: () => {},
    setColorScheme: () => {},
    hideSplashScreen: () => {},
    ...createFakeAuthenticatorServices(),
    ...createFakeDiscussionServices(),
    ...createFakeRegistrationServices(),
    ...createFakeUniversityServices(transport),
    ...createFakeWidgetServices(),
  };
}
