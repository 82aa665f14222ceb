import { generateBrowserCredentials, getBrowserId } from '@belfry/core/relay/pairingCode';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRecordingPush } from '../../../dev/fakes/createRecordingPush';
import { createStudent, readDocument, serverServices } from '../../../test/support/server';
import { handleRelayRequest } from './handleRelayRequest';
import { pairBrowser } from './pairBrowser';
import { deleteExpiredMessages } from './relayMessages';
import { replyToBrowser } from './replyToBrowser';
import { revokeBrowser } from './revokeBrowser';

/** In the past, so that deleting expired messages removes none of another test file. */
const START_MS = Date.UTC(2020, 0, 1);

let nowMs;
let services;

beforeEach(() => {
  nowMs = START_MS;
  const clock = { getNowMs: () => nowMs, sleep: async () => {} };
  services = { ...serverServices, clock, push: createRecordingPush() };
});

function requestPairing(userId, { token, publicKey } = generateBrowserCredentials()) {
  nowMs += 1;
  return pairBrowser(services, userId, {
    id: getBrowserId(token),
    publicKey,
    name: 'Laptop',
    platform: 'Linux',
  });
}

async function addBrowser(userId) {
  const credentials = generateBrowserCredentials();
  expect(await requestPairing(userId, credentials)).toEqual({ ok: true });
  return { ...credentials, id: getBrowserId(credentials.token), userId };
}

const createPairedBrowser = async (plan = 'lite') =>
  addBrowser((await createStudent({ plan })).userId);
const updateUser = (userId, fields) => services.firestore.doc(`users/${userId}`).update(fields);
const callRelay = ({ token }, action) =>
  handleRelayRequest(services, { token, command: { action, origin: 'https://login.example' } });
const sendReply = ({ id, userId }, requestId = null) =>
  replyToBrowser(services, userId, { browserId: id, requestId, sealedCode: 'sealed' });
const readReply = (browser) => readDocument(`relayMessages/reply_${browser.id}`);

describe('pairing', () => {
  it('is refused on Free', async () => {
    const { userId } = await createStudent();

    expect(await requestPairing(userId)).toEqual({ ok: false, refusal: 'plan_required' });
  });

  it.each([
    ['lite', 1],
    ['pro', 5],
  ])('limits %s to %i', async (plan, maxCount) => {
    const { userId } = await createStudent({ plan });
    for (let index = 0; index < maxCount; index++) await addBrowser(userId);

    expect(await requestPairing(userId)).toEqual({ ok: false, refusal: 'limit_reached' });
  });

  it('accepts a retry of the same pairing', async () => {
    const browser = await createPairedBrowser();

    expect(await requestPairing(browser.userId, browser)).toEqual({ ok: true });
  });

  it("is refused for another user's browser", async () => {
    const browser = await createPairedBrowser();
    const { userId } = await createStudent({ plan: 'pro' });

    expect(await requestPairing(userId, browser)).toEqual({ ok: false, refusal: 'already_used' });
  });

  it('stores a hash that the relay does not accept as the token', async () => {
    const browser = await createPairedBrowser();

    expect(await callRelay({ token: browser.id }, 'status')).toEqual({ status: 'unknown' });
  });
});

describe('a request', () => {
  it('sends a push to the owner', async () => {
    const browser = await createPairedBrowser();

    const { requestId } = await callRelay(browser, 'request');

    expect(services.push.sentPushes).toMatchObject([
      {
        userId: browser.userId,
        payload: { type: 'code_request', requestId, browserName: 'Laptop' },
      },
    ]);
  });

  it('is throttled within 5 s of the previous one', async () => {
    const browser = await createPairedBrowser();
    await callRelay(browser, 'request');
    nowMs += 4999;

    expect(await callRelay(browser, 'request')).toEqual({ status: 'throttled' });
  });

  it.each([
    ['expired', () => (nowMs += 120_000)],
    ['cancelled', (browser) => callRelay(browser, 'cancel')],
    ['answered', sendReply],
  ])('accepts no reply once it is %s', async (_state, endRequest) => {
    const browser = await createPairedBrowser();
    const { requestId } = await callRelay(browser, 'request');

    await endRequest(browser, requestId);

    expect(await sendReply(browser, requestId)).toEqual({ ok: false, refusal: 'request_ended' });
  });

  it("accepts no reply through another user's browser", async () => {
    const { requestId } = await callRelay(await createPairedBrowser(), 'request');

    const response = await sendReply(await createPairedBrowser(), requestId);

    expect(response).toEqual({ ok: false, refusal: 'request_ended' });
  });
});

