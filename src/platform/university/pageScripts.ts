/** Many identity providers omit `autocomplete`, so the usual names of a code field count too. */
const FIELD_FINDERS = `
  function listVisibleInputs() {
    return Array.from(document.querySelectorAll('input')).filter(function (input) {
      return !input.disabled && input.getClientRects().length > 0
        && input.getAttribute('aria-hidden') !== 'true';
    });
  }
  function findCodeField() {
    var pattern = /(^|[^a-z])(t?otp|otc)|passcode|(token|mfa|2fa|verification|onetime)[-_]?(code|number)/i;
    return listVisibleInputs().find(function (input) {
      if (!/^(text|tel|number|password)$/.test(input.type)) return false;
      return input.autocomplete === 'one-time-code' || pattern.test(input.name + ' ' + input.id);
    });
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
      hasCodeField: findCodeField() !== undefined,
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
  return `(function () {
    if (location.origin !== ${JSON.stringify(origin)}) return;
    ${FIELD_FINDERS}
    var field = findCodeField();
    if (field === undefined) return;
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(field, ${JSON.stringify(code)});
    field.dispatchEvent(new Event('input', { bubbles: true }));
    field.dispatchEvent(new Event('change', { bubbles: true }));
  })(); true;`;
}
