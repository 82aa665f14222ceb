import { getLocalDate, type LocalDate } from '@belfry/core/time/localDate';
import { toWallTimeMs } from '@belfry/core/time/wallTime';

import { CAMPUS_TIME_ZONE, type Term } from './demoTerms';
import type { BannerSettings } from './settings';

export function formatDate(date: LocalDate, { dateFormat }: BannerSettings): string {
  const [year = '', month = '', day = ''] = date.split('-');
  return dateFormat.replace('yyyy', year).replace('MM', month).replace('dd', day);
}

function formatDateTime(epochMs: number, settings: BannerSettings): string {
  const wallTime = new Date(toWallTimeMs(epochMs, CAMPUS_TIME_ZONE));
  const hour = wallTime.getUTCHours();
  const time = [hour % 12 || 12, wallTime.getUTCMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  const date = formatDate(getLocalDate(epochMs, CAMPUS_TIME_ZONE), settings);
  return `${date} ${time} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTimeTicket(term: Term, separator: string, settings: BannerSettings): string {
  return [term.opensAt, term.closesAt]
    .map((epochMs) => formatDateTime(epochMs, settings))
    .join(separator);
}
