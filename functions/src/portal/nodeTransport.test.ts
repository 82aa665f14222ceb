import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { startListening } from '../../../dev/backend/httpServer';
import { nodeTransport } from './nodeTransport';

const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

async function startServer(handleRequest) {
  const { origin, stop } = await startListening(createServer(handleRequest), {});
  onTestFinished(stop);
  const defaults = { method: 'GET', headers: {}, timeoutMs: 20_000, maxResponseBytes: 1000 };
  return (request) =>
    nodeTransport({ url: `${origin}/feed?token=secret`, ...defaults, ...request });
}

it('returns a redirect with every cookie, without following it', async () => {
  const setCookies = ['a=1; Expires=Wed, 03 Mar 2027 07:00:00 GMT', 'b=2'];
  const sendRequest = await startServer((_, response) =>
    response.writeHead(302, { Location: '/next', 'Set-Cookie': setCookies }).end(),
  );

  expect(await sendRequest()).toMatchObject({
    status: 302,
    headers: { location: '/next' },
    setCookies,
  });
});

it('sends a body with its length in bytes', async () => {
  const sendRequest = await startServer((request, response) =>
    response.end(request.headers['content-length']),
  );

  expect((await sendRequest({ method: 'POST', body: 'Prüfung' })).body).toBe('8');
});

it('sends the next request on the connection of a HEAD request', async () => {
  const sockets = new Set();
  const sendRequest = await startServer((request, response) => {
    sockets.add(request.socket);
    response.writeHead(200, { 'Content-Length': 0 }).end();
  });

  await sendRequest({ method: 'HEAD' });
  await sendRequest();

  expect(sockets.size).toBe(1);
});

it('sends a held request only after its signal', async () => {
  const methods = [];
  const sendRequest = await startServer((request, response) => {
    methods.push(request.method);
    response.end();
  });
  let releaseRequest;
  const sendSignal = new Promise((resolve) => (releaseRequest = resolve));

  const heldResponse = sendRequest({ method: 'POST', sendSignal });
  await sendRequest();
  releaseRequest();
  await heldResponse;

  expect(methods).toEqual(['GET', 'POST']);
});

it('decompresses a body', async () => {
  const sendRequest = await startServer((_, response) =>
    response.writeHead(200, GZIP_HEADERS).end(gzipSync('Prüfung')),
  );

  expect((await sendRequest()).body).toBe('Prüfung');
});

it('accepts a HEAD response that announces compression', async () => {
  const sendRequest = await startServer((_, response) =>
    response.writeHead(200, GZIP_HEADERS).end(),
  );

  expect(await sendRequest({ method: 'HEAD' })).toMatchObject({ status: 200, body: '' });
});

it('applies the size limit to the decompressed body', async () => {
  const sendRequest = await startServer((_, response) =>
    response.writeHead(200, GZIP_HEADERS).end(gzipSync('x'.repeat(1001))),
  );

  await expect(sendRequest()).rejects.toMatchObject({ failure: 'response_too_large' });
});

it.each([
  ['the headers', () => {}],
  ['the body', (_, response) => response.write('partial')],
])('times out waiting for %s, without naming the URL', async (_part, handleRequest) => {
  const sendRequest = await startServer(handleRequest);

  await expect(sendRequest({ timeoutMs: 50 })).rejects.toMatchObject({
    failure: 'unreachable',
    message: expect.stringMatching(/^GET http:\/\/127\.0\.0\.1:\d+ exceeded timeoutMs 50$/),
  });
});
