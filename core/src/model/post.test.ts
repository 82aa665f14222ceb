import { expect, it } from 'vitest';

import { postContentSchema } from './post';

it.each([
  [4000, 'a', true],
  [4001, 'a', false],
  [2000, '😀', true],
  [2001, '😀', false],
])('accepts a body of %i × %s only if the rules do: %s', (count, character, isAccepted) => {
  const content = { body: character.repeat(count), attachments: [] };

  expect(postContentSchema.safeParse(content).success).toBe(isAccepted);
});
