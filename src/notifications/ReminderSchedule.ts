import { SECOND_MS } from '@belfry/core/time/durations';
import { dequal } from 'dequal';

import type { ScheduledNotification } from '../services/localNotifications';
import { memoizeByScope, type AccountScope } from '../services/scopes';
import type { Services } from '../services/Services';
import { selectReminders, type ReminderSource } from './selectReminders';

/** iOS rejects a trigger that rounds down into the past. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

/** The only scheduler of local notifications. Updates run in sequence, so none is lost or doubled. */
export class ReminderSchedule {
  private readonly reminders = new Map<ReminderSource, ScheduledNotification[]>();
  private updateQueue = Promise.resolve();
  private isRefreshQueued = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'localNotifications' | 'logger'>,
  ) {}

  /** Replaces the reminders of `source`. */
  setReminders(source: ReminderSource, reminders: ScheduledNotification[]): void {
    this.reminders.set(source, reminders);
    this.refresh();
  }

  /** Refills the system's schedule, for example after time has passed or permission was granted. */
  refresh(): void {
    if (this.isRefreshQueued) return;
    this.isRefreshQueued = true;
    this.queueUpdate(() => {
      this.isRefreshQueued = false;
      return this.updateSystemSchedule();
    });
  }

  removeDelivered(shouldRemove: (notificationId: string) => boolean): void {
    const { localNotifications } = this.services;
    this.queueUpdate(async () => {
      const deliveredIds = await localNotifications.listDeliveredIds();
      await Promise.all(deliveredIds.filter(shouldRemove).map(localNotifications.remove));
    });
  }

  /** Removes every scheduled and delivered notification. */
  async clear(): Promise<void> {
    const { localNotifications } = this.services;
    this.reminders.clear();
    this.queueUpdate(async () => {
      const scheduled = await localNotifications.listScheduled();
      await Promise.all(scheduled.map(({ id }) => localNotifications.remove(id)));
    });
    this.removeDelivered(() => true);
    await this.updateQueue;
  }

  private queueUpdate(update: () => Promise<void>): void {
    this.updateQueue = this.updateQueue
      .then(update)
      .catch((error: unknown) => this.services.logger.logError('Updating reminders failed', error));
  }

  /** After a start, the reminders of the previous run stay until their replacements are planned. */
  private isAwaitingPlan({ channel }: ScheduledNotification): boolean {
    return channel === 'reminders' && !this.reminders.has('deadlines');
  }

  private async updateSystemSchedule(): Promise<void> {
    const { clock, localNotifications, logger } = this.services;
    const scheduled = await localNotifications.listScheduled();
    const selected = selectReminders(this.reminders, clock.getNowMs());
    for (const notification of scheduled) {
      const isSelected = selected.some(({ id }) => id === notification.id);
      if (isSelected || this.isAwaitingPlan(notification)) continue;
      await localNotifications.remove(notification.id);
    }

    if ((await localNotifications.getPermission()) !== 'granted') return;
    for (const reminder of selected) {
      const existing = scheduled.find(({ id }) => id === reminder.id);
      const isTooSoon = reminder.firesAt < clock.getNowMs() + MIN_LEAD_TIME_MS;
      if (isTooSoon || dequal(existing, reminder)) continue;
      await localNotifications
        .schedule(reminder)
        .catch((error: unknown) => logger.logError(`Scheduling ${reminder.id} failed`, error));
    }
  }
}

export const getReminderSchedule = memoizeByScope(
  (account: AccountScope) => new ReminderSchedule(account.services),
);
