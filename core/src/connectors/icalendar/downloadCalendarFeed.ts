import { MAX_FEED_BYTES } from '../../model/limits';
import type { TimeRange } from '../../model/primitives';
import type { PortalClient, PortalRequest, PortalResponse } from '../../portal/PortalClient';
import { PortalError, type PortalFailure } from '../../portal/PortalError';
import type { FeedError } from './FeedParseError';
import { parseCalendarFeed, type CalendarFeed } from './parseCalendarFeed';

export interface FeedOptions {
  timeZone: string;
  range: TimeRange;
}

const FAILURE_BY_FEED_ERROR: Record<FeedError, PortalFailure> = {
  'not-icalendar': 'unrecognized',
  truncated: 'unrecognized',
  'too-large': 'feed_too_large',
  'too-many-events': 'too_many_events',
};

/** The token in a feed URL is its session, so a refused URL counts as an expired session. */
function classifyStatus(status: number): PortalFailure {
  if (status === 401 || status === 403) return 'session_expired';
  if (status === 503) return 'maintenance';
  return status >= 500 || status === 429 ? 'unreachable' : 'unrecognized';
}

async function requestFeed(client: PortalClient, request: PortalRequest): Promise<PortalResponse> {
  try {
    return await client.send({ ...request, maxResponseBytes: MAX_FEED_BYTES });
  } catch (error) {
    if (error instanceof PortalError && error.failure === 'response_too_large') {
      throw new PortalError('feed_too_large', error.message);
    }
    throw error;
  }
}

/** `parseCalendarFeed` for connectors: a failure throws a `PortalError`. */
export function readCalendarFeed(text: string, { timeZone, range }: FeedOptions): CalendarFeed {
  const result = parseCalendarFeed(text, {
    timeZone,
    rangeStart: new Date(range.startsAt),
    rangeEnd: new Date(range.endsAt),
  });
  if (result.ok) return result;
  throw new PortalError(FAILURE_BY_FEED_ERROR[result.error], `Feed was refused: ${result.error}`);
}

/** Rejects with a `PortalError`. `redirect` defaults to `same-origin`, as the server requires. */
export async function downloadCalendarFeed(
  client: PortalClient,
  url: string,
  options: FeedOptions & Pick<PortalRequest, 'redirect'>,
): Promise<CalendarFeed> {
  const { status, body } = await requestFeed(client, { url, redirect: options.redirect });
  if (status !== 200) {
    throw new PortalError(classifyStatus(status), `Feed status must be 200, got ${status}`);
  }
  return readCalendarFeed(body, options);
}
