import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { bundleExtension } from '../bundleExtension';
import { getFunctionsBuildOptions } from '../functionsBuildOptions';
import type { Bundle } from './findBundleProblems';

/** Unless it minifies, esbuild writes each module's path in a comment above its code. */
const MODULE_COMMENT_PATTERN = /(?<=^ *\/\/ )\S+\.\w+$/gm;

function readBundle(file: string, entryPath: string): Bundle {
  const content = readFileSync(file);
  const modulePaths = [...new Set(content.toString().match(MODULE_COMMENT_PATTERN))];
  return { file, content, modulePaths, entryPath };
}

export function buildFunctions(outputDirectory: string): Bundle {
  const entryPath = 'functions/src/index.ts';
  const file = path.join(outputDirectory, 'index.js');
  buildSync(getFunctionsBuildOptions(entryPath, file));
  return readBundle(file, entryPath);
}

export function buildExtension(outputDirectory: string): Bundle[] {
  bundleExtension({ relayUrl: 'https://relay.invalid/relay', outputDirectory });
  return ['worker', 'page', 'popup'].map((name) =>
    readBundle(path.join(outputDirectory, `${name}.js`), `extension/src/${name}/index.ts`),
  );
}
