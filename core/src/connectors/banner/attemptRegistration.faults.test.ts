import { expect } from 'vitest';

import { DEMO_TARGETS } from '../../../../dev/simulators/banner/demoTargets';
import { CAPTCHA_RESPONSE } from '../../../../dev/simulators/banner/pages';
import { addFault, createRequest, it } from '../../../../dev/simulators/banner/testFixtures';
import {
  createHtmlResponse,
  createJsonResponse,
  createRedirect,
} from '../../../../dev/simulators/http';
import { attemptRegistration } from './attemptRegistration';
import { readEnrolment } from './enrolment';

const REQUEST = createRequest(DEMO_TARGETS.open);
const NON_BINDING_STEPS = ['/search', '/classRegistration', '/addCRNRegistrationItems'];
const STEPS = [...NON_BINDING_STEPS, '/batch'];

async function getAttemptReason(context) {
  const [outcome] = await attemptRegistration(context, [REQUEST]);
  return outcome.reason;
}

it.beforeEach(({ banner }) => banner.setOpening(DEMO_TARGETS.open, 0));

it.for(STEPS)('stops at a CAPTCHA on %s', async (step, { banner, context }) => {
  addFault(banner, step, CAPTCHA_RESPONSE);

  expect(await getAttemptReason(context)).toBe('captcha');
  expect(banner.requests.at(-1).url.pathname.endsWith(step)).toBe(true);
});

it.for(STEPS)(
  'reports a sign-in redirect on %s as session_expired',
  async (step, { banner, context }) => {
    addFault(banner, step, createRedirect('/StudentRegistrationSsb/saml2/authenticate/idp'));

    expect(await getAttemptReason(context)).toBe('session_expired');
  },
);

it.for(NON_BINDING_STEPS)(
  'reports a 503 on %s as portal_unavailable',
  async (step, { banner, context }) => {
    addFault(banner, step, { status: 503 });

    expect(await getAttemptReason(context)).toBe('portal_unavailable');
  },
);

it.for(NON_BINDING_STEPS)(
  'registers on the retry after the response to %s is lost',
  async (step, { banner, context }) => {
    addFault(banner, step, 'reset', true);

    expect([await getAttemptReason(context), await getAttemptReason(context)]).toEqual([
      'portal_unavailable',
      'registered',
    ]);
  },
);

it.for([
  ['a lost response', 'reset'],
  ['a 500', { status: 500 }],
  ['an HTML page', createHtmlResponse('<html>Successfully registered.</html>')],
  ['a success without the row', createJsonResponse({ success: true, data: { update: [] } })],
])('reports %s after the submission as ambiguous', async ([, response], { banner, context }) => {
  addFault(banner, '/batch', response, true);

  expect(await getAttemptReason(context)).toBe('ambiguous');
});

it('reads a registration whose response was lost', async ({ banner, context }) => {
  addFault(banner, '/batch', 'reset', true);
  await getAttemptReason(context);

  expect(await readEnrolment(context, REQUEST)).toBe('registered');
});

it('does not read a staged row as a registration', async ({ banner, context }) => {
  addFault(banner, '/batch', 'reset');
  await getAttemptReason(context);

  expect(await readEnrolment(context, REQUEST)).toBe('none');
});

it('fails to read the enrolment after a 500 has ended the session', async ({ banner, context }) => {
  addFault(banner, '/batch', { status: 500 }, true);
  await getAttemptReason(context);

  await expect(readEnrolment(context, REQUEST)).rejects.toMatchObject({
    failure: 'session_expired',
  });
});

it('reads the enrolment when no term is open in the session', async ({ context }) => {
  expect(await readEnrolment(context, createRequest('202720:CS:240:30342'))).toBe('registered');
});

it('never submits a drop that the student left pending', async ({ banner, context }) => {
  const pendingDrop = {
    term: '202720',
    courseReferenceNumber: '30342',
    statusIndicator: 'P',
    courseRegistrationStatus: 'DW',
    registrationActions: [{ courseRegistrationStatus: 'DW', voiceType: 'D' }],
  };
  const html = `<meta name="fullName" content="Student">
    summaryModels: ${JSON.stringify([pendingDrop])}, summaryDisplayConfig: []`;
  banner.settings.requiresToken = false;
  addFault(banner, '/classRegistration', createHtmlResponse(html));

  await attemptRegistration(context, [createRequest('202720:CS:240:30342')]);

  expect(banner.requests.filter(banner.isBindingRequest)).toEqual([]);
});
