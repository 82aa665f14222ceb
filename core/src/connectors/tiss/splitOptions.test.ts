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
