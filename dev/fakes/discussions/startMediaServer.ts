import { createServer } from 'node:http';

import { startListening, type RunningServer } from '../../backend/httpServer';
import { getPort, type DevEnvironment } from '../../environment';

export function startMediaServer(environment: DevEnvironment): Promise<RunningServer> {
  return startListening(createServer(), {
    host: environment.host,
    port: getPort(environment, 'media'),
  });
}
