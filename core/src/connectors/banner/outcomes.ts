/** Codes decide an outcome. English text is matched only where Banner sends no known code. */
import type { AttemptOutcome } from '../RegistrationConnector';
import { findTimeTicket, type CampusLocale } from './campusTime';
import {
  STATUS,
  type RowError,
  type StagingResult,
  type SubmittedRow,
  type TermAccess,
} from './schemas';

const INELIGIBLE_PATTERN = /\bholds?\b|re-?admission|student status|academic sta/i;
const PIN_PATTERN = /\bPIN\b/i;
const NOT_OPEN_PATTERN = /time ticket|you can register from|term not eligible/i;
const CAPACITY_PATTERN = /closed|wait\s?list|reserved/i;
const LINK_PATTERN = /\blink|co-?req/i;

export function createOutcome(
  reason: AttemptOutcome['reason'],
  portalMessage?: string | null,
): AttemptOutcome {
  return { reason, portalMessage: portalMessage || null };
}

/**
 * Null when the term is open. A refusal in unknown words counts as `not_open`, which is retried,
 * unless it can be the response to a wrong PIN.
 */
export function findTermRefusal(
  access: TermAccess,
  { locale, nowMs, hasPin }: { locale: CampusLocale; nowMs: number; hasPin: boolean },
): AttemptOutcome | null {
  if (access.regAllowed !== false && access.studentEligValid !== false) return null;
  const lines = access.studentEligFailures ?? [];
  const message = lines.join('\n');
  if (INELIGIBLE_PATTERN.test(message)) return createOutcome('not_eligible', message);
  if (PIN_PATTERN.test(message)) {
    return createOutcome(hasPin ? 'not_eligible' : 'input_required', message);
  }
  const ticket = findTimeTicket(lines, locale, nowMs);
  if (ticket !== null && ticket.endsAt <= nowMs) return createOutcome('closed', message);
  const isBeforeOpening =
    (ticket !== null && nowMs < ticket.startsAt) ||
    (lines.length > 0 && lines.every((line) => NOT_OPEN_PATTERN.test(line)));
  return createOutcome(hasPin && !isBeforeOpening ? 'pin_unconfirmed' : 'not_open', message);
}

/** The shape of a prompt for dates or an add code is unknown; one that names no CRN applies to all. */
function requiresInput(staging: StagingResult, crn: string): boolean {
  const prompts = [...(staging.anyOLR ?? []), ...(staging.anyAuthorizationRequired ?? [])];
  if (prompts.length === 0) return false;
  const numbers = new Set(JSON.stringify(prompts).match(/\d+/g));
  return (
    numbers.has(crn) || !staging.aaData.some((item) => numbers.has(item.courseReferenceNumber))
  );
}

/** Null when the section is staged and can be submitted. */
export function findStagingRefusal(staging: StagingResult, crn: string): AttemptOutcome | null {
  const item = staging.aaData.find(({ courseReferenceNumber }) => courseReferenceNumber === crn);
  if (requiresInput(staging, crn)) return createOutcome('input_required', item?.message);
  if (item?.success && item.model) return null;
  const isMissing = /not exist/i.test(item?.message ?? '');
  return createOutcome(isMissing ? 'target_missing' : 'result_unknown', item?.message);
}

function isCapacityError({ messageType, message }: RowError): boolean {
  return messageType === 'CLOS' || (messageType !== 'DUPL' && CAPACITY_PATTERN.test(message));
}

function getRefusalReason(errors: RowError[], rows: SubmittedRow[]): AttemptOutcome['reason'] {
  if (errors.length === 0) return 'result_unknown';
  if (errors.some(isCapacityError)) return 'full';
  if (errors.some(({ message }) => /authorization code/i.test(message))) return 'input_required';
  // A lecture is refused with a link error when its lab is full, which is not the student's fault.
  const isLinkedToFullSection =
    errors.every(({ message }) => LINK_PATTERN.test(message)) &&
    rows.some((row) => row.crnErrors?.some(isCapacityError));
  return isLinkedToFullSection ? 'full' : 'not_eligible';
}

/** `rows` is the student's whole schedule after the submission. */
export function getSubmissionOutcome(rows: SubmittedRow[], crn: string): AttemptOutcome {
  const findRow = (status: string): SubmittedRow | undefined =>
    rows.find((row) => row.courseReferenceNumber === crn && row.statusIndicator === status);

  const registered = findRow(STATUS.registered);
  if (registered?.errorFlag === STATUS.refused) return createOutcome('ambiguous');
  if (registered) return createOutcome('registered', registered.statusDescription);
  const waitlisted = findRow(STATUS.waitlisted);
  if (waitlisted) return createOutcome('waiting_list', waitlisted.statusDescription);
  const refused = findRow(STATUS.refused);
  if (refused === undefined) return createOutcome('ambiguous');
  const errors = refused.crnErrors ?? [];
  return createOutcome(
    getRefusalReason(errors, rows),
    errors.map(({ message }) => message).join('\n'),
  );
}
