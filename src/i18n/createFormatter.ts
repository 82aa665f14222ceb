import type { Language, TimeRange } from '@belfry/core/model/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import {
  addLocalDays,
  countDaysBetween,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '@belfry/core/time/localDate';
import { getOffsetMs, toWallTimeMs } from '@belfry/core/time/wallTime';
import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import type { DeviceLocale } from '../services/device';
import { getDatePatterns, type DateStyle } from './datePatterns';

const DATE_LOCALES = { en: enUS, de };

/** Formats instants in one time zone and language, with the phone's clock and week conventions. */
export interface Formatter {
  language: Language;
  timeZone: string;
  deviceLocale: DeviceLocale;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday", or "Fri 15 Jan"; with the year when it is far away. */
  formatRelativeDay: (epochMs: number, nowMs: number) => string;
  /** "Week 2": the ISO week that holds most of the phone's week around `date`. */
  formatWeek: (date: LocalDate) => string;
  formatTime: (epochMs: number) => string;
  formatTimeWithSeconds: (epochMs: number) => string;
  formatWallTime: (wallTimeMs: number) => string;
  /** "09" or "9 AM". */
  formatHour: (hour: number) => string;
  formatTimeRange: (range: TimeRange) => string;
  /** "45 min" or "1 h 15 min", rounded up to a minute. */
  formatDuration: (durationMs: number) => string;
  /** "just now" or "5 min ago". */
  formatAge: (epochMs: number, nowMs: number) => string;
  /** "Vienna time". */
  formatZoneName: () => string;
  /** True when the phone's clock shows another time at `epochMs`. */
  differsFromPhoneZone: (epochMs: number) => boolean;
}

/** A phone's 12-hour clock shows AM and PM in German too, where date-fns has "vorm.". */
function formatClock(wallTimeMs: number, pattern: string): string {
  return format(new UTCDate(wallTimeMs), pattern, { locale: enUS });
}

export function createFormatter(
  t: TFunction,
  settings: Pick<Formatter, 'language' | 'timeZone' | 'deviceLocale'>,
): Formatter {
  const { language, timeZone, deviceLocale } = settings;
  const datePatterns = getDatePatterns(language, deviceLocale.regionCode);
  const hourPattern = deviceLocale.uses24HourClock ? 'HH' : 'h a';
  const timePattern = deviceLocale.uses24HourClock ? 'HH:mm' : 'h:mm a';
  const secondsPattern = deviceLocale.uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a';

  const formatDate = (date: LocalDate, style: DateStyle): string =>
    format(new UTCDate(date), datePatterns[style], { locale: DATE_LOCALES[language] });
  const formatTime = (epochMs: number): string =>
    formatClock(toWallTimeMs(epochMs, timeZone), timePattern);

  function formatRelativeDay(epochMs: number, nowMs: number): string {
    const date = getLocalDate(epochMs, timeZone);
    const dayCount = countDaysBetween(getLocalDate(nowMs, timeZone), date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    if (dayCount === -1) return t('common.yesterday');
    return formatDate(date, Math.abs(dayCount) > 180 ? 'shortWithYear' : 'shortWithWeekday');
  }

  function formatWeek(date: LocalDate): string {
    const middleDate = addLocalDays(getWeekStart(date, deviceLocale.firstWeekday), 3);
    return t('calendar.weekNumber', { number: formatDate(middleDate, 'isoWeek') });
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  function formatAge(epochMs: number, nowMs: number): string {
    const ageMs = nowMs - epochMs;
    if (ageMs < MINUTE_MS) return t('common.age.now');
    if (ageMs < HOUR_MS) return t('common.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('common.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
    return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  function formatZoneName(): string {
    const cityId = timeZone.replace(/^.*\//, '');
    const city = t(`common.cities.${cityId}`, { defaultValue: cityId.replaceAll('_', ' ') });
    return t('common.zoneName', { city });
  }

  return {
    ...settings,
    formatDate,
    formatRelativeDay,
    formatWeek,
    formatTime,
    formatDuration,
    formatAge,
    formatZoneName,
    formatTimeWithSeconds: (epochMs) =>
      formatClock(toWallTimeMs(epochMs, timeZone), secondsPattern),
    formatWallTime: (wallTimeMs) => formatClock(wallTimeMs, timePattern),
    formatHour: (hour) => formatClock(hour * HOUR_MS, hourPattern),
    formatTimeRange: ({ startsAt, endsAt }) => `${formatTime(startsAt)} – ${formatTime(endsAt)}`,
    differsFromPhoneZone: (epochMs) =>
      getOffsetMs(epochMs, timeZone) !== getOffsetMs(epochMs, deviceLocale.timeZone),
  };
}
