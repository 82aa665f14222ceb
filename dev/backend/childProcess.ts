import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';

export type StopService = () => Promise<void>;

interface ServiceOptions {
  command: string;
  args: string[];
  workingDirectory: string;
  variables: Record<string, string>;
  logFile: string;
  /** The output that shows that the service accepts requests. */
  readyPattern: RegExp;
  /** The output that shows a failed start, although the process keeps running. */
  failurePattern?: RegExp;
}

/** Starts a long-running process and resolves when it is ready. It ends with this process. */
export async function startChildService(options: ServiceOptions): Promise<StopService> {
  // In its own process group the child gets one SIGINT, from this process. A second one would make
  // the Firebase CLI exit without stopping the Firestore emulator.
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.variables },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const interruptChild = (): void => {
    if (!child.killed) child.kill('SIGINT');
  };
  process.once('exit', interruptChild);
  const log = createWriteStream(options.logFile);
  const exited = once(child, 'exit');

  let startupOutput = '';
  const ready = new Promise<boolean>((resolve) => {
    const readOutput = (chunk: Buffer): void => {
      log.write(chunk);
      if (!options.readyPattern.test(startupOutput)) startupOutput += chunk.toString();
      if (options.failurePattern?.test(startupOutput)) resolve(false);
      if (options.readyPattern.test(startupOutput)) resolve(true);
    };
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
  });
  if (!(await Promise.race([ready, exited.then(() => false)]))) {
    throw new Error(`${options.command} failed to start:\n${startupOutput}`);
  }
  return async () => {
    interruptChild();
    await exited;
  };
}

/** Runs a command on this terminal and returns its exit code. */
export async function runChildCommand(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, { stdio: 'inherit' });
  process.once('exit', () => child.kill());
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
