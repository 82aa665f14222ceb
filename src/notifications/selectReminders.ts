import { HOUR_MS } from '@belfry/core/time/durations';

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_COUNT = 60;
const NEAR_TERM_MS = 48 * HOUR_MS;

/** In descending priority. */
export const REMINDER_SOURCES = ['registration', 'exams', 'deadlines', 'classes'] as const;
export type ReminderSource = (typeof REMINDER_SOURCES)[number];
type RemindersBySource<Reminder> = ReadonlyMap<ReminderSource, Reminder[]>;

/**
 * The bot's warnings come first, then everything within 48 h by source, then later exams and
 * deadlines by time, then later classes.
 */
export function selectReminders<Reminder extends { firesAt: number }>(
  reminders: RemindersBySource<Reminder>,
  nowMs: number,
): Reminder[] {
  const listUpcoming = (...sources: ReminderSource[]): Reminder[] =>
    sources
      .flatMap((source) => reminders.get(source) ?? [])
      .filter(({ firesAt }) => firesAt > nowMs)
      .sort((first, second) => first.firesAt - second.firesAt);
  const nearTermReminders = REMINDER_SOURCES.flatMap((source) => listUpcoming(source)).filter(
    ({ firesAt }) => firesAt < nowMs + NEAR_TERM_MS,
  );
  const rankedReminders = new Set([
    ...listUpcoming('registration'),
    ...nearTermReminders,
    ...listUpcoming('exams', 'deadlines'),
    ...listUpcoming('classes'),
  ]);
  return [...rankedReminders].slice(0, MAX_SCHEDULED_COUNT);
}
