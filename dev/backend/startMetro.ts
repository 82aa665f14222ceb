import path from 'node:path';

import { getPort, LOOPBACK_HOST, type DevEnvironment } from '../environment';
import { startChildService, type StopService } from './childProcess';
import { getStateDirectory } from './startEmulators';

const PROJECT_DIRECTORIES = { metro: 'dev', preview: 'dev/preview' };

/** Serves the development build's bundle (`metro`) or the browser preview (`preview`). */
export function startMetro(
  environment: DevEnvironment,
  service: 'metro' | 'preview',
): Promise<StopService> {
  const hostType = environment.host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const port = String(getPort(environment, service));
  return startChildService({
    command: path.resolve('node_modules/.bin/expo'),
    args: ['start', '--dev-client', '--host', hostType, '--port', port],
    workingDirectory: PROJECT_DIRECTORIES[service],
    variables: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: environment.host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logFile: `${getStateDirectory(environment)}/${service}.log`,
    readyPattern: /Waiting on http/,
  });
}
