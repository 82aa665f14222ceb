import { createServer, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { toPortalResult } from '@belfry/core/portal/PortalError';
import type { TransportRequest } from '@belfry/core/portal/transport';

import type { ServerServices } from '../../functions/src/ServerServices';
import { getOrigin, getPort, type DevEnvironment } from '../environment';
import type { Simulators } from '../simulators/startSimulators';
import { advanceJob } from './advanceJob';
import { startListening, type RunningServer } from './httpServer';

const transport = createFetchTransport(fetch);

/** Serves `/proxy`, the preview's route to the simulators, and `/advance-job`, on loopback only. */
export function startControlServer(
  environment: DevEnvironment,
  services: ServerServices,
  { origins, tiss, banner }: Simulators,
): Promise<RunningServer> {
  async function handleRequest(request: IncomingMessage): Promise<unknown> {
    const body = await readJson(request);
    if (request.url === '/advance-job')
      return advanceJob(services, { tiss, banner }, body as { jobId?: string });
    const portalRequest = body as TransportRequest;
    const isSimulator = origins.includes(new URL(portalRequest.url).origin);
    return isSimulator
      ? toPortalResult(transport(portalRequest))
      : { ok: false, failure: 'unreachable' };
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', getOrigin(environment, 'preview'));
    handleRequest(request).then(
      (result) => response.end(JSON.stringify(result)),
      (error: unknown) => response.writeHead(400).end(String(error)),
    );
  });
  return startListening(server, { port: getPort(environment, 'control') });
}
