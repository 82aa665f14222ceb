import { HOUR_MS, SECOND_MS } from '@belfry/core/time/durations';
import { dequal } from 'dequal';

import type { ScheduledNotification } from '../services/localNotifications';
import { memoizeByScope, type AccountScope } from '../services/scopes';
import type { Services } from '../services/Services';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** iOS rejects a trigger that rounds down into the past. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;
const NEAR_TERM_MS = 48 * HOUR_MS;

/** In descending priority. */
const REMINDER_SOURCES = ['registration', 'exams', 'deadlines', 'classes'] as const;
type ReminderSource = (typeof REMINDER_SOURCES)[number];
type RemindersBySource = Partial<Record<ReminderSource, ScheduledNotification[]>>;

/** The bot's warnings come first, then everything within 48 h by source, then the rest by source. */
export function selectReminders(
  reminders: RemindersBySource,
  nowMs: number,
): ScheduledNotification[] {
  const urgent: ScheduledNotification[] = [];
  const later: ScheduledNotification[] = [];
  for (const source of REMINDER_SOURCES) {
    const upcoming = (reminders[source] ?? []).filter(({ firesAt }) => firesAt > nowMs);
    for (const reminder of upcoming.sort((first, second) => first.firesAt - second.firesAt)) {
      const isUrgent = source === 'registration' || reminder.firesAt < nowMs + NEAR_TERM_MS;
      (isUrgent ? urgent : later).push(reminder);
    }
  }
  return [...urgent, ...later].slice(0, MAX_SCHEDULED_COUNT);
}

/** The only scheduler of local notifications. Updates run in sequence, so none is lost or doubled. */
export class ReminderSchedule {
  private reminders: RemindersBySource = {};
  private updateQueue = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'clock' | 'localNotifications' | 'logger'>,
  ) {}

  /** Replaces the reminders of `source`. */
  setReminders(source: ReminderSource, reminders: ScheduledNotification[]): void {
    this.reminders[source] = reminders;
    this.refresh();
  }

  /** Refills the system's schedule, for example after time has passed or permission was granted. */
  refresh(): void {
    this.updateQueue = this.updateQueue
      .then(() => this.updateSystemSchedule())
      .catch((error: unknown) => this.services.logger.logError('Updating reminders failed', error));
  }

  /** Removes every scheduled and delivered notification. */
  async clear(): Promise<void> {
    const { localNotifications } = this.services;
    this.reminders = {};
    this.refresh();
    await this.updateQueue;
    await Promise.all((await localNotifications.listDeliveredIds()).map(localNotifications.remove));
  }

  private async updateSystemSchedule(): Promise<void> {
    const { clock, localNotifications, logger } = this.services;
    const scheduled = await localNotifications.listScheduled();
    const selected = selectReminders(this.reminders, clock.getNowMs());
    for (const { id } of scheduled) {
      if (!selected.some((reminder) => reminder.id === id)) await localNotifications.remove(id);
    }
    for (const reminder of selected) {
      const isScheduled = scheduled.some((notification) => dequal(notification, reminder));
      if (isScheduled || reminder.firesAt < clock.getNowMs() + MIN_LEAD_TIME_MS) continue;
      await localNotifications
        .schedule(reminder)
        .catch((error: unknown) => logger.logError(`Scheduling ${reminder.id} failed`, error));
    }
  }
}

export const getReminderSchedule = memoizeByScope(
  (account: AccountScope) => new ReminderSchedule(account.services),
);
