import type { AccountTask } from '../services/scopes';

export const universityTasks: AccountTask[] = [];
