import type { AccountTask } from '../services/scopes';

export const discussionTasks: AccountTask[] = [];
