import { screen } from '@testing-library/react-native';

import { launchAuthenticator } from '../support/authenticator';
import { enterText, openTab, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/phone';

it('check 4: the test secret gives the code of a reference tool', async () => {
  await launchAuthenticator();

  await pressButton('Add a code');
  await selectOption('Enter key');
  await enterText('Service', 'Test');
  await enterText('Setup key', 'JBSWY3DPEHPK3PXP');
  await pressButton('Add code');

  expect(await screen.findByText('309 848')).toBeOnTheScreen();
});

it('check 5: on Free, Browser Link blocks pairing and leads to the Store', async () => {
  await launchSignedIn();
  await openTab('Codes');

  await pressButton(/Browser Link/);
  await screen.findByText('Browser Link needs Lite or Pro');
  expect(screen.queryByRole('button', { name: 'Pair a browser' })).toBeNull();
  await pressButton('See plans');

  expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
});
