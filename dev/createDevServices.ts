import { createFirestorePushReceiver } from '../src/notifications/createFirestorePushReceiver';
import type { FirebaseServices, PhoneServices, Services } from '../src/services/Services';
import { createFakeMediaStore } from './fakes/discussions/fakeMediaStore';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakePlatformSignIn } from './fakes/fakePlatformSignIn';

/** Adds the stand-ins for the hosted services. */
export function createDevServices(
  phoneServices: PhoneServices,
  firebase: FirebaseServices,
): Services {
  return {
    ...phoneServices,
    firebase,
    platformSignIn: createFakePlatformSignIn(),
    push: createFirestorePushReceiver(firebase.firestore, phoneServices.logger),
    billing: createFakeBilling(),
    mediaStore: createFakeMediaStore(firebase.auth),
  };
}
