import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import englishTexts from '../../locales/en.json';
import germanTexts from '../../locales/de.json';

/** Gradle also merges the manifests of libraries, which introspection does not show. */
const USED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** A build phase of expo-dev-launcher removes this key from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** The `_internal.modResults` of `expo config --type introspect`. */
export interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist };
}

function findAndroidProblems({ manifest }: AndroidManifest): string[] {
  const application = manifest.application?.[0]?.$;
  const enabledFlags = ['android:allowBackup', 'android:usesCleartextTraffic'].filter(
    (name) => application?.[name] !== 'false',
  );
  const unusedPermissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'])
    .filter((name) => !USED_ANDROID_PERMISSIONS.includes(name));
  return [
    ...enabledFlags.map((name) => `${name} must be false`),
    ...unusedPermissions.map((name) => `${name} is not in USED_ANDROID_PERMISSIONS`),
  ];
}

function findIosProblems(infoPlist: InfoPlist): string[] {
  const cleartextExceptions = Object.entries(infoPlist.NSAppTransportSecurity ?? {})
    .filter(([, value]) => value !== false)
    .map(([key]) => key);
  const untranslatedKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
    .filter((key) => !(key in englishTexts.ios && key in germanTexts.ios));
  return [
    ...cleartextExceptions.map((key) => `NSAppTransportSecurity.${key} must be false`),
    ...untranslatedKeys.map((key) => `${key} is missing from a file in locales/`),
  ];
}

export function findConfigProblems({ android, ios }: NativeConfig): string[] {
  return [...findAndroidProblems(android.manifest), ...findIosProblems(ios.infoPlist)];
}
