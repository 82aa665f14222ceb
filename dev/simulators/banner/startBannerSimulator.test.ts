import { expect } from 'vitest';

import { DEMO_TARGETS } from './demoTargets';
import { it } from './testFixtures';

const ENTRY_PATH = 'registration/registerPostSignIn?mode=registration';

function sendRequest({ client, portal }, path, options = {}) {
  return client.send({ url: `${portal.baseUrl}/ssb/${path}`, redirect: 'none', ...options });
}

async function fetchJson(context, path, options) {
  return JSON.parse((await sendRequest(context, path, options)).body);
}

async function isSignedIn(context, options) {
  return (await sendRequest(context, ENTRY_PATH, options)).redirectUrl.includes('termSelection');
}

async function stageSection(banner, context, crn) {
  banner.settings.requiresToken = false;
  banner.setOpening(DEMO_TARGETS.open, 0);
  await sendRequest(context, 'term/search?mode=registration&term=202730');
  const staging = await fetchJson(
    context,
    `classRegistration/addCRNRegistrationItems?term=202730&crnList=${crn}`,
  );
  return staging.aaData[0].model;
}

function submitModel(context, model) {
  const options = { method: 'POST', body: JSON.stringify({ update: [model] }) };
  return fetchJson(context, 'classRegistration/submitRegistration/batch', options);
}

it('keeps the session after an ordinary request', async ({ context }) => {
  await sendRequest(context, 'classSearch/getTerms?offset=1&max=20');

  expect(await isSignedIn(context)).toBe(true);
});

it.for([
  'registration',
  'classSearch/getTerms',
  'registrationHistory/reset?term=202720',
  'classRegistration/addCRNRegistrationItems?term=202730&crnList=40117',
])('ends the session after %s', async (path, { context }) => {
  await sendRequest(context, path);

  expect(await isSignedIn(context)).toBe(false);
});

it('refuses a bound session from another address', async ({ banner, context }) => {
  banner.settings.bindsSessionToAddress = true;
  await sendRequest(context, ENTRY_PATH);

  expect(await isSignedIn(context, { headers: { 'X-Forwarded-For': '192.0.2.1' } })).toBe(false);
});

it('redirects a POST without the token to the sign-in', async ({ context }) => {
  const response = await sendRequest(context, 'term/search?mode=registration', { method: 'POST' });

  expect(new URL(response.redirectUrl).pathname).toBe('/login');
});

it('responds to the keep-alive request without a session', async ({ banner, context }) => {
  banner.expireSessions();

  expect((await sendRequest(context, 'keepAlive/data')).body).toBe('I am Alive');
});

it('repeats a search result until the form is reset', async ({ context }) => {
  await sendRequest(context, 'term/search?mode=search&term=202730');
  await sendRequest(context, 'searchResults/searchResults?pageMaxSize=10&txt_subject=ART');

  const results = await fetchJson(
    context,
    'searchResults/searchResults?pageMaxSize=10&txt_subject=MUS',
  );

  expect(results.data).toMatchObject([{ subject: 'ART' }]);
});

it('sends fwdURL with the refusal of a term', async ({ context }) => {
  expect(await fetchJson(context, 'term/search?mode=registration&term=202730')).toMatchObject({
    studentEligValid: false,
    fwdURL: '/StudentRegistrationSsb/ssb/classRegistration/classRegistration',
  });
});

it('reports success for a submission that it refuses', async ({ banner, context }) => {
  const model = await stageSection(banner, context, '40601');

  expect(await submitModel(context, model)).toMatchObject({
    success: true,
    data: { update: [{ statusIndicator: 'F' }] },
  });
});

it('joins the waiting list when the model selects it', async ({ banner, context }) => {
  const model = await stageSection(banner, context, '40455');

  const { data } = await submitModel(context, { ...model, selectedAction: 'WL' });

  expect(data.update).toMatchObject([{ statusIndicator: 'L' }]);
});

it('counts a drop as a deregistration', async ({ banner, context }) => {
  const model = await stageSection(banner, context, '40117');
  await submitModel(context, model);

  await submitModel(context, { ...model, selectedAction: 'DW' });

  expect(banner.getDeregistrationCount()).toBe(1);
});
