import type { Formatter } from '../i18n/createFormatter';

/** "Tomorrow, 08:00:00". */
export function formatRunTime(formatter: Formatter, epochMs: number, nowMs: number): string {
  return `${formatter.formatRelativeDay(epochMs, nowMs)}, ${formatter.formatTimeWithSeconds(epochMs)}`;
}
