import { afterEach, expect, it, vi } from 'vitest';

import { readReleaseConfig } from './releaseConfig';

afterEach(() => vi.unstubAllEnvs());

it('names every variable that is unset or empty', () => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', 'key');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'project');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_APP_ID', '');
  vi.stubEnv('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', undefined);

  expect(readReleaseConfig()).toEqual({
    ok: false,
    missingVariables: ['EXPO_PUBLIC_FIREBASE_APP_ID', 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'],
  });
});
