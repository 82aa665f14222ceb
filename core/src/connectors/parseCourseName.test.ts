import { expect, it } from 'vitest';

import { parseCourseName } from './parseCourseName';

it.each([
  ['184.686 Databases (VU 4,0) 2026W', '184.686', 'Databases', '2026W'],
  ['193.A52 Ethics (SE 2.0) 2027S', '193.A52', 'Ethics', '2027S'],
  [
    '252-0027-00L Einführung in die Programmierung HS2026',
    '252-0027-00L',
    'Einführung in die Programmierung',
    'HS2026',
  ],
  ['GEOL 210-002 Rocks & Rivers', 'GEOL 210', 'Rocks & Rivers', null],
  ['MATH-221-001: Calculus II (Spring 2027)', 'MATH 221', 'Calculus II', 'Spring 2027'],
  ['FA26_CS61A_Program Structure', 'CS 61A', 'Program Structure', 'FA26'],
  ['ENGL 2030-01 World Literature', 'ENGL 2030', 'World Literature', null],
  ['HIST 305 20th Century Europe', 'HIST 305', '20th Century Europe', null],
  [
    'Grundlagen: Datenbanken (IN0008) WiSe 2026/27',
    'IN 0008',
    'Grundlagen: Datenbanken',
    'WiSe 2026/27',
  ],
  ['ENGL 2010W Poetry', 'ENGL 2010W', 'Poetry', null],
  ['PSYC 101', 'PSYC 101', 'PSYC 101', null],
])('splits "%s"', (name, code, title, termId) => {
  expect(parseCourseName(name, [])).toEqual({ code, title, termId });
});

it.each([
  'Mathematics 1',
  'COVID-19 Training',
  'MBA 2026 Finance',
  'Auditing with ISO 9001',
  'Prague Spring 1968',
])('finds no code or term in "%s"', (name) => {
  expect(parseCourseName(name, [])).toEqual({ code: null, title: name, termId: null });
});

it('takes the code from the first identifier that has one', () => {
  expect(parseCourseName('Algorithms', ['', '186.866-2026W', 'ALG 100']).code).toBe('186.866');
});

it('does not take an abbreviation with a term for a code', () => {
  expect(parseCourseName('Mathematics 1', ['MATH-2026W']).code).toBeNull();
});

it('prefers the term that the portal states', () => {
  expect(parseCourseName('Calculus II SP27', [], 'Spring 2027').termId).toBe('Spring 2027');
});
