import type { PortalSnapshot } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import { PortalError, toPortalResult } from '../../portal/PortalError';
import { downloadCalendarFeed } from '../icalendar/downloadCalendarFeed';
import type { PortalContext } from '../portalContext';
import { discoverFeedUrl } from './discoverFeedUrl';
import { toSnapshot } from './toSnapshot';

/** TISS lists single dates and no recurrence rules, so its feed needs no import range. */
const WHOLE_FEED_RANGE: TimeRange = { startsAt: Date.UTC(2000, 0), endsAt: Date.UTC(2100, 0) };

/**
 * The student can replace the token, and the status that TISS gives an old one is not documented.
 * Throws `feedError` unless the token can be its cause.
 */
async function rediscoverFeedUrl(context: PortalContext, feedError: PortalError): Promise<string> {
  const isRefusal = feedError.failure === 'session_expired' || feedError.failure === 'unrecognized';
  if (isRefusal) return discoverFeedUrl(context);
  if (feedError.failure !== 'unreachable') throw feedError;
  // An outage of the feed must not be reported as an expired session.
  const result = await toPortalResult(discoverFeedUrl(context));
  if (!result.ok) throw feedError;
  return result.value;
}

/** The feed needs no cookies, so its stored URL keeps working after the session has expired. */
export async function fetchTimetable(context: PortalContext): Promise<PortalSnapshot> {
  const { client, sessionValues, timeZone } = context;
  const downloadSnapshot = async (feedUrl: string): Promise<PortalSnapshot> => {
    sessionValues.feedUrl = feedUrl;
    const feed = await downloadCalendarFeed(client.createGuestClient(), feedUrl, {
      timeZone,
      range: WHOLE_FEED_RANGE,
    });
    return toSnapshot(feed, timeZone);
  };

  const storedUrl = sessionValues.feedUrl;
  if (storedUrl === undefined) return downloadSnapshot(await discoverFeedUrl(context));
  try {
    return await downloadSnapshot(storedUrl);
  } catch (error) {
    if (!(error instanceof PortalError)) throw error;
    const currentUrl = await rediscoverFeedUrl(context, error);
    if (currentUrl === storedUrl) throw error;
    return downloadSnapshot(currentUrl);
  }
}
