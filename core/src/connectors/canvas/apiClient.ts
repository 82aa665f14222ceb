import { z } from 'zod';

import { MAX_PAGE_COUNT } from '../../model/limits';
import type { TimeRange } from '../../model/primitives';
import type { PortalResponse } from '../../portal/PortalClient';
import { PortalError } from '../../portal/PortalError';
import { assertPortalAvailable, parsePortalJson } from '../parsePortalData';
import type { PortalContext } from '../portalContext';
import { isSignInUrl } from './isSignInUrl';
import { userSchema } from './schemas';

/** Ids are 64-bit integers; the first media type returns them as strings. */
const ACCEPT_HEADER = 'application/json+canvas-string-ids, application/json';
const PAGE_SIZE = 100;
const THROTTLE_DELAYS_MS = [2000, 5000, 10_000];
const ACCESS_DENIED_STATUSES = [401, 403, 404];

export type QueryParameter = [name: string, value: string];

export function createRangeQuery(range: TimeRange): QueryParameter[] {
  return [
    ['start_date', new Date(range.startsAt).toISOString()],
    ['end_date', new Date(range.endsAt).toISOString()],
  ];
}

function isThrottled({ status, body }: PortalResponse): boolean {
  return status === 429 || (status === 403 && body.includes('Rate Limit Exceeded'));
}

/** Requests share a rate limit with the student's browser, so callers send one at a time. */
async function sendRequest(context: PortalContext, url: string): Promise<PortalResponse> {
  const request = { url, headers: { Accept: ACCEPT_HEADER }, redirect: 'none' } as const;
  let response = await context.client.send(request);
  for (const delayMs of THROTTLE_DELAYS_MS) {
    if (!isThrottled(response)) break;
    await context.clock.sleep(delayMs);
    response = await context.client.send(request);
  }
  if (isThrottled(response)) {
    throw new PortalError('unreachable', `Throttled after ${THROTTLE_DELAYS_MS.length} retries`);
  }
  assertPortalAvailable(response);
  if (response.redirectUrl !== null && isSignInUrl(context.portal, response.redirectUrl)) {
    throw new PortalError('session_expired', 'Redirected to sign-in');
  }
  return response;
}

/** Older releases prefix the JSON of a cookie-authenticated request with `while(1);`. */
function parseResponse<Value>(schema: z.ZodType<Value>, { status, body }: PortalResponse): Value {
  if (status !== 200) throw new PortalError('unrecognized', `status must be 200, got ${status}`);
  return parsePortalJson(schema, body.replace(/^while\(1\);/, ''));
}

/** Succeeds only for a signed-in user. */
export async function fetchUserId(context: PortalContext): Promise<string> {
  const response = await sendRequest(context, `${context.portal.baseUrl}/api/v1/users/self`);
  if (response.status === 401) {
    throw new PortalError('session_expired', '/api/v1/users/self returned status 401');
  }
  return parseResponse(userSchema, response).id;
}

/** Reads every page of a list. Null when the signed-in user has no access to it. */
export async function fetchList<Item>(
  context: PortalContext,
  itemSchema: z.ZodType<Item>,
  path: string,
  query: QueryParameter[],
): Promise<Item[] | null> {
  const search = new URLSearchParams([...query, ['per_page', String(PAGE_SIZE)]]).toString();
  const items: Item[] = [];
  let url = `${context.portal.baseUrl}/api/v1${path}?${search}`;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const response = await sendRequest(context, url);
    // Older releases also return 401 for a missing permission, with a translated body.
    if (response.status === 401) await fetchUserId(context);
    if (ACCESS_DENIED_STATUSES.includes(response.status)) return null;

    items.push(...parseResponse(z.array(itemSchema), response));
    const nextUrl = /<([^>]+)>;\s*rel="next"/.exec(response.headers.link ?? '')?.[1];
    if (nextUrl === undefined) return items;
    url = new URL(nextUrl, url).href;
  }
  throw new PortalError('too_many_pages', `${path} has more than ${MAX_PAGE_COUNT} pages`);
}
