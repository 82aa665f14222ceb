import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { readDocument, serverServices } from '../../test/support/server';
import { loadInstitutions } from './loadInstitutions';

const { firestore } = serverServices;

it('returns the record count', async () => {
  expect(await loadInstitutions(firestore)).toBe(63);
});

it('stores an institution under its id', async () => {
  await loadInstitutions(firestore);

  expect(await readDocument('institutions/tu-wien')).toMatchObject({
    name: 'TU Wien',
    portals: [{ kind: 'tiss' }, { kind: 'moodle' }],
  });
});

it('keeps an institution that is not in the file', async () => {
  const path = `institutions/${randomUUID()}`;
  await loadInstitutions(firestore);
  await firestore.doc(path).set({
    ...(await readDocument('institutions/epfl')),
    id: firestore.doc(path).id,
    name: 'Unlisted College',
  });

  await loadInstitutions(firestore);

  expect(await readDocument(path)).toMatchObject({ name: 'Unlisted College' });
});
