/** A DATE or DATE-TIME value. `wallTimeMs` is a wall time as in `time/wallTime`. */
export interface DateValue {
  wallTimeMs: number;
  isDate: boolean;
  isUtc: boolean;
}

const DATE_VALUE =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?([0-5]\d)(?::?([0-6]\d)(?:\.\d+)?)?)?(Z)?$/i;
const MAX_HOUR = 24;

/** Null for text that is no valid date. */
export function parseDateValue(text: string): DateValue | null {
  const match = DATE_VALUE.exec(text);
  if (match === null) return null;
  const [, year, month, day, hour, minute = 0, second = 0, utcSuffix] = match;
  const monthIndex = Number(month) - 1;
  const date = new Date(Date.UTC(Number(year), monthIndex, Number(day)));
  if (date.getUTCMonth() !== monthIndex || Number(hour) > MAX_HOUR) return null;
  if (hour === undefined) return { wallTimeMs: date.getTime(), isDate: true, isUtc: false };
  return {
    wallTimeMs: date.setUTCHours(Number(hour), Number(minute), Number(second)),
    isDate: false,
    isUtc: utcSuffix !== undefined,
  };
}
