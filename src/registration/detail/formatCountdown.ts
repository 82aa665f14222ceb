import { DAY_MS, HOUR_MS, SECOND_MS } from '@belfry/core/time/durations';
import type { TFunction } from 'i18next';

/** "2d 13h", "13:04:12" or "04:12". It reaches "00:00" only when no time remains. */
export function formatCountdown(t: TFunction, remainingMs: number): string {
  const roundedMs = Math.max(Math.ceil(remainingMs / SECOND_MS), 0) * SECOND_MS;
  if (roundedMs >= DAY_MS) {
    return t('registration.detail.daysAndHours', {
      days: Math.floor(roundedMs / DAY_MS),
      hours: Math.floor((roundedMs % DAY_MS) / HOUR_MS),
    });
  }
  const clockTime = new Date(roundedMs).toISOString().slice(11, 19);
  return roundedMs >= HOUR_MS ? clockTime : clockTime.slice(3);
}
