import { SECOND_MS } from '@belfry/core/time/durations';
import { screen, waitFor } from '@testing-library/react-native';

import { runScheduledFunction } from '../../dev/backend/runScheduledFunction';
import { readInheritedEnvironment } from '../../dev/environment';
import { toRunTime } from '../../src/registration/form/runTime';
import { listUserDocuments, readDocument, writeDocument } from './backend';
import { enterText, pickDateTime, pressButton, selectOption } from './interactions';

/** Leads from the job list to the form, with a group of Databases as the target. */
export async function chooseGroup(groupName = 'Group 4') {
  await pressButton('New job');
  await selectOption('Group');
  await pressButton(/Choose a group/);
  await pressButton(/Databases/);
  await pressButton(new RegExp(groupName));
  await screen.findByText(`Databases · ${groupName}`);
}

export async function enterRunTime(epochMs) {
  const { date, hours, minutes, seconds, occurrenceIndex } = toRunTime(epochMs, 'Europe/Vienna');
  await pickDateTime(/Date/, date);
  await enterText('Hours (0–23)', hours);
  await enterText('Minutes', minutes);
  await enterText('Seconds', seconds);
  if (occurrenceIndex !== null) await selectOption(occurrenceIndex === 0 ? /Before/ : /After/);
}

/** Submits the form of the student's first job, which needs the automation notice. */
export async function submitFirstJob() {
  await pressButton('Schedule for 1 credit');
  await pressButton('I understand, schedule it');
}

/** Submits the form, waits for Job Detail and returns the stored job. */
export async function scheduleFirstJob({ userId }) {
  await submitFirstJob();
  await screen.findByText('1 credit reserved');
  const [job] = await listUserDocuments('jobs', userId);
  return job;
}

export async function scheduleLocalJob(student) {
  await chooseGroup();
  await selectOption(/Local Mode/);
  return scheduleFirstJob(student);
}

export async function allowServerAccess() {
  await pressButton('Set up');
  await pressButton('Allow server access');
  await screen.findByText('Server access allowed.');
}

/** Moves `job` and its opening at `portal` to `leadTimeMs` from now, and returns the new `runAt`. */
export async function moveJob(job, portal, leadTimeMs) {
  const runAt = Math.ceil((Date.now() + leadTimeMs) / SECOND_MS) * SECOND_MS;
  portal.setOpening(job.targetExternalId, runAt);
  await writeDocument(`jobs/${job.id}`, { runAt });
  return runAt;
}

export function dispatchDueJobs() {
  return runScheduledFunction(readInheritedEnvironment(), 'dispatchDueJobs');
}

/** Runs the dispatcher repeatedly, as its schedule would, until `getResult` stops throwing. */
export function dispatchUntil(getResult) {
  return waitFor(() => dispatchDueJobs().then(getResult), {
    interval: 2 * SECOND_MS,
    timeout: 90 * SECOND_MS,
  });
}

export function waitForStoredJob(job, expected) {
  return waitFor(async () => expect(await readDocument(`jobs/${job.id}`)).toMatchObject(expected));
}

export async function readCredits({ userId }) {
  return (await readDocument(`users/${userId}`)).credits;
}
