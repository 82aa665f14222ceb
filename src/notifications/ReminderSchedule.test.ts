import { setImmediate as flushPromises } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { beforeEach, expect, it, vi } from 'vitest';

import { createFakeLocalNotifications } from '../../dev/fakes/fakeLocalNotifications';
import { ReminderSchedule } from './ReminderSchedule';

let localNotifications;
let schedule;

beforeEach(() => {
  localNotifications = createFakeLocalNotifications();
  const logger = { logError: vi.fn() };
  schedule = new ReminderSchedule({ localNotifications, logger, clock: { getNowMs: () => 0 } });
});

function createReminder(id, firesAt = HOUR_MS) {
  return { id, firesAt, channel: 'reminders', title: id, body: '', link: 'belfry://home' };
}

function createManyReminders(firstTimeMs) {
  return Array.from({ length: 100 }, (_, index) =>
    createReminder(`filler${index}`, firstTimeMs + index * MINUTE_MS),
  );
}

async function listScheduledIds() {
  await flushPromises();
  return (await localNotifications.listScheduled()).map(({ id }) => id);
}

it("stays below iOS's limit of 64", async () => {
  schedule.setReminders('deadlines', createManyReminders(HOUR_MS));
  expect(await listScheduledIds()).toHaveLength(60);
});

it.each([
  ['a distant warning of the bot before near exams', 'registration', 30 * DAY_MS, 'exams', HOUR_MS],
  ['a class within 48 h before later exams', 'classes', DAY_MS, 'exams', 3 * DAY_MS],
  ['a distant deadline before later classes', 'deadlines', 30 * DAY_MS, 'classes', 3 * DAY_MS],
  ["this week's deadline before next month's exams", 'deadlines', 3 * DAY_MS, 'exams', 30 * DAY_MS],
])('ranks %s', async (_description, source, firesAt, otherSource, otherTimeMs) => {
  schedule.setReminders(otherSource, createManyReminders(otherTimeMs));
  schedule.setReminders(source, [createReminder('important', firesAt)]);
  expect(await listScheduledIds()).toContain('important');
});

it('ends with the last of two overlapping updates', async () => {
  schedule.setReminders('deadlines', [createReminder('first')]);
  await Promise.resolve();
  schedule.setReminders('deadlines', [createReminder('second')]);
  expect(await listScheduledIds()).toEqual(['second']);
});

it('does not schedule an unchanged reminder again', async () => {
  await localNotifications.schedule(createReminder('unchanged'));
  const scheduleSpy = vi.spyOn(localNotifications, 'schedule');
  schedule.setReminders('deadlines', [createReminder('unchanged')]);
  await flushPromises();
  expect(scheduleSpy).not.toHaveBeenCalled();
});

it("keeps the previous run's reminders until new ones are planned", async () => {
  await localNotifications.schedule(createReminder('previous'));
  schedule.setReminders('registration', []);
  expect(await listScheduledIds()).toEqual(['previous']);
});

it('skips a reminder that is under 2 s away', async () => {
  schedule.setReminders('deadlines', [createReminder('imminent', 1999)]);
  expect(await listScheduledIds()).toEqual([]);
});

it('schedules the remaining reminders when the system rejects one', async () => {
  vi.spyOn(localNotifications, 'schedule').mockRejectedValueOnce(new Error('Invalid trigger'));
  schedule.setReminders('deadlines', [createReminder('rejected'), createReminder('accepted')]);
  expect(await listScheduledIds()).toEqual(['accepted']);
});

it('schedules nothing without permission', async () => {
  localNotifications.permission = 'blocked';
  schedule.setReminders('deadlines', [createReminder('pending')]);
  expect(await listScheduledIds()).toEqual([]);
});

it("clears the previous run's reminders and the tray", async () => {
  await localNotifications.schedule(createReminder('previous'));
  await localNotifications.present(createReminder('delivered'));
  await schedule.clear();
  expect(await listScheduledIds()).toEqual([]);
  expect(await localNotifications.listDeliveredIds()).toEqual([]);
});
