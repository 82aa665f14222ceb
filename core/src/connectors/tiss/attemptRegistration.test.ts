import { describe, expect, it } from 'vitest';

import { createHtmlResponse, createRedirect } from '../../../../dev/simulators/http';
import { TISS_DEMO_TARGETS as TARGETS } from '../../../../dev/simulators/tiss/demoTargets';
import { createLoadingPage } from '../../../../dev/simulators/tiss/layout';
import { startTissTest } from '../../../../dev/simulators/tiss/startTissTest';
import { attemptRegistration } from './attemptRegistration';
import { findTarget } from './targets';

const PAST_MS = Date.parse('2020-01-01T00:00Z');

async function attemptTarget(context, targetExternalId, options = {}) {
  const [outcome] = await attemptRegistration(context, [
    { targetExternalId, options: { studyCode: null, slotStartsAt: null, ...options }, pin: null },
  ]);
  return outcome;
}

async function getReason(context, targetExternalId, options) {
  return (await attemptTarget(context, targetExternalId, options)).reason;
}

function getBindingField(simulator, name) {
  return new URLSearchParams(simulator.requests.find(simulator.isBindingRequest).body).get(name);
}

describe.each(['en', 'de'])('outcomes in language %s', (language) => {
  it.each([
    ['course', 3],
    ['group', 3],
    ['exam', 3],
    ['hiddenExam', 4],
  ])('registers for %s with %i requests', async (targetName, requestCount) => {
    const { simulator, context } = await startTissTest(language);
    simulator.setOpening(TARGETS[targetName], PAST_MS);

    expect(await getReason(context, TARGETS[targetName])).toBe('registered');
    expect(simulator.listRegisteredUsernames(TARGETS[targetName])).toEqual(['student']);
    expect(simulator.requests).toHaveLength(requestCount);
  });

  it.each([
    ['group', 'not_open'],
    ['closedGroup', 'closed'],
    ['registeredGroup', 'already_registered'],
    ['ineligibleCourse', 'not_eligible'],
  ])('reports %s as %s without a POST', async (targetName, reason) => {
    const { simulator, context } = await startTissTest(language);

    expect(await getReason(context, TARGETS[targetName])).toBe(reason);
    expect(simulator.requests.map(({ method }) => method)).toEqual(['GET']);
  });

  it.each([
    ['waitingListGroup', 'waiting_list'],
    ['fullGroup', 'full'],
    ['preRegistrationCourse', 'pre_registered'],
  ])('reports %s as %s', async (targetName, reason) => {
    const { context } = await startTissTest(language);

    expect(await getReason(context, TARGETS[targetName])).toBe(reason);
  });

  it.each([
    ['openGroup', 'already_registered'],
    ['waitingListGroup', 'waiting_list'],
    ['preRegistrationCourse', 'pre_registered'],
  ])('does not deregister from %s in a second attempt', async (targetName, reason) => {
    const { simulator, context } = await startTissTest(language);
    await attemptTarget(context, TARGETS[targetName]);

    expect(await getReason(context, TARGETS[targetName])).toBe(reason);
    expect(simulator.getDeregistrationCount()).toBe(0);
  });
});

describe('undocumented wording', () => {
  it('confirms an unknown success message by the status', async () => {
    const { simulator, context } = await startTissTest();
    simulator.setOpening(TARGETS.exam, PAST_MS);
    simulator.settings.examSuccessMessage = 'Gespeichert.';

    expect(await getReason(context, TARGETS.exam)).toBe('registered');
  });

  it.each([
    ['Die STEOP ist nicht abgeschlossen.', 'not_eligible'],
    ['Vorgang abgebrochen.', 'result_unknown'],
  ])('reports the refusal "%s" as %s', async (portalMessage, reason) => {
    const { simulator, context } = await startTissTest();
    simulator.updateTarget(TARGETS.openGroup, { refusalStep: 'confirmation' });
    simulator.settings.notEligibleMessage = portalMessage;

    expect(await attemptTarget(context, TARGETS.openGroup)).toEqual({ reason, portalMessage });
  });

  it('does not take a deregister button as proof of a seat', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.waitingListStatus = 'Position 4';
    await attemptTarget(context, TARGETS.waitingListGroup);

    expect(await getReason(context, TARGETS.waitingListGroup)).toBe('result_unknown');
  });
});

