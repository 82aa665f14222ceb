import type { BuildOptions } from 'esbuild';

/** Cloud Functions installs the two Firebase packages; everything else is bundled. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}
