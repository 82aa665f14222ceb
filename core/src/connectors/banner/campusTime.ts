import type { TimeRange } from '../../model/primitives';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { toEpochMs } from '../../time/wallTime';
import type { PortalContext } from '../portalContext';

const DEFAULT_DATE_FORMAT = 'MM/dd/yyyy';
const DATE_TIME_PATTERN = /(\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4})\s+(\d{1,2}):(\d{2})(?:\s*([AP])M)?/gi;

export interface CampusLocale {
  timeZone: string;
  dateFormat: string;
}

/** The date format is that of the latest page of the session. */
export function getCampusLocale({ timeZone, sessionValues }: PortalContext): CampusLocale {
  return { timeZone, dateFormat: sessionValues.dateFormat ?? DEFAULT_DATE_FORMAT };
}

/** Returns the wall time of the date's midnight, or null when `text` does not match `dateFormat`. */
export function parseDate(text: string, dateFormat: string): number | null {
  const symbols = dateFormat.match(/y+|M+|d+/g) ?? [];
  const values = text.split(/\D+/).map(Number);
  const getValue = (letter: string): number =>
    values[symbols.findIndex((symbol) => symbol.startsWith(letter))] ?? NaN;
  const date = new Date(Date.UTC(getValue('y'), getValue('M') - 1, getValue('d')));
  const isValid =
    date.getUTCFullYear() === getValue('y') && date.getUTCMonth() === getValue('M') - 1;
  return isValid ? date.getTime() : null;
}

function parseInstant(
  match: RegExpMatchArray,
  { dateFormat, timeZone }: CampusLocale,
): number | null {
  const [, date = '', hourText, minuteText, meridiem] = match;
  const dayMs = parseDate(date, dateFormat);
  if (dayMs === null) return null;
  const meridiemHours = meridiem?.toUpperCase() === 'P' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + meridiemHours : Number(hourText);
  return toEpochMs(dayMs + hour * HOUR_MS + Number(minuteText) * MINUTE_MS, timeZone);
}

/**
 * Reads time tickets, which are lines with a start and an end. Returns the first that has not ended
 * at `nowMs`, or else the last.
 */
export function findTimeTicket(
  lines: string[],
  locale: CampusLocale,
  nowMs: number,
): TimeRange | null {
  const tickets = lines
    .flatMap((line) => {
      const [startsAt, endsAt] = [...line.matchAll(DATE_TIME_PATTERN)].map((match) =>
        parseInstant(match, locale),
      );
      return typeof startsAt === 'number' && typeof endsAt === 'number'
        ? [{ startsAt, endsAt }]
        : [];
    })
    .sort((first, second) => first.startsAt - second.startsAt);
  return tickets.find((ticket) => ticket.endsAt > nowMs) ?? tickets.at(-1) ?? null;
}
