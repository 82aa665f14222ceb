import { expect, it } from 'vitest';

import { getImportState } from './getImportState';

const importedPortal = {
  sessionStatus: 'active',
  isImporting: false,
  lastImportAt: 1000,
  importFailure: null,
};

it('is unsupported without a portal', () => {
  expect(getImportState([]).kind).toBe('unsupported');
});

it.each([
  ['imported', {}],
  ['importing', { isImporting: true, importFailure: 'unreachable' }],
  ['neverImported', { lastImportAt: null }],
  ['signedOut', { sessionStatus: 'skipped', lastImportAt: null }],
  ['signedOut', { sessionStatus: 'expired', importFailure: 'session_expired' }],
  ['failed', { importFailure: 'unrecognized' }],
])('is %s when the second portal has %j', (expectedKind, status) => {
  expect(getImportState([importedPortal, { ...importedPortal, ...status }]).kind).toBe(
    expectedKind,
  );
});
