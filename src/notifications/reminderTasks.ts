import type { AccountTask } from '../services/scopes';

export const reminderTasks: AccountTask[] = [];
