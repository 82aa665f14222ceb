import type { AccountTask } from '../services/scopes';

export const billingTasks: AccountTask[] = [];
