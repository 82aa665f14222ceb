import { browserLocalPersistence } from 'firebase/auth';

import { registerApp } from '../../src/app/registerApp';
import type { Services } from '../../src/services/Services';
import { createDevServices } from '../createDevServices';
import { createEmulatorClient } from '../emulatorClient';
import { createFakePhoneServices, type FakePhoneServices } from '../fakes/fakePhone';
import { createFakeKeyValueStore, createFakeSecureStore } from '../fakes/fakeStorage';
import { browserFiles, createLocalStorageMap, proxyTransport } from './browserAdapters';

declare global {
  interface Window {
    /** The app's services, for the browser console and the screenshot scenarios. */
    belfry: Services & FakePhoneServices;
  }
}

const firebase = createEmulatorClient('preview', browserLocalPersistence);
const phoneServices: FakePhoneServices = {
  ...createFakePhoneServices(proxyTransport, firebase.firestore),
  keyValueStore: createFakeKeyValueStore(createLocalStorageMap('storage:')),
  secureStore: createFakeSecureStore(createLocalStorageMap('secure:')),
  files: browserFiles,
};
phoneServices.locale.setState({
  languageTags: [...navigator.languages],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

window.belfry = { ...createDevServices(phoneServices, firebase), ...phoneServices };
registerApp(window.belfry);
