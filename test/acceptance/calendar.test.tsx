import { screen } from '@testing-library/react-native';

import { getJanuaryTimes } from '../support/calendarData';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/phone';
import { createPhoneAt, launchWithTimetable } from '../support/timetable';

it('check 1: the calendar of a new account shows the empty message and "+"', async () => {
  await launchSignedIn();

  await openTab('Calendar');

  expect(await screen.findByText('Connect your university or add an event')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
});

it.each([
  ['Tuesday', '2027-01-12', '2027-01-13', 'Wed 13 Jan'],
  ['Friday', '2027-01-15', '2027-01-16', 'Sat 16 Jan'],
  ['Sunday', '2027-01-17', '2027-01-18', 'Mon 18 Jan'],
])(
  'check 1: on a %s, an event for tomorrow at 09:00 appears in the week view and on Home',
  async (_weekday, today, tomorrow, expectedDay) => {
    await launchSignedIn({ phone: createPhoneAt(`${today}T15:20+01:00`) });
    await openTab('Calendar');

    await pressButton('Add event');
    await enterText('Title', 'Study group');
    await pickDateTime(/Date/, tomorrow);
    await pickDateTime(/Starts/, '09:00');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(`Study group · ${expectedDay}, 09:00 – 10:00`),
    ).toBeOnTheScreen();
    await openTab('Home');
    expect(await screen.findByRole('button', { name: /Study group/ })).toHaveTextContent(/09:00/);
  },
);

it('check 3: an imported class stays Absent after reopening it and after a restart', async () => {
  const { phone } = await launchWithTimetable({ events: [getJanuaryTimes(12, '10:15', '11:45')] });
  await pressButton(/Linear Algebra/);

  await selectOption('Absent');

  await pressButton('Back');
  await pressButton(/Linear Algebra/);
  expect(await screen.findByRole('radio', { name: 'Absent' })).toBeChecked();
  await restartApp(phone);
  await pressButton(/Linear Algebra/);
  expect(await screen.findByRole('radio', { name: 'Absent' })).toBeChecked();
});
