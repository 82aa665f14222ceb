const TEXT_INPUT_TYPES = ['text', 'tel', 'number', 'password'];
const CODE_PATTERN = /code|otp|token|2fa|mfa|one.?time|two.?factor|verif|einmal|\btan\b/i;
const UNRELATED_PATTERN =
  /postal|post.?code|zip|area.?code|country|promo|coupon|voucher|gutschein|captcha|search/i;

function listTextInputs(root: Document | ShadowRoot): HTMLInputElement[] {
  return [...root.querySelectorAll('*')].flatMap((element) => {
    if (element.shadowRoot !== null) return listTextInputs(element.shadowRoot);
    if (!(element instanceof HTMLInputElement)) return [];
    const isEditable = !element.disabled && !element.readOnly;
    const isVisible = element.checkVisibility({ visibilityProperty: true });
    return isEditable && isVisible && TEXT_INPUT_TYPES.includes(element.type) ? [element] : [];
  });
}

function describeInput(input: HTMLInputElement): string {
  const attributes = ['name', 'id', 'autocomplete', 'placeholder', 'aria-label'];
  return [
    ...attributes.map((attribute) => input.getAttribute(attribute)),
    ...[...(input.labels ?? [])].map((label) => label.textContent),
  ].join(' ');
}

function isLabelledAsCode(input: HTMLInputElement): boolean {
  return CODE_PATTERN.test(describeInput(input));
}

/** `:focus` does not match while the popup has the window's focus. */
function isActiveElement(input: HTMLInputElement): boolean {
  return (input.getRootNode() as Document | ShadowRoot).activeElement === input;
}

/** Some sites omit `maxlength` so that a paste works; their boxes are about square. */
function isDigitBox(input: HTMLInputElement): boolean {
  return input.maxLength === 1 || input.offsetWidth < 2 * input.offsetHeight;
}

/** One input for the whole code, one for each digit, or none when the choice is ambiguous. */
export function findCodeFields(digitCount: number): HTMLInputElement[] {
  const inputs = listTextInputs(document).filter(
    (input) => !UNRELATED_PATTERN.test(describeInput(input)),
  );
  const digitBoxes = inputs.filter(isDigitBox);
  if (digitBoxes.length === digitCount) return digitBoxes;

  const fields = inputs.filter(
    (input) => !isDigitBox(input) && (input.maxLength < 0 || input.maxLength >= digitCount),
  );
  const candidates = fields.filter(isLabelledAsCode);
  if (candidates.length === 1) return candidates;

  const activeField = fields.find(isActiveElement);
  if (activeField === undefined) return [];
  const holdsOtherText = activeField.value !== '' && activeField.type !== 'password';
  return holdsOtherText && !isLabelledAsCode(activeField) ? [] : [activeField];
}
