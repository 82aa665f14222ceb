import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitLinks } from './splitLinks';

it.each([
  ['See https://example.edu/a?b=1.', ['https://example.edu/a?b=1']],
  ['(https://example.edu/wiki/Kernel_(algebra))', ['https://example.edu/wiki/Kernel_(algebra)']],
  ['www.example.edu, then', ['https://www.example.edu']],
  ['Run main.py and read README.md', []],
  ['file:///notes.pdf belfry://codes javascript:alert(1)', []],
])('finds the links in %j', (body, expectedUrls) => {
  expect(splitLinks(body).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps the text unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const body = `${text}\nHTTPS://Example.edu ${text}`;
      expect(
        splitLinks(body)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(body);
    }),
  );
});
