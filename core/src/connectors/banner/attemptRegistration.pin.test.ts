import { expect } from 'vitest';

import { DEMO_TARGETS } from '../../../../dev/simulators/banner/demoTargets';
import {
  addFault,
  createRequest,
  it,
  USERNAME,
} from '../../../../dev/simulators/banner/testFixtures';
import { attemptRegistration } from './attemptRegistration';

const PIN = '123456';
const WRONG_PIN = '654321';
const createRefusal = (...lines) => ({ studentEligValid: false, studentEligFailures: lines });
const UNKNOWN_REFUSALS = [
  createRefusal('Código de acceso incorrecto.'),
  createRefusal('Time tickets prevent registration at this time.', 'Wrong access code.'),
  { regAllowed: false },
  {},
];

async function attemptWithPin(context, pin) {
  const [outcome] = await attemptRegistration(context, [createRequest(DEMO_TARGETS.open, pin)]);
  return outcome.reason;
}

function countSentPins(banner) {
  return banner.requests.filter(({ body }) => body.includes('altPin=')).length;
}

it.beforeEach(({ banner }) => {
  banner.setOpening(DEMO_TARGETS.open, 0);
  banner.getStudent(USERNAME).pin = PIN;
});

it.for([
  [PIN, 'registered'],
  [` ${PIN} `, 'registered'],
  [WRONG_PIN, 'not_eligible'],
  [null, 'input_required'],
])('reports an attempt with the PIN "%s" as %s', async ([pin, expected], { context }) => {
  expect(await attemptWithPin(context, pin)).toBe(expected);
});

it.for(UNKNOWN_REFUSALS)(
  'reports the refusal %j as pin_unconfirmed',
  async (response, { banner, context }) => {
    banner.settings.wrongPinResponse = response;

    expect(await attemptWithPin(context, WRONG_PIN)).toBe('pin_unconfirmed');
  },
);

it.for([createRefusal('Invalid Alternate PIN.'), ...UNKNOWN_REFUSALS])(
  'does not send a PIN again after the refusal %j',
  async (response, { banner, context }) => {
    banner.settings.wrongPinResponse = response;

    await attemptWithPin(context, WRONG_PIN);
    await attemptWithPin(context, WRONG_PIN);

    expect(countSentPins(banner)).toBe(1);
  },
);

it.for([
  [PIN, 'registered'],
  [WRONG_PIN, 'pin_unconfirmed'],
])(
  'sends the PIN %s once when its response is lost, and ends as %s',
  async ([pin, expected], { banner, context }) => {
    addFault(banner, '/search', 'reset', true);
    await attemptWithPin(context, pin);

    expect(await attemptWithPin(context, pin)).toBe(expected);
    expect(countSentPins(banner)).toBe(1);
  },
);

it('sends a PIN again after the portal said that registration is not open yet', async ({
  banner,
  context,
}) => {
  const refusal = createRefusal('You have no Registration Time Ticket for the current time.');
  addFault(banner, '/search', { status: 200, body: JSON.stringify(refusal) });
  await attemptWithPin(context, PIN);

  expect(await attemptWithPin(context, PIN)).toBe('registered');
});

it('sends another PIN after a wrong one', async ({ context }) => {
  await attemptWithPin(context, WRONG_PIN);

  expect(await attemptWithPin(context, PIN)).toBe('registered');
});
