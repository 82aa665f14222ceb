import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { performance } from 'node:perf_hooks';
import { text as readText } from 'node:stream/consumers';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import { startListening, type ListenOptions, type RunningServer } from '../backend/httpServer';
import type { SimulatorRequest, SimulatorResponse } from './http';

/** TCP and TLS 1.3 each take one round trip before the first request of a connection. */
const HANDSHAKE_ROUND_TRIP_COUNT = 2;

interface NetworkConditions {
  roundTripMs: number;
  /** Each round trip varies uniformly by up to this much in either direction. */
  jitterMs: number;
  /** The portal's clock minus the real time. */
  clockOffsetMs: number;
}

/** Replaces the response to one request. */
interface Fault {
  matchesRequest: (request: SimulatorRequest) => boolean;
  /** True when the portal processes the request before it fails. */
  isProcessed?: boolean;
  response: SimulatorResponse | 'hang' | 'reset';
}

export interface SimulatorServer extends RunningServer {
  conditions: NetworkConditions;
  /** Each fault applies to the first request that it matches, and is then removed. */
  faults: Fault[];
  requests: SimulatorRequest[];
}

function parseCookies(header = ''): Map<string, string> {
  const pairs = [...header.matchAll(/([^=;\s]+)=([^;]*)/g)].reverse();
  return new Map(pairs.map(([, name = '', value = '']) => [name, value]));
}

/** Returns the simulated delay. */
async function simulateTransit(conditions: NetworkConditions, roundTrips: number): Promise<number> {
  const jitterMs = (Math.random() - 0.5) * conditions.jitterMs;
  const delayMs = Math.max(0, Math.round(roundTrips * conditions.roundTripMs + jitterMs));
  if (delayMs > 0) await sleep(delayMs);
  return delayMs;
}

function takeFault(faults: Fault[], request: SimulatorRequest): Fault | undefined {
  const index = faults.findIndex((fault) => fault.matchesRequest(request));
  return index === -1 ? undefined : faults.splice(index, 1)[0];
}

/**
 * Serves `handleRequest` behind a simulated network, clock and faults. `onResponse` also receives a
 * fault's response.
 */
export async function startSimulatorServer(
  handleRequest: (request: SimulatorRequest) => SimulatorResponse | Promise<SimulatorResponse>,
  options: ListenOptions,
  onResponse?: (request: SimulatorRequest, response: SimulatorResponse) => void,
): Promise<SimulatorServer> {
  const conditions: NetworkConditions = { roundTripMs: 0, jitterMs: 0, clockOffsetMs: 0 };
  const faults: Fault[] = [];
  const requests: SimulatorRequest[] = [];
  const openSockets = new WeakSet<Socket>();
  let lastTurn = Promise.resolve();
  const getPortalTimeMs = (): number =>
    performance.timeOrigin + performance.now() + conditions.clockOffsetMs;

  const server = createServer((incoming, outgoing) => {
    const sendResponse = async (): Promise<void> => {
      const handshakeRoundTrips = openSockets.has(incoming.socket) ? 0 : HANDSHAKE_ROUND_TRIP_COUNT;
      openSockets.add(incoming.socket);
      const body = await readText(incoming);
      const receivedAt = getPortalTimeMs();
      const transitMs = await simulateTransit(conditions, handshakeRoundTrips + 0.5);
      const request: SimulatorRequest = {
        arrivedAt: receivedAt + transitMs,
        method: incoming.method ?? 'GET',
        url: new URL(incoming.url ?? '/', `http://${incoming.headers.host}`),
        headers: incoming.headers,
        cookies: parseCookies(incoming.headers.cookie),
        body,
      };
      requests.push(request);
      // One request is handled per turn of the event loop, so that a backlog does not delay the
      // reading, and with it `arrivedAt`, of later requests.
      lastTurn = lastTurn.then(() => setImmediate());
      await lastTurn;

      const fault = takeFault(faults, request);
      if (fault?.isProcessed) await handleRequest(request);
      const response = fault?.response ?? (await handleRequest(request));
      if (response === 'reset') incoming.socket.destroy();
      if (response === 'reset' || response === 'hang') return;
      onResponse?.(request, response);

      const date = new Date(getPortalTimeMs()).toUTCString();
      await simulateTransit(conditions, 0.5);
      const contentLength = Buffer.byteLength(response.body ?? '');
      const headers = { Date: date, 'Content-Length': contentLength, ...response.headers };
      outgoing.writeHead(response.status, headers).end(response.body);
    };
    sendResponse().catch((error: unknown) => {
      console.error(`Simulator failed on ${incoming.method} ${incoming.url}`, error);
      incoming.socket.destroy();
    });
  });
  return { ...(await startListening(server, options)), conditions, faults, requests };
}
