import { MAX_FEED_BYTES } from '../../model/limits';
import type { TimeRange } from '../../model/primitives';
import { getChildren, getText, parseCalendars } from './calendarComponent';
import { createZoneReader } from './calendarZones';
import { readEventDefinition } from './eventDefinition';
import { FeedParseError, type FeedError } from './FeedParseError';
import { listOccurrences } from './listOccurrences';
import { createStepBudget } from './stepBudget';
import { toFeedEvents, type FeedEvent } from './toFeedEvents';

export type { FeedEvent };

export interface CalendarFeed {
  events: FeedEvent[];
  /** PRODID, which names the software that wrote the feed. */
  productId: string | null;
  /** False when an unreadable event was skipped. */
  isComplete: boolean;
}

function readFeed(text: string, timeZone: string, range: TimeRange): CalendarFeed {
  if (text.length > MAX_FEED_BYTES || new TextEncoder().encode(text).length > MAX_FEED_BYTES) {
    throw new FeedParseError('too-large', `text exceeds ${MAX_FEED_BYTES} bytes`);
  }
  const calendars = parseCalendars(text);
  const spendSteps = createStepBudget();
  const readZones = createZoneReader(timeZone, range, spendSteps);
  const entries = calendars.flatMap((calendar) => {
    const zones = readZones(calendar);
    return getChildren(calendar, 'vevent').map((event) =>
      readEventDefinition(event, calendar, zones),
    );
  });
  const definitions = entries.filter((definition) => definition !== null);
  if (definitions.length === 0 && entries.length > 0) {
    throw new FeedParseError('not-icalendar', `None of ${entries.length} events is readable`);
  }
  return {
    events: toFeedEvents(listOccurrences(definitions, range, spendSteps), range),
    productId: calendars[0] ? getText(calendars[0], 'prodid') : null,
    isComplete: definitions.length === entries.length,
  };
}

/**
 * The occurrences that overlap `[rangeStart, rangeEnd)`. `timeZone` applies to all-day events, and
 * to floating times in a feed without X-WR-TIMEZONE.
 */
export function parseCalendarFeed(
  text: string,
  options: { timeZone: string; rangeStart: Date; rangeEnd: Date },
): ({ ok: true } & CalendarFeed) | { ok: false; error: FeedError } {
  const range = { startsAt: options.rangeStart.getTime(), endsAt: options.rangeEnd.getTime() };
  try {
    return { ok: true, ...readFeed(text, options.timeZone, range) };
  } catch (error) {
    if (error instanceof FeedParseError) return { ok: false, error: error.code };
    throw error;
  }
}
