import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { screen } from '@testing-library/react-native';

import { listUserDocuments } from '../support/backend';
import { openLink, pressButton } from '../support/interactions';
import {
  chooseGroup,
  dispatchDueJobs,
  enterRunTime,
  moveJob,
  readCredits,
  scheduleFirstJob,
  scheduleLocalJob,
  waitForStoredJob,
} from '../support/jobs';
import { closeApp, launchApp } from '../support/phone';
import { launchBot } from '../support/registration/launchBot';

it('check 6: refuses a job 5 minutes ahead, and schedules it 1 hour ahead for the credit', async () => {
  const { student } = await launchBot({ credits: 1 });
  await chooseGroup();

  await enterRunTime(Date.now() + 5 * MINUTE_MS);
  await pressButton('Schedule for 1 credit');

  expect(await screen.findByText('Pick a time at least 10 minutes from now.')).toBeOnTheScreen();
  expect(await listUserDocuments('jobs', student.userId)).toEqual([]);

  await enterRunTime(Date.now() + HOUR_MS);
  await scheduleFirstJob(student);
  await pressButton('Back');

  expect(await screen.findByText('0 credits')).toBeOnTheScreen();
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
});

it('check 7: cancelling a scheduled job restores the balance', async () => {
  const { student } = await launchBot({ credits: 1 });
  await chooseGroup();
  await scheduleFirstJob(student);

  await pressButton('Cancel job');
  await pressButton('Cancel and refund');
  await screen.findByText('1 credit refunded');
  await pressButton('Back');

  expect(await screen.findByText('1 credit')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('check 8: a Local Mode job fails and is refunded when the app is closed', async () => {
  const { student, phone, tiss } = await launchBot({ credits: 1 });
  const job = await scheduleLocalJob(student);

  await closeApp();
  await moveJob(job, tiss, -3 * MINUTE_MS);
  await dispatchDueJobs();
  await waitForStoredJob(job, { state: 'failed' });
  await launchApp(phone);
  await screen.findByTestId('tab-Home');
  await openLink(phone, `belfry://jobs/${job.id}`);

  expect(
    await screen.findByLabelText(/^Failed, App was closed, 1 credit refunded/),
  ).toBeOnTheScreen();
  expect(await readCredits(student)).toBe(1);
});

it('check 9: a Server Mode job without server access fails when it starts preparing', async () => {
  const { student, tiss } = await launchBot({ credits: 1 });
  await chooseGroup();
  const job = await scheduleFirstJob(student);

  await moveJob(job, tiss, 14 * MINUTE_MS);
  await dispatchDueJobs();

  expect(
    await screen.findByLabelText(/^Failed, Access not ready, 1 credit refunded/),
  ).toBeOnTheScreen();
  expect(await readCredits(student)).toBe(1);
});
