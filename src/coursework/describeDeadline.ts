import type { CourseworkChange } from '@belfry/core/model/coursework';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { countDaysBetween, getLocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';

import type { Formatter } from '../i18n/createFormatter';
import type { Tone } from '../theme/tones';
import { isOverdue, type CourseworkItem } from './coursework';

const CHANGE_MARK_DURATION_MS = 3 * DAY_MS;
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

interface DeadlineLabel {
  text: string;
  /** Null for a deadline that is not urgent. */
  tone: 'danger' | 'warning' | null;
  /** Set for an open item that is due later today. */
  timeToday?: string;
}

interface DeadlineContext {
  t: TFunction;
  formatter: Formatter;
  nowMs: number;
}

function formatLateness(t: TFunction, latenessMs: number): string {
  if (latenessMs >= DAY_MS) {
    return t('coursework.late.days', { count: Math.floor(latenessMs / DAY_MS) });
  }
  if (latenessMs >= HOUR_MS) {
    return t('coursework.late.hours', { hours: Math.floor(latenessMs / HOUR_MS) });
  }
  return t('coursework.late.minutes', { minutes: Math.max(1, Math.floor(latenessMs / MINUTE_MS)) });
}

/** "2 days late", "Today 23:59", "Tomorrow", "Fri 18:00" or "29 Jan"; null without a deadline. */
export function describeDeadline(
  item: CourseworkItem,
  { t, formatter, nowMs }: DeadlineContext,
): DeadlineLabel | null {
  const { dueAt } = item;
  if (dueAt === null) return null;
  if (isOverdue(item, nowMs)) return { text: formatLateness(t, nowMs - dueAt), tone: 'danger' };

  const date = getLocalDate(dueAt, formatter.timeZone);
  const dayCount = countDaysBetween(getLocalDate(nowMs, formatter.timeZone), date);
  if (item.done || dayCount >= 7) {
    const style = Math.abs(dayCount) > MAX_DAY_COUNT_WITHOUT_YEAR ? 'shortWithYear' : 'short';
    return { text: formatter.formatDate(date, style), tone: null };
  }
  if (dayCount === 1) return { text: t('common.tomorrow'), tone: 'warning' };
  const time = formatter.formatTime(dueAt);
  if (dayCount === 0)
    return { text: `${t('common.today')} ${time}`, tone: 'danger', timeToday: time };
  return { text: `${formatter.formatDate(date, 'weekdayShort')} ${time}`, tone: null };
}

/** The change that an import found in the last 3 days, while the item is open. */
export function findRecentChange(
  { change, done }: CourseworkItem,
  nowMs: number,
): CourseworkChange | null {
  const isRecent = change !== null && nowMs < change.detectedAt + CHANGE_MARK_DURATION_MS;
  return isRecent && !done ? change : null;
}

/** "Moved from Fri 15 Jan, 18:00", or the notice of a new deadline; null without a recent change. */
export function describeChange(
  item: CourseworkItem,
  { t, formatter, nowMs }: DeadlineContext,
): string | null {
  const change = findRecentChange(item, nowMs);
  if (change === null) return null;
  const { previousDueAt, detectedAt } = change;
  if (previousDueAt === null) {
    return t('coursework.detail.new', { age: formatter.formatAge(detectedAt, nowMs) });
  }
  return t('coursework.detail.moved', {
    day: formatter.formatDate(getLocalDate(previousDueAt, formatter.timeZone), 'shortWithWeekday'),
    time: formatter.formatTime(previousDueAt),
  });
}

/** "Done", "2 days late", "5 h left" or "3 days left"; null for an open item without a deadline. */
export function describeProgress(
  { done, dueAt }: CourseworkItem,
  { t, formatter, nowMs }: DeadlineContext,
): { label: string; tone: Tone } | null {
  if (done) return { label: t('coursework.statuses.done'), tone: 'success' };
  if (dueAt === null) return null;
  const remainingMs = dueAt - nowMs;
  if (remainingMs <= 0) return { label: formatLateness(t, -remainingMs), tone: 'danger' };
  if (remainingMs < DAY_MS) {
    const roundedMs = remainingMs < HOUR_MS ? remainingMs : remainingMs - (remainingMs % HOUR_MS);
    const duration = formatter.formatDuration(roundedMs);
    return { label: t('coursework.detail.timeLeft', { duration }), tone: 'danger' };
  }
  return {
    label: t('coursework.detail.daysLeft', { count: Math.floor(remainingMs / DAY_MS) }),
    tone: remainingMs < 2 * DAY_MS ? 'warning' : 'neutral',
  };
}
