import '../src/platform/intlPolyfills';

import { registerApp } from '../src/app/registerApp';
import { createFirebaseServices } from '../src/platform/firebase';
import { createPhoneServices } from '../src/platform/phoneServices';
import { createDevServices } from './createDevServices';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from './emulatorClient';

const firebase = connectToEmulators(createFirebaseServices(EMULATOR_FIREBASE_OPTIONS));

registerApp(createDevServices(createPhoneServices(), firebase));
