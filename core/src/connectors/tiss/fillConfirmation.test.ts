import { expect, it } from 'vitest';

import { fillConfirmation } from './fillConfirmation';

function fillForm(content) {
  const formHtml = `<form id="regForm">${content}<input name="jakarta.faces.ViewState" value="a"></form>`;
  return fillConfirmation(formHtml, { studyCode: null, slotStartsAt: null }, 'Europe/Vienna');
}

it('refuses a confirmation whose first button deregisters', () => {
  expect(() => fillForm('<input type="submit" name="regForm:j_id_1" value="Abmelden">')).toThrow(
    'First button must register, got Abmelden',
  );
});

it("uses the portal's preselected programme when the student gave none", () => {
  const { fields } = fillForm(`<select name="regForm:studyCode">
    <option value="033534">Bachelor</option><option value="066937" selected>Master</option></select>
    <input type="submit" name="regForm:j_id_1" value="Anmelden">
    <input type="submit" name="regForm:j_id_2" value="Abbrechen">`);

  expect(fields).toEqual({ 'regForm:j_id_1': 'Anmelden', 'regForm:studyCode': '066937' });
});
