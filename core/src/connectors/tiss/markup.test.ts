import { expect, it } from 'vitest';

import { listSubmitButtons, sliceDiv } from './markup';

it.each([
  ['a nested div', '<div><div>a</div></div>'],
  ['a comment', '<div><!-- </div> -->a</div>'],
  ['a script', '<div><script>document.write("<div>")</script></div>'],
])('slices a div that contains %s', (_name, divHtml) => {
  expect(sliceDiv(`${divHtml}<h2>Labs</h2></div>`)).toBe(divHtml);
});

it('reads a button whose handler contains ">"', () => {
  const html = '<input onclick="return a > b" type="submit" name="form:a" value="Save &amp; go" />';

  expect(listSubmitButtons(html)).toEqual([{ name: 'form:a', value: 'Save & go' }]);
});

it.each([
  '<input type="hidden" name="form:a" value="Register">',
  '<!-- <input type="submit" name="form:a" value="Register"> -->',
])('lists no button for %s', (html) => {
  expect(listSubmitButtons(html)).toEqual([]);
});
