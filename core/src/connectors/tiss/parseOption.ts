import { parse, type HTMLElement } from 'node-html-parser';

import type { RegistrationTarget } from '../../model/catalogue';
import type { TimeRange } from '../../model/primitives';
import { parseDateTime } from './dates';
import { getText } from './html';
import { listSubmitButtons, type SubmitButton } from './markup';
import type { PageOption } from './splitOptions';

const REGISTER_LABEL_PATTERN = /^(?:anmelden|register|voranmeld(?:ung|en)|preregistration)$/i;
const DEREGISTER_LABEL_PATTERN = /abmeld|deregist|unregist/i;
const DIALOG_BUTTON_SUFFIX = ':confirmOkBtn';

const STATUS_PATTERNS = [
  ['waiting_list', /warteliste|waiting list/i],
  ['pre_registered', /^(?:vorangemeldet|pre-?registered)/i],
  ['registered', /^(?:angemeldet|registered)$/i],
  ['not_open', /^(?:anmeldung ab|application starts)/i],
  ['not_possible', /^(?:anmeldung nicht möglich|application not possible)/i],
  ['closed', /^(?:anmeldung vorbei|application over)/i],
] as const;

interface OptionStatus {
  kind: (typeof STATUS_PATTERNS)[number][0] | 'other';
  text: string;
}

export type OptionDetails = Pick<
  RegistrationTarget,
  'capacity' | 'enrolledCount' | 'opensAt' | 'closesAt' | 'meetings' | 'slots'
>;

export function parseWrapper(option: PageOption): HTMLElement {
  const root = parse(option.html);
  return root.firstElementChild ?? root;
}

export function parseStatus(wrapper: HTMLElement): OptionStatus {
  const header = wrapper.querySelector('.groupHeaderWrapper');
  const text = getText(header?.querySelectorAll('.header_element')[1]?.querySelector('span.bold'));
  return { kind: STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other', text };
}

/** The hidden dialog's button deregisters, and is present whether or not the student is registered. */
export function listOptionButtons(html: string): SubmitButton[] {
  return listSubmitButtons(html).filter(({ name }) => !name.endsWith(DIALOG_BUTTON_SUFFIX));
}

export function isRegisterButton(button: SubmitButton): boolean {
  return REGISTER_LABEL_PATTERN.test(button.value.trim());
}

export function isDeregisterButton(button: SubmitButton): boolean {
  return DEREGISTER_LABEL_PATTERN.test(button.value);
}

/** The capacity can be outside the `members` element, and is a word or `∞` when unlimited. */
function parseSeats(wrapper: HTMLElement): Pick<OptionDetails, 'capacity' | 'enrolledCount'> {
  const element =
    wrapper.querySelector('[id$=":members"]')?.closest('li') ?? wrapper.querySelector('.rightLink');
  const [, enrolledCount, capacity] = /(\d+)(?: ?\/ ?(\d+))?/.exec(getText(element)) ?? [];
  return {
    enrolledCount: enrolledCount === undefined ? null : Number(enrolledCount),
    capacity: capacity === undefined ? null : Number(capacity),
  };
}

function parseDates(
  wrapper: HTMLElement,
  timeZone: string,
): Pick<OptionDetails, 'meetings' | 'slots'> {
  const meetings: OptionDetails['meetings'] = [];
  const slots: TimeRange[] = [];
  for (const row of wrapper.querySelectorAll('tr')) {
    const [date, startTime, endTime, room] = row.children.map(getText);
    const startsAt = parseDateTime(`${date} ${startTime}`, timeZone);
    const endsAt = parseDateTime(`${date} ${endTime}`, timeZone);
    if (startsAt === null || endsAt === null) continue;
    if (getText(row.closest('li')?.querySelector('label')).startsWith('Slots')) {
      slots.push({ startsAt, endsAt });
    } else {
      meetings.push({ startsAt, endsAt, room: room || null });
    }
  }
  return { meetings, slots };
}

export function parseDetails(wrapper: HTMLElement, timeZone: string): OptionDetails {
  const parseTimestamp = (selector: string): number | null =>
    parseDateTime(getText(wrapper.querySelector(selector)), timeZone);
  return {
    ...parseSeats(wrapper),
    ...parseDates(wrapper, timeZone),
    opensAt: parseTimestamp('[id$=":appBeginn"], [id="registrationForm:begin"]'),
    closesAt: parseTimestamp('[id$=":appEnd"], [id="registrationForm:end"]'),
  };
}
