import { expect, it } from 'vitest';

import { PROJECT_ID } from '../../dev/environment';
import { MODERATOR_LOGIN, PORTAL_LOGIN, STUDENT_LOGIN } from '../../dev/testLogins';
import { findBundleProblems } from './findBundleProblems';

function findProblems({ content = '', modulePaths = ['index.ts'] }) {
  const bundle = { file: 'app.hbc', entryPath: 'index.ts', modulePaths };
  return findBundleProblems({ ...bundle, content: Buffer.from(content) });
}

it('accepts a library’s own test directory and React Native’s Metro address', () => {
  const modulePaths = ['index.ts', 'node_modules/library/test/index.js'];

  expect(findProblems({ modulePaths, content: 'http://localhost:8081/' })).toEqual([]);
});

it.each(['dev/fakes/fakeBilling.ts', 'test/support/records.ts', 'src/app/App.test.tsx'])(
  'reports the module %s',
  (modulePath) => {
    expect(findProblems({ modulePaths: ['index.ts', modulePath] })).toEqual([
      `app.hbc includes ${modulePath}`,
    ]);
  },
);

it('reports a module list without the entry', () => {
  expect(findProblems({ modulePaths: [] })).toEqual(['app.hbc does not list its entry index.ts']);
});

it.each([
  ['a fake', 'createFakeBilling'],
  ['a test login', STUDENT_LOGIN.email],
  ['a test login', MODERATOR_LOGIN.password],
  ['a test login', PORTAL_LOGIN.totpSecret],
  ['an emulator address', PROJECT_ID],
  ['an emulator address', 'http://10.0.2.2:9102'],
])('reports %s such as %s', (description, content) => {
  expect(findProblems({ content })).toEqual([expect.stringContaining(`holds ${description}`)]);
});

it('reports Hermes bytecode above 9 MB', () => {
  expect(findProblems({ content: Buffer.alloc(9_000_001) })).toEqual([
    'app.hbc must be <= 9000000 bytes, got 9000001',
  ]);
});
