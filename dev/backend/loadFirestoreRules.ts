import { readFileSync } from 'node:fs';

import { getOrigin, PROJECT_ID, type DevEnvironment } from '../environment';

/** Replaces the rules of the running Firestore emulator. */
export async function loadFirestoreRules(
  environment: DevEnvironment,
  content: string = readFileSync('firestore.rules', 'utf8'),
): Promise<void> {
  const response = await fetch(
    `${getOrigin(environment, 'firestore')}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  if (!response.ok) throw new Error(`The emulator refused the rules: ${await response.text()}`);
}
