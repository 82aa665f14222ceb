import type { PortalSnapshot } from '../../import/snapshot';
import { createFeedSnapshot } from './createFeedSnapshot';
import { readCalendarFeed, type FeedOptions } from './downloadCalendarFeed';

/** The snapshot of a picked .ics file. Throws a `PortalError` for a file that is refused. */
export function parseCalendarFile(text: string, options: FeedOptions): PortalSnapshot {
  return createFeedSnapshot(readCalendarFeed(text, options), options.timeZone);
}
