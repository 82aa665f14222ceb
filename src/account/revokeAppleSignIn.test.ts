import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { startListening } from '../../dev/backend/httpServer';
import { revokeAppleSignIn } from './revokeAppleSignIn';

/** A stand-in for Identity Toolkit answers with `status`. Returns the requests that it received. */
async function sendRevocation(status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readJson(request) });
    response.writeHead(status).end();
  });
  const { origin, stop } = await startListening(server, {});
  onTestFinished(stop);

  await revokeAppleSignIn(
    { apiScheme: 'http', apiHost: new URL(origin).host, apiKey: 'api-key' },
    { getIdToken: async () => 'id-token' },
    { code: 'apple-code', bundleId: 'app.belfry.student' },
  );
  return requests;
}

it('sends the authorization code with the bundle id', async () => {
  expect(await sendRevocation(200)).toMatchObject([
    {
      url: '/v2/accounts:revokeToken?key=api-key',
      headers: { 'x-ios-bundle-identifier': 'app.belfry.student' },
      body: {
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: 'apple-code',
        idToken: 'id-token',
      },
    },
  ]);
});

it('rejects when the request is refused', () =>
  expect(sendRevocation(400)).rejects.toThrow('accounts:revokeToken failed with status 400'));
