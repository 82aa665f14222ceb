import type { AccountTask } from '../services/scopes';
import { startCodeRequestListener } from './codeRequests';

export const browserLinkTasks: AccountTask[] = [startCodeRequestListener];
