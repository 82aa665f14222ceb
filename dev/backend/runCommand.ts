import type { StopService } from './childProcess';

export type AddCleanup = (stopService: StopService) => void;

const INTERRUPTED_EXIT_CODE = 130;

/** Runs `main`, then stops its services and exits with its code, also after an error or Ctrl-C. */
export function runCommand(main: (addCleanup: AddCleanup) => Promise<number>): void {
  const cleanups: StopService[] = [];
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });

  void Promise.race([main((cleanup) => cleanups.push(cleanup)), interrupted])
    .catch((error: unknown) => {
      console.error(error);
      return 1;
    })
    .then(async (exitCode) => {
      for (const cleanup of cleanups.reverse()) await cleanup();
      process.exit(exitCode);
    });
}
