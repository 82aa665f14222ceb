import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { readDocument } from '../support/backend';
import { pressButton } from '../support/interactions';
import { createPhone, launchSignedIn } from '../support/phone';

it('check 12: Restore sets the plan to Pro on a reinstalled phone that bought it', async () => {
  const storeAccount = createFakeBilling();
  storeAccount.settings.restoresPro = false;
  await storeAccount.purchase('plan_pro');
  // A fresh install knows no entitlement until it syncs with the store account.
  const phone = createPhone({ billing: { ...storeAccount, getEntitlements: async () => [] } });
  const { student } = await launchSignedIn({ phone });
  await pressButton('Settings');
  await pressButton(/Plan and credits/);
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
  expect(await screen.findByText(/^Pro until/)).toBeOnTheScreen();
  expect(await readDocument(`users/${student.userId}`)).toMatchObject({ plan: 'pro', credits: 3 });
});
