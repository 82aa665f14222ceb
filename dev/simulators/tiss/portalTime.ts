import { toWallTimeMs } from '@belfry/core/time/wallTime';

export const TISS_TIME_ZONE = 'Europe/Vienna';

const ISO_PATTERN = /^(\d\d)(\d\d)-(\d\d)-(\d\d)T(\d\d):(\d\d).*/;
const REPLACEMENTS = {
  'dd.MM.yyyy, HH:mm': '$4.$3.$1$2, $5:$6',
  'dd.MM.yyyy HH:mm': '$4.$3.$1$2 $5:$6',
  'dd.MM.yy HH:mm': '$4.$3.$2 $5:$6',
  'dd.MM.yyyy': '$4.$3.$1$2',
  'HH:mm': '$5:$6',
  yyyyMMdd: '$1$2$3$4',
  yyyyMMddTHHmm: '$1$2$3$4T$5$6',
};

/** Every page calls this for each date, so it avoids the cost of `Intl` that date-fns has per call. */
export function formatPortalTime(epochMs: number, format: keyof typeof REPLACEMENTS): string {
  const wallTime = new Date(toWallTimeMs(epochMs, TISS_TIME_ZONE));
  return wallTime.toISOString().replace(ISO_PATTERN, REPLACEMENTS[format]);
}
