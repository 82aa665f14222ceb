import type { FirebaseOptions } from 'firebase/app';

type ReleaseConfig =
  | { ok: true; firebase: FirebaseOptions; googleWebClientId: string }
  | { ok: false; missingVariables: string[] };

export function readReleaseConfig(): ReleaseConfig {
  // Expo inlines a variable only where its full name is written out.
  const values = {
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
  };
  const missingVariables = Object.entries(values)
    .filter(([, value]) => value === '')
    .map(([name]) => `EXPO_PUBLIC_${name}`);
  if (missingVariables.length > 0) return { ok: false, missingVariables };

  return {
    ok: true,
    firebase: {
      apiKey: values.FIREBASE_API_KEY,
      projectId: values.FIREBASE_PROJECT_ID,
      appId: values.FIREBASE_APP_ID,
    },
    googleWebClientId: values.GOOGLE_WEB_CLIENT_ID,
  };
}
