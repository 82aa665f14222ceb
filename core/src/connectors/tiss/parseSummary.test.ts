import { expect, it } from 'vitest';

import { parseSummary } from './parseSummary';

it.each([
  ['123.A45 VU Logik', 'COURSE', ['class', 'lecture', 'Logik', null]],
  ['123.A45 SE Karriere - Barriere', 'COURSE', ['class', 'seminar', 'Karriere - Barriere', null]],
  ['123.A45 EX Alpen', 'COURSE', ['class', null, 'Alpen', null]],
  ['123.A45 VU Logik - Labor C', 'GROUP', ['class', 'lab', 'Logik', 'Labor C']],
  ['123.A45 VU Logik - Teil 2 - G6', 'GROUP', ['class', 'tutorial', 'Logik - Teil 2', 'G6']],
  ['123.A45 LU Chemie - G6', 'GROUP', ['class', 'lab', 'Chemie', 'G6']],
  ['123.A45 VU Logik (Prüfung) - Test 1', 'EXAM', ['exam', null, 'Logik', 'Test 1']],
  ['123.A45 VU Logic (Exam) - Test - Part 1', 'EXAM', ['exam', null, 'Logic', 'Test - Part 1']],
])('splits "%s" of category %s', (summary, category, [kind, format, title, subtitle]) => {
  const expected = { code: '123.A45', kind, format, title, subtitle };

  expect(parseSummary({ title: summary, categories: [category] })).toEqual(expected);
});

it('uses the known course title when the group name contains the separator', () => {
  const feedEvent = { title: '123.A45 VU Logik - Mo 10 - 12', categories: ['GROUP'] };

  expect(parseSummary(feedEvent, new Map([['123.A45', 'Logik']])).subtitle).toBe('Mo 10 - 12');
});
