import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context } from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import {
  getPort,
  PROJECT_ID,
  toEnvironmentVariables,
  type DevEnvironment,
  type ServiceName,
} from '../environment';
import { startChildService, type StopService } from './childProcess';

/** Holds the generated Firebase project and the logs of one environment. */
export function getStateDirectory(environment: DevEnvironment): string {
  return path.resolve('.emulators', String(environment.portBase));
}

function createFirebaseConfig(environment: DevEnvironment): object {
  const getAddress = (service: ServiceName): object => ({
    host: environment.host,
    port: getPort(environment, service),
  });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: getAddress('auth'),
      firestore: {
        ...getAddress('firestore'),
        websocketPort: getPort(environment, 'firestoreWebSocket'),
      },
      functions: getAddress('functions'),
      tasks: getAddress('tasks'),
      eventarc: getAddress('eventarc'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      ui: { enabled: false },
      // The rules tests use separate projects, so that they fire no trigger.
      singleProjectMode: false,
    },
  };
}

function writeFirebaseProject(environment: DevEnvironment, directory: string): void {
  mkdirSync(`${directory}/functions`, { recursive: true });
  writeFileSync(`${directory}/firebase.json`, JSON.stringify(createFirebaseConfig(environment)));
  copyFileSync('firestore.rules', `${directory}/firestore.rules`);
  copyFileSync('functions/package.json', `${directory}/functions/package.json`);
  // The emulator asks Secret Manager for any secret that this file lacks.
  writeFileSync(
    `${directory}/functions/.secret.local`,
    `SESSION_ENCRYPTION_KEY=${randomBytes(32).toString('base64')}\n`,
  );
}

/** Starts Auth, Firestore and Functions, and points this process and its children at them. */
export async function startEmulators(environment: DevEnvironment): Promise<StopService> {
  const directory = getStateDirectory(environment);
  Object.assign(process.env, toEnvironmentVariables(environment));
  writeFirebaseProject(environment, directory);
  const bundler = await context({
    ...getFunctionsBuildOptions('dev/functions/index.ts', `${directory}/functions/build/index.js`),
    // The emulator's discovery process does not inherit this environment.
    define: {
      'process.env.EXPO_PUBLIC_DEV_HOST': JSON.stringify(environment.host),
      'process.env.EXPO_PUBLIC_DEV_PORT_BASE': JSON.stringify(String(environment.portBase)),
    },
  });
  await bundler.rebuild();
  await bundler.watch();

  const stopEmulators = await startChildService({
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    workingDirectory: directory,
    variables: {
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logFile: `${directory}/emulators.log`,
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
  });
  return async () => {
    await bundler.dispose();
    await stopEmulators();
  };
}
