import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Bundle } from './findBundleProblems';
import type { NativeConfig } from './findConfigProblems';

const MAX_OUTPUT_BYTES = 20_000_000;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformSchema, ios: platformSchema }),
});
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runExpo(args: string[]): string {
  return execFileSync('npx', ['expo', ...args], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readJsonFile<Value>(file: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
}

/** Runs every config plugin without writing a native project. */
export function introspectConfig(): NativeConfig {
  const output = runExpo(['config', '--type', 'introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Compiles the release entry to Hermes bytecode for Android and iOS. */
export function exportApp(outputDirectory: string): Bundle[] {
  runExpo(['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJsonFile(
    path.join(outputDirectory, 'metadata.json'),
    metadataSchema,
  );
  return Object.values(fileMetadata).map(({ bundle }) => {
    const file = path.join(outputDirectory, bundle);
    const { sources } = readJsonFile(`${file}.map`, sourceMapSchema);
    const modulePaths = sources.map((source) => source.replace(/^\//, ''));
    return { file, content: readFileSync(file), modulePaths, entryPath: 'index.ts' };
  });
}

export function listExportedFonts(outputDirectory: string): string[] {
  const assets = readJsonFile(path.join(outputDirectory, 'assetmap.json'), assetMapSchema);
  return Object.values(assets)
    .filter(({ type }) => type === 'ttf' || type === 'otf')
    .map(({ name }) => name)
    .sort();
}
