import { systemClock } from '@belfry/core/time/clock';

import { findCodeFields } from './findCodeFields';

/** Lets the page process a digit and move the focus before the next one. */
const DIGIT_DELAY_MS = 20;

/** Returns whether the page kept `value`. A mask can add separators, and a submit removes the input. */
function enterValue(input: HTMLInputElement, value: string): boolean {
  input.focus();
  // In the isolated world this is the native setter, not the override by which React ignores a change.
  input.value = value;
  const eventOptions = { bubbles: true, composed: true };
  input.dispatchEvent(
    new InputEvent('input', { ...eventOptions, inputType: 'insertText', data: value }),
  );
  input.dispatchEvent(new KeyboardEvent('keyup', { ...eventOptions, key: value.at(-1) }));
  input.dispatchEvent(new Event('change', eventOptions));
  return !input.isConnected || input.value === value || input.value.replace(/\D/g, '') === value;
}

/** Some sign-ins expect the code after the password, in the same field. An earlier code is replaced. */
function getPasswordPrefix(input: HTMLInputElement): string {
  return input.type === 'password' && !/^(\d{6}|\d{8})$/.test(input.value) ? input.value : '';
}

/** Returns whether the page now holds `code`. */
export async function fillCode(code: string): Promise<boolean> {
  const [field, ...otherFields] = findCodeFields(code.length);
  if (field === undefined) return false;
  if (otherFields.length === 0) return enterValue(field, getPasswordPrefix(field) + code);

  for (const [index, digitBox] of [field, ...otherFields].entries()) {
    if (index > 0) await systemClock.sleep(DIGIT_DELAY_MS);
    if (!digitBox.isConnected || !enterValue(digitBox, code.charAt(index))) return false;
  }
  return true;
}
