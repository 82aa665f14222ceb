import { rmSync } from 'node:fs';

import { buildExtension, buildFunctions } from './release/esbuildBundles';
import { exportApp, introspectConfig, listExportedFonts } from './release/expoCommands';
import { findBundleProblems } from './release/findBundleProblems';
import { findConfigProblems } from './release/findConfigProblems';
import { findFontProblems } from './release/findFontProblems';

const OUTPUT_DIRECTORY = 'dist/release';
const APP_DIRECTORY = `${OUTPUT_DIRECTORY}/app`;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const configProblems = findConfigProblems(introspectConfig());
const bundles = [
  buildFunctions(`${OUTPUT_DIRECTORY}/functions`),
  ...buildExtension(`${OUTPUT_DIRECTORY}/extension`),
  ...exportApp(APP_DIRECTORY),
];
const fontNames = listExportedFonts(APP_DIRECTORY);

for (const { file, content, modulePaths } of bundles) {
  console.log(`${(content.length / 1e6).toFixed(2)} MB  ${file} (${modulePaths.length} modules)`);
}
console.log(`Fonts: ${fontNames.join(', ')}`);

const problems = [
  ...configProblems,
  ...bundles.flatMap(findBundleProblems),
  ...findFontProblems(fontNames),
];
for (const problem of problems) console.error(`Error: ${problem}`);
process.exitCode = problems.length === 0 ? 0 : 1;
