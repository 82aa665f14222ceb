import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../src/services/Services';
import { getOrigin, getPort, PROJECT_ID, readInheritedEnvironment } from './environment';

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function connectToEmulators(firebase: FirebaseServices): FirebaseServices {
  const environment = readInheritedEnvironment();
  connectAuthEmulator(firebase.auth, getOrigin(environment, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, environment.host, getPort(environment, 'firestore'));
  connectFunctionsEmulator(firebase.functions, environment.host, getPort(environment, 'functions'));
  return firebase;
}

/** A client for Node or a browser. Clients with different `appName` values share nothing. */
export function createEmulatorClient(appName: string, persistence?: Persistence): FirebaseServices {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  return connectToEmulators({
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  });
}
