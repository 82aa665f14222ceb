import type { RegistrationJob } from '@belfry/core/model/job';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import {
  getFinalCheckStartMs,
  getPreparationStartMs,
  KEEP_ALIVE_LEAD_MS,
} from '@belfry/core/registration/timeline';
import { HOUR_MS } from '@belfry/core/time/durations';
import { addLocalDays, getLocalDate } from '@belfry/core/time/localDate';
import { toEpochMs } from '@belfry/core/time/wallTime';
import type { TFunction } from 'i18next';

import { getFormatter, subscribeToFormatter } from '../account/formatter';
import { getProfileStore } from '../account/profile';
import type { Formatter } from '../i18n/createFormatter';
import { createAppLink } from '../notifications/appLinks';
import { getReminderSchedule } from '../notifications/ReminderSchedule';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import type { ScheduledNotification } from '../services/localNotifications';
import type { AccountScope } from '../services/scopes';
import { listJobs, subscribeToJobs } from './jobs';
import { getDeviceId } from './local/deviceId';
import { needsLaterReconnect } from './needsLaterReconnect';

const EVENING_TIME_MS = 20 * HOUR_MS;

interface ReminderContext {
  t: TFunction;
  /** In the phone's time zone, which sets the student's evening. */
  formatter: Formatter;
  deviceId: string;
}

export function planJobReminders(
  job: RegistrationJob,
  { t, formatter, deviceId }: ReminderContext,
): ScheduledNotification[] {
  const createReminder = (name: string, firesAt: number, body: string): ScheduledNotification => ({
    id: `job_${name}_${job.id}`,
    channel: 'registration',
    title: job.targetTitle,
    link: createAppLink(`jobs/${job.id}`),
    firesAt,
    body,
  });
  const previousDate = addLocalDays(getLocalDate(job.runAt, formatter.timeZone), -1);
  const eveningReminder = createReminder(
    'evening',
    toEpochMs(Date.parse(previousDate) + EVENING_TIME_MS, formatter.timeZone),
    t(`registration.reminders.evening.${job.mode}`, { time: formatter.formatTime(job.runAt) }),
  );
  if (needsLaterReconnect(job, job.createdAt)) {
    const body = t('registration.reminders.keepAlive');
    return [createReminder('reconnect', job.runAt - KEEP_ALIVE_LEAD_MS, body), eveningReminder];
  }
  if (job.deviceId !== deviceId) return [eveningReminder];
  return [
    eveningReminder,
    createReminder(
      'preparation',
      getPreparationStartMs(job),
      t('registration.reminders.preparation'),
    ),
    createReminder('final', getFinalCheckStartMs(job), t('registration.reminders.final')),
  ];
}

export function startJobReminders(account: AccountScope): Unsubscribe {
  function updateReminders(): void {
    const formatter = getFormatter(account, account.services.locale.getState().timeZone);
    const context = {
      t: account.device.i18n.getFixedT(formatter.language),
      formatter,
      deviceId: getDeviceId(account.device),
    };
    const isEnabled = getProfileStore(account).getState().preferences.notifications.registration;
    const jobs = isEnabled ? listJobs(account).filter(isJobOpen) : [];
    getReminderSchedule(account).setReminders(
      'registration',
      jobs.flatMap((job) => planJobReminders(job, context)),
    );
  }

  updateReminders();
  return combineUnsubscribes([
    subscribeToJobs(account, updateReminders),
    // This also covers the profile, which holds the preference.
    subscribeToFormatter(account, updateReminders),
  ]);
}
