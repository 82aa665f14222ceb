/** The `demo-` prefix keeps the Firebase tools from contacting any cloud project. */
export const PROJECT_ID = 'demo-belfry';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEVELOPMENT_PORT_BASE = 9100;
export const TEST_PORT_BASE = 9150;

const PORT_OFFSETS = {
  preview: 0,
  metro: 1,
  auth: 2,
  firestore: 3,
  firestoreWebSocket: 4,
  functions: 5,
  tasks: 6,
  eventarc: 7,
  hub: 8,
  logging: 9,
  control: 10,
  identityProvider: 11,
  tiss: 12,
  moodle: 13,
  banner: 14,
  canvas: 15,
  calendarFeed: 16,
  media: 17,
};
export type ServiceName = keyof typeof PORT_OFFSETS;

/** Where one set of emulators, simulators and bundlers listens. */
export interface DevEnvironment {
  host: string;
  portBase: number;
}

export function getPort(environment: DevEnvironment, service: ServiceName): number {
  return environment.portBase + PORT_OFFSETS[service];
}

export function getOrigin(environment: DevEnvironment, service: ServiceName): string {
  const host = service === 'control' ? LOOPBACK_HOST : environment.host;
  return `http://${host}:${getPort(environment, service)}`;
}

/** The variables that pass `environment` to child processes, app bundles and the Admin SDK. */
export function toEnvironmentVariables(environment: DevEnvironment): Record<string, string> {
  return {
    EXPO_PUBLIC_DEV_HOST: environment.host,
    EXPO_PUBLIC_DEV_PORT_BASE: String(environment.portBase),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${environment.host}:${getPort(environment, 'firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${environment.host}:${getPort(environment, 'auth')}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The environment that the parent command started. */
export function readInheritedEnvironment(): DevEnvironment {
  const host = process.env.EXPO_PUBLIC_DEV_HOST;
  const portBase = process.env.EXPO_PUBLIC_DEV_PORT_BASE;
  if (host === undefined || portBase === undefined) {
    throw new Error('EXPO_PUBLIC_DEV_PORT_BASE is not set; use `npm run dev` or `npm test`');
  }
  return { host, portBase: Number(portBase) };
}

/** `BELFRY_PORT_OFFSET` shifts every port, so that several checkouts can run side by side. */
export function createEnvironment(portBase: number, host = LOOPBACK_HOST): DevEnvironment {
  return { host, portBase: portBase + Number(process.env.BELFRY_PORT_OFFSET ?? 0) };
}
