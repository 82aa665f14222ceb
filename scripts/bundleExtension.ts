import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from '../src/theme/colors';

interface ExtensionOptions {
  /** The address of the `relay` Cloud Function. */
  relayUrl: string;
  outputDirectory: string;
}

function createThemeCss(): string {
  const variables = (Object.keys(LIGHT_COLORS) as ColorRole[]).map(
    (role) => `  --${role}: light-dark(${LIGHT_COLORS[role]}, ${DARK_COLORS[role]});\n`,
  );
  return `:root {\n  color-scheme: light dark;\n${variables.join('')}}\n`;
}

/** Writes the unpacked Chrome extension. It is not minified, because the release check reads its modules. */
export function bundleExtension({ relayUrl, outputDirectory }: ExtensionOptions): void {
  cpSync('extension/public', outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'theme.css'), createThemeCss());
  buildSync({
    entryPoints: {
      worker: 'extension/src/worker/index.ts',
      page: 'extension/src/page/index.ts',
      popup: 'extension/src/popup/index.ts',
      styles: 'extension/src/popup/styles.css',
    },
    outdir: outputDirectory,
    bundle: true,
    loader: { '.ttf': 'file' },
    define: { RELAY_URL: JSON.stringify(relayUrl) },
    logLevel: 'warning',
  });
}