describe('questions on the confirmation page', () => {
  it('sends the digits of the study code', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.studyCodes = ['033534', '066937'];

    await attemptTarget(context, TARGETS.openGroup, { studyCode: 'UE 066 937' });

    expect(getBindingField(simulator, 'regForm:studyCode')).toBe('066937');
  });

  it('sends the first programme when the student gave none', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.studyCodes = ['033534', '066937'];

    await attemptTarget(context, TARGETS.openGroup);

    expect(getBindingField(simulator, 'regForm:studyCode')).toBe('033534');
  });

  it('lists the programmes when the study code is not among them', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.studyCodes = ['033534', '066937'];

    expect(await attemptTarget(context, TARGETS.openGroup, { studyCode: '999999' })).toEqual({
      reason: 'input_required',
      portalMessage: '033534; 066937',
    });
  });

  it('matches the exam slot by its start', async () => {
    const { simulator, context } = await startTissTest();
    const { slots } = await findTarget(context, TARGETS.slotExam);

    await attemptTarget(context, TARGETS.slotExam, { slotStartsAt: slots[2].startsAt });

    expect(getBindingField(simulator, 'regForm:subgrouplist')).toBe('88102');
  });

  it('requires a slot when the exam has several', async () => {
    const { context } = await startTissTest();

    expect(await getReason(context, TARGETS.slotExam)).toBe('input_required');
  });

  it('reports a slot that another student took as full', async () => {
    const { simulator, context, createContext } = await startTissTest();
    const { slots } = await findTarget(context, TARGETS.slotExam);
    const options = { slotStartsAt: slots[0].startsAt };
    const otherContext = createContext(simulator.createSessionCookies('other'));
    await attemptTarget(otherContext, TARGETS.slotExam, options);

    expect(await getReason(context, TARGETS.slotExam, options)).toBe('full');
  });

  it('stops at a CAPTCHA', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.hasCaptcha = true;

    expect(await getReason(context, TARGETS.openGroup)).toBe('captcha');
    expect(simulator.requests.filter(simulator.isBindingRequest)).toEqual([]);
  });
});

describe('faults', () => {
  const FAULTS = [
    ['status 500', { status: 500 }],
    ['status 503', { status: 503 }],
    ['status 429', { status: 429 }],
    ['a connection reset', 'reset'],
    ['an error redirect', createRedirect('/education/error.xhtml?errorCode=400')],
  ];

  it.each(FAULTS)('reports %s before the binding request as unavailable', async (_, response) => {
    const { simulator, context } = await startTissTest();
    simulator.faults.push({ matchesRequest: ({ method }) => method === 'POST', response });

    expect(await getReason(context, TARGETS.openGroup)).toBe('portal_unavailable');
  });

  it.each([...FAULTS, ['an unknown page', createHtmlResponse('<p>Hello</p>')]])(
    'reports %s after the binding request as ambiguous',
    async (_, response) => {
      const { simulator, context } = await startTissTest();
      const matchesRequest = simulator.isBindingRequest;
      simulator.faults.push({ matchesRequest, isProcessed: true, response });

      expect(await getReason(context, TARGETS.openGroup)).toBe('ambiguous');
    },
  );

  it.each([1, 2, 3])('reports a session that expires at request %i', async (requestNumber) => {
    const { simulator, context } = await startTissTest();
    simulator.faults.push({
      matchesRequest: () => simulator.requests.length === requestNumber,
      response: createRedirect('/admin/authentifizierung'),
    });

    expect(await getReason(context, TARGETS.openGroup)).toBe('session_expired');
  });

  it('repeats the handshake when the portal responds with its loading page', async () => {
    const { simulator, context } = await startTissTest();
    const response = createLoadingPage(new URL(simulator.portal.baseUrl));
    simulator.faults.push({ matchesRequest: () => true, response });

    expect(await getReason(context, TARGETS.openGroup)).toBe('registered');
  });

  it('reports a removed group as missing', async () => {
    const { simulator, context } = await startTissTest();
    simulator.removeTarget(TARGETS.openGroup);

    expect(await getReason(context, TARGETS.openGroup)).toBe('target_missing');
  });
});
