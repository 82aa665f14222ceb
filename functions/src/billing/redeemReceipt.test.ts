import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createFakeReceipt } from '../../../dev/fakes/fakeReceiptVerifier';
import { createStudent, readDocument, serverServices } from '../../../test/support/server';
import { deleteAccount } from '../account/deleteAccount';
import { redeemReceipt } from './redeemReceipt';

const FIRST_EXPIRY = Date.parse('2100-01-01');
const SECOND_EXPIRY = Date.parse('2100-02-01');

function createReceipt(productId, properties = {}) {
  const { transactionId = randomUUID() } = properties;
  const expiresAt = productId.startsWith('plan') ? FIRST_EXPIRY : null;
  const transaction = { transactionId, originalTransactionId: transactionId, productId, expiresAt };
  return createFakeReceipt({ ...transaction, ...properties });
}

function createProReceipts() {
  const transactionId = randomUUID();
  return {
    purchase: createReceipt('plan_pro', { transactionId }),
    renewal: createReceipt('plan_pro', {
      originalTransactionId: transactionId,
      expiresAt: SECOND_EXPIRY,
    }),
  };
}

async function createBuyer() {
  const { userId } = await createStudent();
  return {
    userId,
    redeemReceipt: (receipt) => redeemReceipt(serverServices, userId, receipt),
    readProfile: () => readDocument(`users/${userId}`),
  };
}

it.each([
  ['credits_10', { plan: 'free', planExpiresAt: null, credits: 10 }],
  ['plan_lite', { plan: 'lite', planExpiresAt: FIRST_EXPIRY, credits: 0 }],
  ['plan_pro', { plan: 'pro', planExpiresAt: FIRST_EXPIRY, credits: 3 }],
])('grants %s', async (productId, expected) => {
  const buyer = await createBuyer();

  expect(await buyer.redeemReceipt(createReceipt(productId))).toBe('granted');
  expect(await buyer.readProfile()).toMatchObject(expected);
});

it('grants a receipt that is redeemed twice once', async () => {
  const buyer = await createBuyer();
  const receipt = createReceipt('credits_3');
  await buyer.redeemReceipt(receipt);

  expect(await buyer.redeemReceipt(receipt)).toBe('already_granted');
  expect(await buyer.readProfile()).toMatchObject({ credits: 3 });
});

it('grants a receipt that is redeemed concurrently once', async () => {
  const buyer = await createBuyer();
  const receipt = createReceipt('credits_3');

  const results = await Promise.all([buyer.redeemReceipt(receipt), buyer.redeemReceipt(receipt)]);

  expect(results.sort()).toEqual(['already_granted', 'granted']);
  expect(await buyer.readProfile()).toMatchObject({ credits: 3 });
});

it('grants a receipt that two accounts redeem concurrently to one of them', async () => {
  const buyers = [await createBuyer(), await createBuyer()];
  const receipt = createReceipt('plan_pro');

  await Promise.all(buyers.map((buyer) => buyer.redeemReceipt(receipt)));

  const profiles = await Promise.all(buyers.map((buyer) => buyer.readProfile()));
  expect(profiles.map(({ plan, credits }) => `${plan} ${credits}`).sort()).toEqual([
    'free 0',
    'pro 3',
  ]);
});

it.each([
  ['an altered product', createReceipt('credits_1').replace('credits_1', 'credits_10')],
  ['no signature', '{"transactionId":"1","productId":"credits_10"}'],
])('grants nothing for a receipt with %s', async (_title, receipt) => {
  const buyer = await createBuyer();

  expect(await buyer.redeemReceipt(receipt)).toBe('not_verified');
  expect(await buyer.readProfile()).toMatchObject({ credits: 0 });
});

it('accepts no receipt without a verifier, as in the release entry', async () => {
  const { userId } = await createBuyer();
  const services = { ...serverServices, receiptVerifier: null };

  expect(await redeemReceipt(services, userId, createReceipt('plan_pro'))).toBe('not_verified');
});

it.each([
  ['purchase', 'renewal'],
  ['renewal', 'purchase'],
])('grants both periods when the %s is redeemed before the %s', async (first, second) => {
  const buyer = await createBuyer();
  const receipts = createProReceipts();

  await buyer.redeemReceipt(receipts[first]);
  await buyer.redeemReceipt(receipts[second]);

  expect(await buyer.readProfile()).toMatchObject({ planExpiresAt: SECOND_EXPIRY, credits: 6 });
});

it('refuses the renewal of another account’s subscription', async () => {
  const [buyer, otherBuyer] = [await createBuyer(), await createBuyer()];
  const { purchase, renewal } = createProReceipts();
  await buyer.redeemReceipt(purchase);

  expect(await otherBuyer.redeemReceipt(renewal)).toBe('other_account');
});

it('keeps Pro when a Lite receipt is redeemed', async () => {
  const buyer = await createBuyer();
  await buyer.redeemReceipt(createReceipt('plan_pro'));

  await buyer.redeemReceipt(createReceipt('plan_lite', { expiresAt: SECOND_EXPIRY }));

  expect(await buyer.readProfile()).toMatchObject({ plan: 'pro', planExpiresAt: FIRST_EXPIRY });
});

it('moves the plan of a deleted account to a new one, without its credits', async () => {
  const [deletedBuyer, buyer] = [await createBuyer(), await createBuyer()];
  const receipt = createReceipt('plan_pro');
  await deletedBuyer.redeemReceipt(receipt);
  await deleteAccount(serverServices, deletedBuyer.userId);

  await buyer.redeemReceipt(receipt);

  expect(await buyer.readProfile()).toMatchObject({ plan: 'pro', credits: 0 });
});
