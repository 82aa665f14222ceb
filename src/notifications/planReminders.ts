import { groupBy } from '@belfry/core/import/groupBy';

import type { ScheduledNotification } from '../services/localNotifications';
import { describeReminder, type ReminderTextContext } from './describeReminder';
import { listReminderTimes } from './listReminderTimes';
import { createReminderId, type ReminderCause } from './reminderCauses';
import { MAX_SCHEDULED_COUNT, REMINDER_SOURCES, selectReminders } from './selectReminders';

/** Bounds the time zone conversions. Merging can put several causes in one notification. */
const MAX_CAUSE_COUNT_PER_SOURCE = 3 * MAX_SCHEDULED_COUNT;

export type ReminderPlan = Record<ReminderCause['source'], ScheduledNotification[]>;

/** The next causes of each source, with the sources in descending priority. */
function selectNextCauses(causes: ReminderCause[], nowMs: number): ReminderCause[] {
  return REMINDER_SOURCES.flatMap((source) =>
    causes
      .filter((cause) => cause.source === source && cause.occursAt > nowMs)
      .slice(0, MAX_CAUSE_COUNT_PER_SOURCE),
  );
}

/** Simultaneous reminders become one notification, which has the highest of their priorities. */
export function planReminders(
  causes: ReminderCause[],
  context: ReminderTextContext,
  nowMs: number,
): ReminderPlan {
  const { timeZone } = context.formatter.deviceLocale;
  const reminders = selectNextCauses(causes, nowMs).flatMap((cause) =>
    listReminderTimes(cause, timeZone).map((firesAt) => ({ ...cause, firesAt })),
  );
  const mergedReminders = [...groupBy(reminders, ({ firesAt }) => firesAt)].map(
    ([firesAt, mergedCauses]) => ({ firesAt, mergedCauses, source: mergedCauses[0].source }),
  );
  const remindersBySource = groupBy(mergedReminders, ({ source }) => source);

  const plan: ReminderPlan = { exams: [], deadlines: [], classes: [] };
  for (const { firesAt, mergedCauses, source } of selectReminders(remindersBySource, nowMs)) {
    plan[source].push({
      id: createReminderId(mergedCauses, firesAt),
      channel: 'reminders',
      firesAt,
      ...describeReminder(mergedCauses, firesAt, context),
    });
  }
  return plan;
}
