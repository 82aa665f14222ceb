import { PortalError } from '../../portal/PortalError';
import type { Connector } from '../Connector';
import { createFeedSnapshot } from './createFeedSnapshot';
import { downloadCalendarFeed } from './downloadCalendarFeed';

/**
 * A calendar link. Its URL is a credential, so it is the session value `feedUrl`, and the portal's
 * `baseUrl` holds only its origin.
 */
export const icalendarConnector: Connector = {
  displayName: 'iCalendar',
  fetchSnapshot: async ({ client, sessionValues: { feedUrl }, timeZone }, range) => {
    if (feedUrl === undefined) {
      throw new PortalError('session_expired', 'sessionValues has no feedUrl');
    }
    const feed = await downloadCalendarFeed(client, feedUrl, { timeZone, range, redirect: 'any' });
    return createFeedSnapshot(feed, timeZone);
  },
};
