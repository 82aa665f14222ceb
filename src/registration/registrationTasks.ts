import type { AccountTask } from '../services/scopes';

export const registrationTasks: AccountTask[] = [];
