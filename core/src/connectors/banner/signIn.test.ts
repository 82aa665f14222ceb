import { parse } from 'node-html-parser';
import { expect } from 'vitest';

import { it } from '../../../../dev/simulators/banner/testFixtures';
import { createHtmlResponse } from '../../../../dev/simulators/http';
import { portalTotp } from '../../../../dev/simulators/identityProvider';
import { PORTAL_LOGIN } from '../../../../dev/testLogins';
import { signIn } from './signIn';

async function submitForm(page, fields) {
  const form = parse(await page.text()).querySelector('form');
  const challenge = form.querySelector('[name=challenge]')?.getAttribute('value') ?? '';
  const body = new URLSearchParams({ challenge, ...fields });
  return fetch(new URL(form.getAttribute('action'), page.url), {
    method: 'POST',
    body,
    redirect: 'manual',
  });
}

it('reaches the landing page of a shared installation through single sign-on', async ({
  banner,
  context,
}) => {
  banner.settings.mepCode = 'MAIN';
  const portal = { ...banner.portal, options: { mepCode: 'MAIN' } };
  const client = context.client.createGuestClient();

  const entry = await client.send({ url: signIn.getEntryUrl(portal) });
  const codePage = await submitForm(await fetch(entry.redirectUrl), PORTAL_LOGIN);
  const ticketRedirect = await submitForm(codePage, { code: portalTotp.generate() });
  const landing = await client.send({ url: ticketRedirect.headers.get('location') });

  expect(signIn.isLandingUrl(portal, landing.url)).toBe(true);
});

it('does not take the entry URL for the landing page', () => {
  const portal = { kind: 'banner', baseUrl: 'https://banner.example/StudentRegistrationSsb' };

  expect(signIn.isLandingUrl(portal, signIn.getEntryUrl(portal))).toBe(false);
});

it("returns the portal's idle timeout", async ({ banner, context }) => {
  banner.setIdleTimeout(7_200_000);

  expect(await signIn.verifySession(context)).toEqual({ idleTimeoutMs: 7_200_000 });
});

it('rejects a session past its idle timeout', async ({ banner, context }) => {
  banner.setIdleTimeout(0);

  await expect(signIn.verifySession(context)).rejects.toMatchObject({ failure: 'session_expired' });
});

it.for([
  ["a guest's page", 'session_expired', createHtmlResponse('<meta name="fullName" content=""/>')],
  ['X-Login-Page', 'session_expired', { status: 200, headers: { 'X-Login-Page': 'true' } }],
  ['a foreign page', 'unrecognized', createHtmlResponse('<h1>Campus Wi-Fi</h1>')],
  ['a 403', 'unrecognized', { status: 403, body: '{"error":"access denied"}' }],
  ['a 502', 'unreachable', { status: 502 }],
  ['a 503', 'maintenance', { status: 503 }],
])('maps %s to %s', async ([, failure, response], { banner, context }) => {
  banner.faults.push({ matchesRequest: () => true, response });

  await expect(signIn.verifySession(context)).rejects.toMatchObject({ failure });
});
