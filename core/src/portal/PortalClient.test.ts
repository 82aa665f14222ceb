import { describe, expect, it, onTestFinished } from 'vitest';

import { createRedirect } from '../../../dev/simulators/http';
import { startSimulatorServer } from '../../../dev/simulators/simulatorServer';
import { createFetchTransport } from './createFetchTransport';
import { PortalClient } from './PortalClient';

const SESSION_COOKIE = { name: 'session', value: 'secret', path: '/' };

async function startServer(handleRequest) {
  const server = await startSimulatorServer(handleRequest, {});
  onTestFinished(server.stop);
  return server;
}

function createClient(server, cookies = []) {
  return new PortalClient(createFetchTransport(fetch), server.origin, cookies);
}

describe('cookies', () => {
  it('keeps every cookie of comma-joined Set-Cookie headers', async () => {
    const setCookie = 'a=1; Expires=Wed, 01 Jan 2098 00:00:00 GMT; Path=/, b=2; Path=/';
    const server = await startServer(() => ({ status: 200, headers: { 'Set-Cookie': setCookie } }));
    const client = createClient(server);

    await client.send({ url: server.origin });

    expect(client.getCookies()).toEqual([
      { name: 'a', value: '1', path: '/' },
      { name: 'b', value: '2', path: '/' },
    ]);
  });

  it('sends only the cookie whose path matches', async () => {
    const server = await startServer(() => ({ status: 200 }));
    const client = createClient(server, [
      { name: 'id', value: 'education', path: '/education' },
      { name: 'id', value: 'events', path: '/events' },
    ]);

    await client.send({ url: `${server.origin}/events/list` });

    expect(server.requests[0].headers.cookie).toBe('id=events');
  });
});

describe('another origin', () => {
  it('is not requested directly', async () => {
    const portal = await startServer(() => ({ status: 200 }));
    const other = await startServer(() => ({ status: 200 }));

    await expect(createClient(portal).send({ url: other.origin })).rejects.toMatchObject({
      failure: 'unrecognized',
    });
  });

  it('is not followed by default', async () => {
    const other = await startServer(() => ({ status: 200 }));
    const portal = await startServer(() => createRedirect(`${other.origin}/login`));

    const response = await createClient(portal).send({ url: portal.origin });

    expect(response.redirectUrl).toBe(`${other.origin}/login`);
  });

  it('receives no cookie when the redirect is followed', async () => {
    const other = await startServer(() => ({ status: 200 }));
    const portal = await startServer(() => createRedirect(other.origin));

    await createClient(portal, [SESSION_COOKIE]).send({ url: portal.origin, redirect: 'any' });

    expect(other.requests[0].headers.cookie).toBeUndefined();
  });
});

describe('failures', () => {
  it('rejects a body past maxResponseBytes', async () => {
    const server = await startServer(() => ({ status: 200, body: 'x'.repeat(101) }));

    const response = createClient(server).send({ url: server.origin, maxResponseBytes: 100 });

    await expect(response).rejects.toMatchObject({ failure: 'response_too_large' });
  });

  it('reports a timeout as unreachable, without the query string', async () => {
    const server = await startServer(() => ({ status: 200 }));
    server.faults.push({ matchesRequest: () => true, response: 'hang' });

    const response = createClient(server).send({ url: `${server.origin}/?token=1`, timeoutMs: 50 });

    await expect(response).rejects.toMatchObject({
      failure: 'unreachable',
      message: `GET ${server.origin} exceeded timeoutMs 50`,
    });
  });
});
