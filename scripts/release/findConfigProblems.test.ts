import { expect, it } from 'vitest';

import { findConfigProblems } from './findConfigProblems';

function findProblems({ application, permission, infoPlist = {} }) {
  const flags = { 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' };
  const manifest = {
    application: [{ $: { ...flags, ...application } }],
    'uses-permission': [{ $: { 'android:name': 'android.permission.CAMERA', ...permission } }],
  };
  return findConfigProblems({ android: { manifest: { manifest } }, ios: { infoPlist } });
}

it('accepts an unused permission that is blocked', () => {
  const permission = { 'android:name': 'android.permission.READ_SMS', 'tools:node': 'remove' };

  expect(findProblems({ permission })).toEqual([]);
});

it.each([
  ['android:allowBackup must be false', { application: { 'android:allowBackup': 'true' } }],
  [
    'android.permission.READ_SMS is not in USED_ANDROID_PERMISSIONS',
    { permission: { 'android:name': 'android.permission.READ_SMS' } },
  ],
  [
    'NSAppTransportSecurity.NSAllowsLocalNetworking must be false',
    { infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } } },
  ],
  [
    'NSContactsUsageDescription is missing from a file in locales/',
    { infoPlist: { NSContactsUsageDescription: 'Allow access' } },
  ],
])('reports that %s', (expected, config) => {
  expect(findProblems(config)).toEqual([expected]);
});
