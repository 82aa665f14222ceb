import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '../environment';
import type { StopService } from './childProcess';

export interface ListenOptions {
  host?: string;
  /** By default, a free port. */
  port?: number;
}

export interface RunningServer {
  origin: string;
  stop: StopService;
}

export async function startListening(
  server: Server,
  { host = LOOPBACK_HOST, port = 0 }: ListenOptions,
): Promise<RunningServer> {
  await once(server.listen({ host, port, backlog: 2048 }), 'listening');
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
