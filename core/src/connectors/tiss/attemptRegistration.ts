import { toPortalResult } from '../../portal/PortalError';
import { classifyAttemptError } from '../attemptErrors';
import type { PortalContext } from '../portalContext';
import type { AttemptOutcome, RegistrationRequest } from '../RegistrationConnector';
import { submitForm } from './facesRequests';
import { fetchOption } from './fetchRegistrationPage';
import { CONFIRMATION_FORM_ID, fillConfirmation, type Confirmation } from './fillConfirmation';
import { sliceForm } from './markup';
import { classifyByOption, classifyMessage, classifyMissingButton, parseMessage } from './outcomes';
import { isRegisterButton, listOptionButtons, parseStatus, parseWrapper } from './parseOption';
import { readBody } from './responses';

/** Loads the page and presses the register button. Neither request is binding. */
async function requestConfirmation(
  context: PortalContext,
  { targetExternalId, options }: RegistrationRequest,
): Promise<Confirmation | AttemptOutcome> {
  const match = await fetchOption(context, targetExternalId);
  if (!match) return { reason: 'target_missing', portalMessage: null };

  const { page, option } = match;
  const button = listOptionButtons(option.html).find(isRegisterButton);
  if (!button) {
    const portalMessage = parseStatus(parseWrapper(option)).text || null;
    return { reason: classifyMissingButton(option, context), portalMessage };
  }

  const html = readBody(await submitForm(context, page.form, { [button.name]: button.value }));
  const formHtml = sliceForm(html, CONFIRMATION_FORM_ID);
  if (formHtml !== '') return fillConfirmation(formHtml, options, context.timeZone);

  const portalMessage = parseMessage(html);
  const message = portalMessage ?? '';
  const reason = classifyMessage(message) ?? classifyByOption(message, option, context.timeZone);
  return { reason, portalMessage };
}

/** The messages for a full group, an ineligible student and an exam are not documented. */
async function verifyUnknownMessage(
  context: PortalContext,
  targetExternalId: string,
  message: string,
): Promise<AttemptOutcome['reason']> {
  const result = await toPortalResult(fetchOption(context, targetExternalId));
  if (!result.ok || !result.value) return 'ambiguous';
  return classifyByOption(message, result.value.option, context.timeZone);
}

async function submitConfirmation(
  context: PortalContext,
  targetExternalId: string,
  { form, fields }: Confirmation,
): Promise<AttemptOutcome> {
  const portalMessage = parseMessage(readBody(await submitForm(context, form, fields)));
  if (portalMessage === null) return { reason: 'ambiguous', portalMessage };
  const reason =
    classifyMessage(portalMessage) ??
    (await verifyUnknownMessage(context, targetExternalId, portalMessage));
  return { reason, portalMessage };
}

async function attemptRequest(
  context: PortalContext,
  request: RegistrationRequest,
): Promise<AttemptOutcome> {
  let isBindingSent = false;
  try {
    const confirmation = await requestConfirmation(context, request);
    if ('reason' in confirmation) return confirmation;
    isBindingSent = true;
    return await submitConfirmation(context, request.targetExternalId, confirmation);
  } catch (error) {
    return { reason: classifyAttemptError(error, { isBindingSent }), portalMessage: null };
  }
}

/** Sequential, because parallel POSTs in one session produce false errors. */
export async function attemptRegistration(
  context: PortalContext,
  requests: RegistrationRequest[],
): Promise<AttemptOutcome[]> {
  const outcomes: AttemptOutcome[] = [];
  for (const request of requests) outcomes.push(await attemptRequest(context, request));
  return outcomes;
}
