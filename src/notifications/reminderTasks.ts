import type { Unsubscribe } from '@belfry/core/model/primitives';

import { getFormatter } from '../account/formatter';
import { getProfileStore } from '../account/profile';
import { listEvents } from '../calendar/events';
import { getCourses } from '../courses/courses';
import { getCoursework } from '../coursework/coursework';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope, AccountTask } from '../services/scopes';
import { planReminders } from './planReminders';
import { isObsoleteReminder, listReminderCauses } from './reminderCauses';
import { getReminderSchedule } from './ReminderSchedule';
import { watchTimetable } from './watchTimetable';

function updateReminders(account: AccountScope): void {
  const nowMs = account.services.clock.getNowMs();
  const courses = getCourses(account);
  const data = {
    events: listEvents(account),
    coursework: getCoursework(account),
    courses,
    preferences: getProfileStore(account).getState().preferences.notifications,
  };
  const causes = listReminderCauses(data, nowMs);
  const formatter = getFormatter(account);
  const t = account.device.i18n.getFixedT(formatter.language);
  const plan = planReminders(causes, { t, formatter, courses }, nowMs);

  const schedule = getReminderSchedule(account);
  schedule.setReminders('exams', plan.exams);
  schedule.setReminders('deadlines', plan.deadlines);
  schedule.setReminders('classes', plan.classes);
  schedule.removeDelivered((notificationId) => isObsoleteReminder(notificationId, causes));
}

function startReminderUpdates(account: AccountScope): Unsubscribe {
  account.signOutHandlers.push(() => getReminderSchedule(account).clear());
  return watchTimetable(account, () => updateReminders(account), [
    getCourseworkCollection(account).store,
    getProfileStore(account),
  ]);
}

function startChannelNaming({ device: { i18n }, services }: AccountScope): Unsubscribe {
  function updateChannelNames(): void {
    const names = i18n.t('reminders.channels', { returnObjects: true });
    const naming = services.localNotifications.setChannelNames(names);
    runInBackground(services.logger, 'Naming the notification channels', naming);
  }
  updateChannelNames();
  i18n.on('languageChanged', updateChannelNames);
  return () => i18n.off('languageChanged', updateChannelNames);
}

export const reminderTasks: AccountTask[] = [startChannelNaming, startReminderUpdates];
