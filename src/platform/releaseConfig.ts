import type { FirebaseOptions } from 'firebase/app';

interface ReleaseConfig {
  firebase: FirebaseOptions;
  googleWebClientId: string;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Copy .env.example to .env and fill it in.`);
  return value;
}

/** Expo inlines a variable only where its full name is written out. */
export function readReleaseConfig(): ReleaseConfig {
  return {
    firebase: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_APP_ID',
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    googleWebClientId: requireVariable(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    ),
  };
}
