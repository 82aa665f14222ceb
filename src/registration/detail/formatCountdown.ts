import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import type { TFunction } from 'i18next';

/** "2d 13h", "13h 4m" or "04:12". It reaches "00:00" only when no time remains. */
export function formatCountdown(t: TFunction, remainingMs: number): string {
  const roundedMs = Math.max(Math.ceil(remainingMs / SECOND_MS), 0) * SECOND_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((roundedMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return t('registration.detail.daysAndHours', { days, hours });
  if (hours > 0) return t('registration.detail.hoursAndMinutes', { hours, minutes });
  return new Date(roundedMs).toISOString().slice(14, 19);
}
