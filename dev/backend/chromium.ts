import { existsSync } from 'node:fs';
import path from 'node:path';

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (executablePath === undefined) throw new Error('chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}
