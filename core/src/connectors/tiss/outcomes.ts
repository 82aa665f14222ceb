import { parse } from 'node-html-parser';

import type { PortalContext } from '../portalContext';
import type { AttemptOutcome } from '../RegistrationConnector';
import { getText } from './html';
import { sliceForm, sliceFromElement } from './markup';
import {
  isDeregisterButton,
  listOptionButtons,
  parseDetails,
  parseStatus,
  parseWrapper,
  type OptionDetails,
} from './parseOption';
import type { PageOption } from './splitOptions';

type Reason = AttemptOutcome['reason'];

/** In order of precedence: the waiting-list message contains the pre-registration wording. */
const RESULT_PATTERNS: [Reason, RegExp][] = [
  ['waiting_list', /warteliste|waiting list/i],
  ['pre_registered', /anmeldewunsch.*wurde erfasst|registration request.*has been recorded/i],
  ['registered', /sie wurden erfolgreich zu.* angemeldet|you successfully registered/i],
  ['already_registered', /ist bereits gruppenmitglied|already group member/i],
];

/** TISS's refusal wording is not documented; these are the terms that its rules use. */
const INELIGIBLE_PATTERN = /voraussetzung|nicht berechtigt|steop|prerequisite|not eligible/i;

/** The result message, or else the page's global messages; null when the page has neither. */
export function parseMessage(html: string): string | null {
  const result = parse(sliceForm(html, 'confirmForm')).querySelector('.staticInfoMessage');
  const element =
    result ??
    parse(sliceFromElement(html, 'globalMessagesPanel')).querySelector('#globalMessagesPanel');
  return getText(element) || null;
}

export function classifyMessage(message: string): Reason | undefined {
  // The quoted part is a name that staff chose, such as a group called "Warteliste".
  const wording = message.replace(/"[^"]*"/g, '""');
  return RESULT_PATTERNS.find(([, pattern]) => pattern.test(wording))?.[0];
}

function isFull({ capacity, enrolledCount }: OptionDetails): boolean {
  return capacity !== null && enrolledCount !== null && enrolledCount >= capacity;
}

/** The meaning of a message that `classifyMessage` does not know, given the option's current state. */
export function classifyByOption(message: string, option: PageOption, timeZone: string): Reason {
  const wrapper = parseWrapper(option);
  const { kind } = parseStatus(wrapper);
  if (kind === 'registered' || kind === 'pre_registered' || kind === 'waiting_list') return kind;
  if (isFull(parseDetails(wrapper, timeZone))) return 'full';
  if (kind === 'closed') return 'closed';
  return kind === 'not_possible' || INELIGIBLE_PATTERN.test(message)
    ? 'not_eligible'
    : 'result_unknown';
}

/** Why an option has no register button. */
export function classifyMissingButton(
  option: PageOption,
  { timeZone, clock }: PortalContext,
): Reason {
  const wrapper = parseWrapper(option);
  const { kind } = parseStatus(wrapper);
  if (kind === 'registered') return 'already_registered';
  if (kind !== 'not_possible' && kind !== 'other') return kind;
  // The student has an entry, but the status does not say that it is a seat.
  if (listOptionButtons(option.html).some(isDeregisterButton)) return 'result_unknown';

  const details = parseDetails(wrapper, timeZone);
  const nowMs = clock.getNowMs();
  if (details.opensAt !== null && nowMs < details.opensAt) return 'not_open';
  if (details.closesAt !== null && nowMs >= details.closesAt) return 'closed';
  if (isFull(details)) return 'full';
  // Without a registration period, registration is not possible for any student.
  return kind === 'not_possible' && details.opensAt !== null ? 'not_eligible' : 'not_open';
}
