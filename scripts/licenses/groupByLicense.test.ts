import { expect, it } from 'vitest';

import { LICENSES } from '../../src/settings/licenses';
import { groupByLicense } from './groupByLicense';
import { readAppPackages } from './readAppPackages';

it('stores a shared text once and each package’s own copyright', () => {
  const packages = ['First', 'Second'].map((name) => ({
    name,
    license: 'MIT',
    licenseTexts: [`Copyright (c) 2020 ${name}\n\nPermission is\ngranted.\n`],
  }));

  expect(groupByLicense(packages)).toEqual([
    {
      id: 'MIT',
      paragraphs: ['Permission is granted.'],
      packages: [
        { name: 'First', copyright: 'Copyright (c) 2020 First' },
        { name: 'Second', copyright: 'Copyright (c) 2020 Second' },
      ],
    },
  ]);
});

it('finds the generated licences current; otherwise run `npm run generate:licenses`', () => {
  expect(LICENSES).toEqual(groupByLicense(readAppPackages()));
});
