import type { Logger } from './device';

export const consoleLogger: Logger = {
  logError: (message, error) => console.warn(message, error),
};
