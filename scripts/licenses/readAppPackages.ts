import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().optional(),
      link: z.boolean().optional(),
      dependencies: z.record(z.string(), z.string()).default({}),
    }),
  ),
});
type LockedPackages = z.infer<typeof lockfileSchema>['packages'];

const APP_WORKSPACES = ['', 'core'];

/** Dependencies of expo and react-native that run only on the build machine. */
const BUILD_TOOL_PATTERN =
  /^(@expo\/(cli|config|fingerprint|metro|prebuild|image-utils)|@react-native\/(codegen|community-cli)|@bacons\/xcode|@babel\/(?!runtime)|@types\/|babel-|metro-(?!runtime))/;

export interface AppPackage {
  name: string;
  /** An SPDX expression. */
  license: string | undefined;
  licenseTexts: string[];
}

/** Node's resolution: the nearest `node_modules` directory that holds `name`. */
function resolveDirectory(packages: LockedPackages, directory: string, name: string): string {
  const candidate = path.posix.join(directory, 'node_modules', name);
  if (candidate in packages) return candidate;
  if (directory === '.') throw new Error(`package-lock.json has no package ${name}`);
  return resolveDirectory(packages, path.posix.dirname(directory), name);
}

function readLicenseTexts(directory: string): string[] {
  if (!existsSync(directory)) throw new Error(`${directory} is not installed; run npm ci`);
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'));
}

/** The production dependencies of the phone app, direct and transitive, sorted by name. */
export function readAppPackages(): AppPackage[] {
  const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  const packagesByName = new Map<string, AppPackage>();
  // Iterating a Set also visits the values that are added meanwhile.
  const directories = new Set(APP_WORKSPACES);
  for (const parentDirectory of directories) {
    for (const name of Object.keys(packages[parentDirectory]?.dependencies ?? {})) {
      const directory = resolveDirectory(packages, parentDirectory, name);
      if (BUILD_TOOL_PATTERN.test(name) || packages[directory]?.link) continue;
      directories.add(directory);
      const license = packages[directory]?.license;
      packagesByName.set(name, { name, license, licenseTexts: readLicenseTexts(directory) });
    }
  }
  return [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
