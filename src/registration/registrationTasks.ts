import type { AccountTask } from '../services/scopes';
import { startJobReminders } from './jobReminders';
import { startJobSync } from './jobStore';
import { startPinCleanup } from './local/jobPins';
import { startReportSending } from './local/jobReports';
import { LocalJobScheduler } from './local/LocalJobScheduler';

export const registrationTasks: AccountTask[] = [
  startJobSync,
  startJobReminders,
  startReportSending,
  startPinCleanup,
  (account) => new LocalJobScheduler(account).start(),
];
