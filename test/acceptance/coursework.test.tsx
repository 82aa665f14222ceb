import { screen } from '@testing-library/react-native';

import {
  findCheckbox,
  launchCoursework,
  pressCheckbox,
  queryCheckbox,
} from '../support/courseworkApp';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/interactions';
import { restartApp } from '../support/phone';

async function addAssignmentDueInTwoDays() {
  await pressButton('Add coursework');
  await enterText('Title', 'Essay');
  await pickDateTime(/Date/, '2027-01-14');
  await pressButton('Save');
}

it('check 2: a ticked assignment leaves the Open filter', async () => {
  await launchCoursework();
  await addAssignmentDueInTwoDays();

  await pressCheckbox('Essay');

  expect(await screen.findByRole('radio', { name: 'Open 0' })).toBeChecked();
  expect(queryCheckbox('Essay')).toBeNull();
});

it('check 2: a ticked assignment stays ticked after a restart', async () => {
  const { phone } = await launchCoursework();
  await addAssignmentDueInTwoDays();
  await pressCheckbox('Essay');

  await restartApp(phone);
  await openTab('Coursework');
  await selectOption('Done 1');

  expect(await findCheckbox('Essay')).toBeChecked();
});
