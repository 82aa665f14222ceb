import { DAY_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { mergePosts } from './mergePosts';
import { getSortFields } from './postOrder';

const NOW_MS = 10 * DAY_MS;
const PAGE = [
  { id: 'best', votes: 9, createdAt: 1 },
  { id: 'good', votes: 3, createdAt: 2 },
];

function listTopIds(ownPost, hasNextPage) {
  const sortFields = getSortFields({ threadId: 'thread' }, 'top');
  return mergePosts({ page: PAGE, ownPosts: [ownPost], hasNextPage }, sortFields, NOW_MS).map(
    ({ id }) => id,
  );
}

it('lists an own post that is also in the page once', () => {
  expect(listTopIds(PAGE[1], true)).toEqual(['best', 'good']);
});

it('sorts an own hidden post into the page', () => {
  expect(listTopIds({ id: 'own', votes: 5, createdAt: 3 }, true)).toEqual(['best', 'own', 'good']);
});

it('puts a new reply last in a completely loaded thread', () => {
  expect(listTopIds({ id: 'own', votes: 0, createdAt: NOW_MS }, false)).toEqual([
    'best',
    'good',
    'own',
  ]);
});

it('puts a new reply first when it ranks below the loaded page', () => {
  expect(listTopIds({ id: 'own', votes: 0, createdAt: NOW_MS }, true)).toEqual([
    'own',
    'best',
    'good',
  ]);
});

it('omits an old reply that ranks below the loaded page', () => {
  expect(listTopIds({ id: 'own', votes: 0, createdAt: 3 }, true)).toEqual(['best', 'good']);
});
