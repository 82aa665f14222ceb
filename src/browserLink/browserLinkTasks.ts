import type { AccountTask } from '../services/scopes';

export const browserLinkTasks: AccountTask[] = [];
