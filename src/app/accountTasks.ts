import { startDeletionWatch } from '../account/deleteAccount';
import { startProfileSync } from '../account/profile';
import { getAttendanceCollection } from '../attendance/attendanceCollection';
import { billingTasks } from '../billing/billingTasks';
import { browserLinkTasks } from '../browserLink/browserLinkTasks';
import { getEventCollection } from '../calendar/eventCollection';
import { getCourseCollection } from '../courses/courseCollection';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import { discussionTasks } from '../discussions/discussionTasks';
import { startPushDelivery } from '../notifications/pushDelivery';
import { reminderTasks } from '../notifications/reminderTasks';
import { registrationTasks } from '../registration/registrationTasks';
import type { AccountTask } from '../services/scopes';
import { startLocaleSync } from '../settings/startLocaleSync';
import { getConnectionCollection } from '../university/connectionCollection';
import { universityTasks } from '../university/universityTasks';
import { widgetTasks } from '../widget/widgetTasks';

export const ACCOUNT_TASKS: AccountTask[] = [
  (account) => account.outbox.start(),
  startProfileSync,
  startLocaleSync,
  startDeletionWatch,
  (account) => getConnectionCollection(account).startSync(),
  (account) => getCourseCollection(account).startSync(),
  (account) => getEventCollection(account).startSync(),
  (account) => getCourseworkCollection(account).startSync(),
  (account) => getAttendanceCollection(account).startSync(),
  startPushDelivery,
  ...universityTasks,
  ...registrationTasks,
  ...reminderTasks,
  ...widgetTasks,
  ...discussionTasks,
  ...billingTasks,
  ...browserLinkTasks,
];
