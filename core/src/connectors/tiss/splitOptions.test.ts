import { expect, it } from 'vitest';

import { splitOptions } from './splitOptions';

it('identifies an exam without a numeric id by its date and name', () => {
  const formHtml = `<div class="groupWrapper"><div class="header_element titleCol">
    <span class="bold">Test 1 </span> 20.04.2027</div></div>`;

  const [option] = splitOptions(formHtml, {
    kind: 'exam',
    courseNumber: '123A45',
    semester: '2027S',
  });

  expect(option.externalId).toBe('exam/123A45/2027S/20.04.2027/Test%201');
});

it('starts a block only at a heading between options', () => {
  const formHtml = `<h2>Labs</h2><div class="groupWrapper"><div><h2>Details</h2></div></div>
    <div class="groupWrapper"></div><h2>Q&amp;A</h2><div class="groupWrapper"></div>`;

  const options = splitOptions(formHtml, {
    kind: 'group',
    courseNumber: '123A45',
    semester: '2027S',
  });

  expect(options.map(({ block }) => block)).toEqual(['Labs', 'Labs', 'Q&A']);
});

it('reads a name with entities and a date of its own', () => {
  const formHtml = `<div class="groupWrapper"><div class="header_element titleCol"><span class="arrow"></span>
    <span id="name" class="bold">Pr&uuml;fung
      statt 01.03.2027</span> 20.04.2027</div></div>`;

  const [option] = splitOptions(formHtml, {
    kind: 'exam',
    courseNumber: '123A45',
    semester: '2027S',
  });

  expect(option).toMatchObject({ name: 'Prüfung statt 01.03.2027', date: '20.04.2027' });
});
