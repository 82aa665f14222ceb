import { existsSync, rmSync } from 'node:fs';

import { bundleExtension } from './bundleExtension';

const OUTPUT_DIRECTORY = 'extension/build';
const FUNCTIONS_REGION = 'us-central1';

for (const file of ['.env.local', '.env'].filter(existsSync)) process.loadEnvFile(file);

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
if (!projectId) {
  console.error(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set. Copy .env.example to .env and fill it in.',
  );
  process.exit(1);
}

const relayUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/relay`;
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
bundleExtension({ relayUrl, outputDirectory: OUTPUT_DIRECTORY });
console.log(`Built ${OUTPUT_DIRECTORY} for ${relayUrl}`);
