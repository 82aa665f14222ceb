const MIN_DIGIT_COUNT = 6;

/**
 * Many identity providers omit `autocomplete`, so the usual names of a code field count too.
 * `listCodeFields` returns one field for the whole code, or one field for each digit.
 */
const FIELD_FINDERS = `
  function listVisibleInputs() {
    return Array.from(document.querySelectorAll('input')).filter(function (input) {
      return !input.disabled && input.getClientRects().length > 0
        && input.getAttribute('aria-hidden') !== 'true';
    });
  }
  function listCodeFields() {
    var pattern = /(^|[^a-z])(t?otp|otc)|passcode|(token|mfa|2fa|verification|onetime)[-_]?(code|number)/i;
    var inputs = listVisibleInputs().filter(function (input) {
      return /^(text|tel|number|password)$/.test(input.type);
    });
    var singleCharacterFields = inputs.filter(function (input) { return input.maxLength === 1; });
    if (singleCharacterFields.length >= ${MIN_DIGIT_COUNT}) return singleCharacterFields;
    var namedFields = inputs.filter(function (input) {
      return input.autocomplete === 'one-time-code' || pattern.test(input.name + ' ' + input.id);
    });
    return namedFields.length >= ${MIN_DIGIT_COUNT} ? namedFields : namedFields.slice(0, 1);
  }`;

/** Posts which kinds of field the page shows, whenever that changes. It reads no value. */
export const WATCH_FIELDS_SCRIPT = `(function () {
  if (window.belfryWatchesFields) return;
  window.belfryWatchesFields = true;
  ${FIELD_FINDERS}
  var lastMessage;
  function reportFields() {
    var message = JSON.stringify({
      hasPasswordField: listVisibleInputs().some(function (input) { return input.type === 'password'; }),
      hasCodeField: listCodeFields().length > 0,
    });
    if (message !== lastMessage) window.ReactNativeWebView.postMessage(message);
    lastMessage = message;
  }
  window.addEventListener('pageshow', function () { lastMessage = undefined; });
  reportFields();
  setInterval(reportFields, 500);
})(); true;`;

/** The page checks `origin` itself, because it can navigate after the student's tap. */
export function createFillCodeScript(code: string, origin: string): string {
  // Frameworks such as React ignore a value that is not set through the prototype's setter.
  // Each field is filled in a separate task, so that the page has stored the previous digit.
  return `(function () {
    if (location.origin !== ${JSON.stringify(origin)}) return;
    ${FIELD_FINDERS}
    var code = ${JSON.stringify(code)};
    var setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set;
    listCodeFields().forEach(function (field, index, fields) {
      setTimeout(function () {
        setValue.call(field, fields.length === 1 ? code : code.charAt(index));
        field.dispatchEvent(new Event('input', { bubbles: true }));
        field.dispatchEvent(new Event('change', { bubbles: true }));
      });
    });
  })(); true;`;
}
