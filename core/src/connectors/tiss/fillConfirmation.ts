import { parse, type HTMLElement } from 'node-html-parser';

import type { JobOptions } from '../../model/job';
import { PortalError } from '../../portal/PortalError';
import type { AttemptOutcome } from '../RegistrationConnector';
import { parseDateTime } from './dates';
import { parseViewState, type FacesForm } from './facesRequests';
import { getText } from './html';
import { isDeregisterButton, listOptionButtons } from './parseOption';

export const CONFIRMATION_FORM_ID = 'regForm';

const CONFIRMATION_PATH = '/education/course/register.xhtml';
const STUDY_CODE_FIELD = 'regForm:studyCode';
const SLOT_FIELD = 'regForm:subgrouplist';

/** The binding request, ready to send. */
export interface Confirmation {
  form: FacesForm;
  fields: Record<string, string>;
}

/** Undefined when the form has no such `select`. */
function listChoices(formHtml: string, fieldName: string): HTMLElement[] | undefined {
  if (!formHtml.includes(fieldName)) return undefined;
  return parse(formHtml)
    .querySelector(`select[name="${fieldName}"]`)
    ?.querySelectorAll('option')
    .filter((choice) => choice.getAttribute('value') && !choice.hasAttribute('disabled'));
}

/** Without `studyCode`, returns the programme that a browser would preselect. */
function chooseStudyCode(choices: HTMLElement[], studyCode: string | null): string | undefined {
  // Students know the code as "UE 033 534".
  const digits = studyCode?.replace(/\D/g, '');
  const choice = digits
    ? choices.find((candidate) => candidate.getAttribute('value') === digits)
    : (choices.find((candidate) => candidate.hasAttribute('selected')) ?? choices[0]);
  return choice?.getAttribute('value');
}

/** Slot values appear only on the confirmation page, so the slot is matched by its start. */
function chooseSlot(
  choices: HTMLElement[],
  slotStartsAt: number | null,
  timeZone: string,
): string | undefined {
  if (slotStartsAt === null) {
    return choices.length === 1 ? choices[0]?.getAttribute('value') : undefined;
  }
  return choices
    .find((choice) => parseDateTime(getText(choice), timeZone) === slotStartsAt)
    ?.getAttribute('value');
}

function requireInput(choices: HTMLElement[]): AttemptOutcome {
  return { reason: 'input_required', portalMessage: choices.map(getText).join('; ') || null };
}

/** Returns an outcome when `options` does not answer one of the form's questions. */
export function fillConfirmation(
  formHtml: string,
  options: JobOptions,
  timeZone: string,
): Confirmation | AttemptOutcome {
  const [button] = listOptionButtons(formHtml);
  if (!button || isDeregisterButton(button)) {
    throw new PortalError('unrecognized', `First button must register, got ${button?.value}`);
  }
  const fields = { [button.name]: button.value };

  const studyCodes = listChoices(formHtml, STUDY_CODE_FIELD);
  if (studyCodes) {
    const studyCode = chooseStudyCode(studyCodes, options.studyCode);
    if (!studyCode) return requireInput(studyCodes);
    fields[STUDY_CODE_FIELD] = studyCode;
  }

  const slots = listChoices(formHtml, SLOT_FIELD);
  if (slots) {
    const slot = chooseSlot(slots, options.slotStartsAt, timeZone);
    if (!slot && options.slotStartsAt === null && slots.length > 0) return requireInput(slots);
    if (!slot) return { reason: 'full', portalMessage: null };
    fields[SLOT_FIELD] = slot;
  }

  const viewState = parseViewState(formHtml);
  return { form: { id: CONFIRMATION_FORM_ID, actionPath: CONFIRMATION_PATH, viewState }, fields };
}
