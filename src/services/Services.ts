import type { PushReceiver } from '@belfry/core/model/push';
import type { PortalTransport } from '@belfry/core/portal/transport';
import type { Clock } from '@belfry/core/time/clock';
import type { Auth, AuthCredential } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { AuthenticatorServices } from './authenticator';
import type { BillingServices } from './billing';
import type { DeviceServices } from './device';
import type { DiscussionServices, MediaServices } from './discussions';
import type { LocalNotifications } from './localNotifications';
import type { RegistrationServices } from './registration';
import type { UniversityServices } from './university';
import type { WidgetServices } from './widget';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface AppleAuthorization {
  code: string;
  bundleId: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Null when the student cancels. */
  requestCredential: () => Promise<{
    credential: AuthCredential;
    displayName: string | null;
    /** Needed to revoke Sign in with Apple. */
    appleAuthorization?: AppleAuthorization;
  } | null>;
}

/** What the phone provides. `src/platform/` implements it. */
export interface PhoneServices
  extends
    DeviceServices,
    AuthenticatorServices,
    DiscussionServices,
    RegistrationServices,
    UniversityServices,
    WidgetServices {
  clock: Clock;
  transport: PortalTransport;
  localNotifications: LocalNotifications;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `App`. */
export interface Services extends PhoneServices, BillingServices, MediaServices {
  firebase: FirebaseServices;
  platformSignIn: PlatformSignIn;
  push: PushReceiver;
}
