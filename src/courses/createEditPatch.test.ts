import { expect, it } from 'vitest';

import { createEditPatch } from './createEditPatch';

const before = { title: 'Essay', dueAt: 1000 };

it('patches only the changed field of a manual record', () => {
  expect(createEditPatch('manual', before, { ...before, dueAt: null })).toEqual({
    'fields.dueAt': null,
  });
});

it('puts the edit of an imported record in its overrides', () => {
  expect(createEditPatch('imported', before, { ...before, title: 'Draft' })).toEqual({
    'overrides.title': 'Draft',
  });
});
