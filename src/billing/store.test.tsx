import { act, screen, waitFor } from '@testing-library/react-native';

import { createStudent, writeDocument } from '../../test/support/backend';
import { openLink, pressButton } from '../../test/support/interactions';
import { closeApp, createPhone, launchSignedIn, restartApp } from '../../test/support/phone';

const BUY_PACK = 'Buy 3 credits for €4.99';

async function openStore(phone) {
  await screen.findByTestId('tab-Home');
  await openLink(phone, 'belfry://store');
}

async function launchStore(options) {
  const { phone } = await launchSignedIn(options);
  await openStore(phone);
  return phone;
}

function expectBalance(text) {
  return waitFor(() => expect(screen.getByTestId('credit-balance')).toHaveTextContent(text));
}

describe('purchasing', () => {
  it('adds a credit pack to the balance and its history', async () => {
    await launchStore();

    await pressButton(BUY_PACK);

    await expectBalance('3 credits');
    await pressButton('History');
    expect(await screen.findByText('+3')).toBeOnTheScreen();
  });

  it('finishes the store transaction once it is redeemed', async () => {
    const { billing } = await launchStore();

    await pressButton(BUY_PACK);

    await screen.findByText('Purchase complete');
    expect(await billing.getEntitlements()).toEqual([]);
  });

  it('starts no second purchase while one is running', async () => {
    const { billing } = await launchStore();
    billing.purchase = jest.fn(() => new Promise(() => {}));

    await pressButton(BUY_PACK);
    await pressButton('Get Pro');

    expect(screen.getByText('Purchasing…')).toBeOnTheScreen();
    expect(billing.purchase.mock.calls).toEqual([['credits_3']]);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
  ])('reports a purchase that is %s', async (status, expectedText) => {
    const { billing } = await launchStore();
    billing.settings.purchaseStatus = status;

    await pressButton('Get Lite');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('redeeming without a tap', () => {
  it('delivers a purchase once the lost network returns', async () => {
    const phone = await launchStore();
    const { purchase } = phone.billing;
    phone.billing.purchase = (id) => phone.setOnline(false).then(() => purchase(id));
    await pressButton(BUY_PACK);
    await screen.findByText('Paid, but not added yet');

    await act(() => phone.setOnline(true));

    await expectBalance('3 credits');
  });

  it('delivers an interrupted purchase at the next start', async () => {
    const { phone } = await launchSignedIn();
    await phone.billing.purchase('credits_10');

    await restartApp(phone);

    await openStore(phone);
    await expectBalance('10 credits');
  });

  it('delivers a renewal at the next start', async () => {
    const phone = await launchStore();
    await pressButton('Get Pro');
    await screen.findByText('Purchase complete');
    phone.billing.renewSubscription();

    await restartApp(phone);

    await openStore(phone);
    await expectBalance('6 credits');
  });
});

describe('restoring', () => {
  it('reports a store account without purchases', async () => {
    const { billing } = await launchStore();
    billing.settings.restoresPro = false;

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('reports a plan that belongs to another account', async () => {
    const { billing } = await launchStore();
    await pressButton('Get Pro');
    await screen.findByText('Purchase complete');
    await closeApp();
    await launchStore({ phone: createPhone({ billing }) });

    await pressButton('Restore purchases');

    expect(await screen.findByText('Bought with another Belfry account')).toBeOnTheScreen();
  });
});

it('shows an expired plan as Free and offers it again', async () => {
  const student = await createStudent({ plan: 'pro' });
  await writeDocument(`users/${student.userId}`, {
    planExpiresAt: Date.parse('2020-05-04T12:00Z'),
  });

  await launchStore({ student });

  expect(await screen.findByText('Free plan · Pro ended 4 May 2020')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Get Pro' })).toBeOnTheScreen();
});

it('says that purchases are unavailable without a store adapter', async () => {
  await launchStore({ phone: createPhone({ billing: null }) });

  expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
});

it('loads the prices again after the store failed', async () => {
  const phone = createPhone();
  jest.spyOn(phone.billing, 'getProducts').mockRejectedValueOnce(new Error('Store unreachable'));
  await launchStore({ phone });

  await pressButton('Retry');

  expect(await screen.findByText('€3.99 / month')).toBeOnTheScreen();
});
