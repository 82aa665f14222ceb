import { toEpochMs, toWallTimeMs } from '../../time/wallTime';

const DATE_TIME_PATTERN = /(\d\d)\.(\d\d)\.(\d{4}),? (\d\d:\d\d)/;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** The first `dd.MM.yyyy HH:mm` in `text`, with or without a comma. */
export function parseDateTime(text: string, timeZone: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, day, month, year, time] = match;
  const wallTimeMs = Date.parse(`${year}-${month}-${day}T${time}:00Z`);
  return Number.isNaN(wallTimeMs) ? null : toEpochMs(wallTimeMs, timeZone);
}

/** `W` runs from October to February, `S` from March to September. */
export function getSemester(epochMs: number, timeZone: string): string {
  const wallTime = new Date(toWallTimeMs(epochMs, timeZone));
  const year = wallTime.getUTCFullYear();
  const monthIndex = wallTime.getUTCMonth();
  if (monthIndex < MARCH_INDEX) return `${year - 1}W`;
  return monthIndex < OCTOBER_INDEX ? `${year}S` : `${year}W`;
}
