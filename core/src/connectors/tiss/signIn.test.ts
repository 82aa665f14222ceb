import { describe, expect, it } from 'vitest';

import { createHtmlResponse } from '../../../../dev/simulators/http';
import { portalTotp } from '../../../../dev/simulators/identityProvider';
import { startTissTest } from '../../../../dev/simulators/tiss/startTissTest';
import { PORTAL_LOGIN } from '../../../../dev/testLogins';
import { createFetchTransport } from '../../portal/createFetchTransport';
import { PortalClient } from '../../portal/PortalClient';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { tissSignIn } from './signIn';

const EXPIRED = { failure: 'session_expired' };

/** Returns the response that ends the sign-in. */
async function signIn({ client, portal }) {
  const { redirectUrl } = await client.send({ url: tissSignIn.getEntryUrl(portal) });
  const { origin, search } = new URL(redirectUrl);
  const providerClient = new PortalClient(createFetchTransport(fetch), origin);
  const codePage = await providerClient.postForm(
    { url: `${origin}/password${search}` },
    PORTAL_LOGIN,
  );
  const challenge = /name="challenge" value="(.*?)"/.exec(codePage.body)[1];
  const fields = { challenge, code: portalTotp.generate() };
  const response = await providerClient.postForm({ url: `${origin}/code${search}` }, fields);
  return client.send({ url: response.redirectUrl });
}

describe('sign-in', () => {
  it('ends on a landing URL', async () => {
    const context = (await startTissTest()).createContext([]);

    const { url } = await signIn(context);

    expect(tissSignIn.isLandingUrl(context.portal, url)).toBe(true);
  });

  it('ends with the JSESSIONID of /education', async () => {
    const context = (await startTissTest()).createContext([]);

    await signIn(context);

    const cookie = context.client.getCookies().find(({ name }) => name === 'JSESSIONID');
    expect(cookie.path).toBe('/education');
  });

  it.each([
    'https://tiss.example/admin/authentifizierung?url=/education/favorites.xhtml',
    'https://idp.example/tupwquality?return=https://tiss.example/education/',
  ])('has not ended at %s', (url) => {
    expect(tissSignIn.isLandingUrl({ baseUrl: 'https://tiss.example' }, url)).toBe(false);
  });
});

describe('verifySession', () => {
  it('restarts the idle timer', async () => {
    const { simulator, context } = await startTissTest();
    simulator.conditions.clockOffsetMs = 50 * MINUTE_MS;
    await tissSignIn.verifySession(context);
    simulator.conditions.clockOffsetMs = 100 * MINUTE_MS;

    expect(await tissSignIn.verifySession(context)).toEqual({ idleTimeoutMs: 1_800_000 });
  });

  it('rejects after the idle timeout', async () => {
    const { simulator, context } = await startTissTest();
    simulator.conditions.clockOffsetMs = 2 * HOUR_MS;

    await expect(tissSignIn.verifySession(context)).rejects.toMatchObject(EXPIRED);
  });

  it.each(['TISS_AUTH', '_tiss_session', 'JSESSIONID'])(
    'rejects without %s',
    async (cookieName) => {
      const { simulator, createContext } = await startTissTest();
      const cookies = simulator.createSessionCookies('student');
      const context = createContext(cookies.filter(({ name }) => name !== cookieName));

      await expect(tissSignIn.verifySession(context)).rejects.toMatchObject(EXPIRED);
    },
  );

  it.each([
    ['a guest page', 'session_expired', createHtmlResponse('<span class="toolLogin">Login</span>')],
    ['an unknown page', 'unrecognized', createHtmlResponse('<title>Wartung</title>')],
    ['status 503', 'maintenance', { status: 503 }],
  ])('rejects %s as %s', async (_, failure, response) => {
    const { simulator, context } = await startTissTest();
    simulator.faults.push({ matchesRequest: () => true, response });

    await expect(tissSignIn.verifySession(context)).rejects.toMatchObject({ failure });
  });
});
