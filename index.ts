import './src/platform/intlPolyfills';

import { registerApp, registerConfigurationNotice } from './src/app/registerApp';
import { createFirestorePushReceiver } from './src/notifications/createFirestorePushReceiver';
import { createFirebaseServices } from './src/platform/firebase';
import { createPhoneServices } from './src/platform/phoneServices';
import { createPlatformSignIn } from './src/platform/platformSignIn';
import { readReleaseConfig } from './src/platform/releaseConfig';

const config = readReleaseConfig();
const phoneServices = createPhoneServices();

if (config.ok) {
  const firebase = createFirebaseServices(config.firebase);
  registerApp({
    ...phoneServices,
    firebase,
    platformSignIn: createPlatformSignIn(config.googleWebClientId),
    push: createFirestorePushReceiver(firebase.firestore, phoneServices.logger),
    billing: null,
    mediaStore: null,
  });
} else {
  registerConfigurationNotice(phoneServices, config.missingVariables);
}
