import type { AccountTask } from '../services/scopes';

export const widgetTasks: AccountTask[] = [];
