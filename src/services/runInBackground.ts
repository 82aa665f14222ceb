import type { Logger } from './device';

/** Logs the rejection of a promise that no caller awaits. */
export function runInBackground(logger: Logger, taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logger.logError(`${taskName} failed`, error));
}
