import { createJsonResponse, type SimulatorRequest, type SimulatorResponse } from '../http';

const DEFAULT_PAGE_SIZE = 10;

export function addHeaders(
  response: SimulatorResponse,
  headers: SimulatorResponse['headers'],
): SimulatorResponse {
  return { ...response, headers: { ...response.headers, ...headers } };
}

export const UNAUTHENTICATED_RESPONSE = addHeaders(
  createJsonResponse(
    { status: 'unauthenticated', errors: [{ message: 'user authorization required' }] },
    401,
  ),
  { 'WWW-Authenticate': 'Bearer realm="canvas-lms"' },
);

export const FORBIDDEN_RESPONSE = createJsonResponse(
  { status: 'unauthorized', errors: [{ message: 'user not authorized to perform that action' }] },
  403,
);

export function createApiResponse(request: SimulatorRequest, value: object): SimulatorResponse {
  const acceptHeader = request.headers.accept ?? '';
  const formatId = acceptHeader.includes('canvas-string-ids') ? String : Number;
  const prefix = acceptHeader.includes('application/json') ? '' : 'while(1);';
  const json = JSON.stringify(value, (_, field: unknown) =>
    typeof field === 'bigint' ? formatId(field) : field,
  );
  return { status: 200, headers: { 'Content-Type': 'application/json' }, body: prefix + json };
}

export function createPageResponse(
  request: SimulatorRequest,
  items: object[],
  maxPageSize: number,
): SimulatorResponse {
  const query = request.url.searchParams;
  const pageSize = Math.min(Number(query.get('per_page') ?? DEFAULT_PAGE_SIZE), maxPageSize);
  const pageNumber = Number(query.get('page') ?? 1);

  function formatLink(relation: string, targetPageNumber: number): string {
    const url = new URL(request.url);
    url.searchParams.set('page', String(targetPageNumber));
    return `<${url.href}>; rel="${relation}"`;
  }

  const endIndex = pageNumber * pageSize;
  const links = [
    formatLink('current', pageNumber),
    ...(endIndex < items.length ? [formatLink('next', pageNumber + 1)] : []),
    formatLink('first', 1),
  ];
  const response = createApiResponse(request, items.slice(endIndex - pageSize, endIndex));
  return addHeaders(response, { link: links.join(',') });
}