describe('a reply', () => {
  it('is deleted when it is read', async () => {
    const browser = await createPairedBrowser();
    await sendReply(browser);

    expect(await callRelay(browser, 'receive')).toMatchObject({ sealedCode: 'sealed' });
    expect(await readReply(browser)).toBeUndefined();
  });

  it('is not delivered after 60 s', async () => {
    const browser = await createPairedBrowser();
    await sendReply(browser);
    nowMs += 60_000;

    expect(await callRelay(browser, 'receive')).toEqual({ status: 'empty' });
  });

  it.each([
    [59_999, true],
    [60_000, false],
  ])('at age %i ms survives the cleanup: %s', async (ageMs, expected) => {
    const browser = await createPairedBrowser();
    await sendReply(browser);
    nowMs += ageMs;

    await deleteExpiredMessages(services);

    expect((await readReply(browser)) !== undefined).toBe(expected);
  });

  it('is not delivered to another browser', async () => {
    await sendReply(await createPairedBrowser());

    expect(await callRelay(await createPairedBrowser(), 'receive')).toEqual({ status: 'empty' });
  });

  it("is refused for another user's browser", async () => {
    const { id } = await createPairedBrowser();
    const { userId } = await createStudent({ plan: 'pro' });

    expect(await sendReply({ id, userId })).toEqual({ ok: false, refusal: 'not_paired' });
  });
});

describe.each([
  [
    'revocation',
    ({ id, userId }) => revokeBrowser(services, userId, { browserId: id }),
    'revoked',
    'not_paired',
  ],
  [
    'plan expiry',
    ({ userId }) => updateUser(userId, { planExpiresAt: nowMs }),
    'inactive',
    'inactive',
  ],
])('after %s', (_cause, endAccess, status, refusal) => {
  it.each(['receive', 'request'])('the relay refuses the action %s', async (action) => {
    const browser = await createPairedBrowser();
    await sendReply(browser);

    await endAccess(browser);

    expect(await callRelay(browser, action)).toEqual({ status });
  });

  it('the phone cannot send a code', async () => {
    const browser = await createPairedBrowser();

    await endAccess(browser);

    expect(await sendReply(browser)).toEqual({ ok: false, refusal });
  });
});

describe('access', () => {
  it('remains with the newest browser after a downgrade', async () => {
    const older = await createPairedBrowser('pro');
    const newer = await addBrowser(older.userId);

    await updateUser(older.userId, { plan: 'lite' });

    expect((await callRelay(older, 'status')).status).toBe('inactive');
    expect((await callRelay(newer, 'status')).status).toBe('active');
  });

  it('returns when an expired plan is renewed', async () => {
    const browser = await createPairedBrowser();
    await updateUser(browser.userId, { planExpiresAt: nowMs });
    await callRelay(browser, 'status');

    await updateUser(browser.userId, { planExpiresAt: nowMs + 1 });

    expect((await callRelay(browser, 'status')).status).toBe('active');
  });

  it('cannot be revoked by another user', async () => {
    const browser = await createPairedBrowser();

    await revokeBrowser(services, (await createStudent()).userId, { browserId: browser.id });

    expect((await callRelay(browser, 'status')).status).toBe('active');
  });

  it("frees the plan's slot when the browser unpairs itself", async () => {
    const browser = await createPairedBrowser();

    await callRelay(browser, 'unpair');

    expect(await requestPairing(browser.userId)).toEqual({ ok: true });
  });
});
