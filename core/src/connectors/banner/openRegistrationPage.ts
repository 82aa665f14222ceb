import type { PortalContext } from '../portalContext';
import type { AttemptOutcome } from '../RegistrationConnector';
import { getCampusLocale } from './campusTime';
import { createOutcome, findTermRefusal } from './outcomes';
import { fetchRegistrationPage, openTerm } from './registrationSteps';
import { verifySession } from './signIn';

/**
 * The PINs that were sent and may have counted as wrong, as `term:pin`. They are not in
 * `sessionValues`, which outlive the job and its PIN.
 */
const unconfirmedPinsByContext = new WeakMap<PortalContext, Set<string>>();

function getUnconfirmedPins(context: PortalContext): Set<string> {
  const pins = unconfirmedPinsByContext.get(context) ?? new Set();
  unconfirmedPinsByContext.set(context, pins);
  return pins;
}

/**
 * Opens `term` and returns the registration page's HTML, or the refusal. Repeating a wrong PIN can
 * lock the student out, so an unconfirmed `pin` is not sent again: the page shows whether it worked.
 */
export async function openRegistrationPage(
  context: PortalContext,
  term: string,
  pin: string | null,
): Promise<string | AttemptOutcome> {
  const hasPin = pin !== null;
  const unconfirmedPins = getUnconfirmedPins(context);
  const pinKey = `${term}:${pin}`;
  if (!unconfirmedPins.has(pinKey)) {
    if (context.sessionValues.synchronizerToken === undefined) await verifySession(context);
    if (hasPin) unconfirmedPins.add(pinKey);
    const refusal = findTermRefusal(await openTerm(context, term, pin), {
      locale: getCampusLocale(context),
      nowMs: context.clock.getNowMs(),
      hasPin,
    });
    if (refusal?.reason === 'not_open') unconfirmedPins.delete(pinKey);
    if (refusal) return refusal;
  }

  const html = await fetchRegistrationPage(context);
  if (html === null) return createOutcome(hasPin ? 'pin_unconfirmed' : 'not_open');
  unconfirmedPins.delete(pinKey);
  return html;
}
