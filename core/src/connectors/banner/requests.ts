/**
 * No request follows a redirect: Banner redirects to its landing page, and loading that page ends
 * the session at some installations.
 */
import type { z } from 'zod';

import type { Portal } from '../../model/institution';
import type { PortalRequest, PortalResponse } from '../../portal/PortalClient';
import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { parseDateFormat, parseMetaContent } from './parsePage';
import { checkResponse, parseJson } from './responses';

const LANGUAGE_HEADER = { 'Accept-Language': 'en-US' };

export type Fields = Record<string, string>;

interface Endpoint {
  /** Relative to `<baseUrl>/ssb/`. */
  path: string;
  query?: Fields;
}

export function getUrl(portal: Portal, { path, query }: Endpoint): string {
  const mepCode = portal.options?.mepCode;
  const search = new URLSearchParams({ ...query, ...(mepCode ? { mepCode } : {}) }).toString();
  return `${portal.baseUrl}/ssb/${path}${search === '' ? '' : `?${search}`}`;
}

function createAjaxRequest(
  { portal, sessionValues }: PortalContext,
  endpoint: Endpoint,
): PortalRequest {
  const { synchronizerToken } = sessionValues;
  return {
    url: getUrl(portal, endpoint),
    redirect: 'none',
    headers: {
      ...LANGUAGE_HEADER,
      Accept: 'application/json, text/javascript, */*; q=0.01',
      'X-Requested-With': 'XMLHttpRequest',
      ...(synchronizerToken ? { 'X-Synchronizer-Token': synchronizerToken } : {}),
    },
  };
}

export async function fetchJson<Value>(
  context: PortalContext,
  endpoint: Endpoint,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const response = await context.client.send(createAjaxRequest(context, endpoint));
  return parseJson(checkResponse(response).body, schema);
}

/** Returns the response body. */
export async function postForm(
  context: PortalContext,
  endpoint: Endpoint,
  fields: Fields,
): Promise<string> {
  const response = await context.client.postForm(createAjaxRequest(context, endpoint), fields);
  return checkResponse(response).body;
}

/** Returns the response body. */
export async function postJson(
  context: PortalContext,
  endpoint: Endpoint,
  payload: object,
): Promise<string> {
  const request = createAjaxRequest(context, endpoint);
  const response = await context.client.send({
    ...request,
    method: 'POST',
    headers: { ...request.headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(payload),
  });
  return checkResponse(response).body;
}

/** Stores the page's token and date format in `sessionValues`. */
export async function fetchPage(
  context: PortalContext,
  endpoint: Endpoint,
): Promise<PortalResponse> {
  const { client, portal, sessionValues } = context;
  // The portal replaces the token even when the response is lost.
  delete sessionValues.synchronizerToken;
  const url = getUrl(portal, endpoint);
  const page = checkResponse(
    await client.send({ url, redirect: 'none', headers: LANGUAGE_HEADER }),
  );
  const token = parseMetaContent(page.body, 'synchronizerToken');
  const dateFormat = parseDateFormat(page.body);
  if (token) sessionValues.synchronizerToken = token;
  if (dateFormat) sessionValues.dateFormat = dateFormat;
  return page;
}

/** Returns the page's HTML. A guest gets pages and a session cookie too, but no `fullName`. */
export function requireStudentPage({ body, redirectUrl }: PortalResponse): string {
  const fullName = parseMetaContent(body, 'fullName');
  if (fullName) return body;
  const isSignedOut = fullName === '' || redirectUrl !== null || body.includes('SAMLRequest');
  throw new PortalError(isSignedOut ? 'session_expired' : 'unrecognized', 'Page has no fullName');
}
