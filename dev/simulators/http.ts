import type { IncomingHttpHeaders } from 'node:http';

import { escapeUTF8 } from 'entities';

export interface SimulatorRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  /** Of several cookies with one name, the first, which has the longest path. */
  cookies: Map<string, string>;
  body: string;
  /** By the portal's clock, after the simulated network delay. */
  arrivedAt: number;
}

export interface SimulatorResponse {
  status: number;
  headers?: Record<string, string | string[]>;
  body?: string;
}

export function createRedirect(location: string, setCookies: string[] = []): SimulatorResponse {
  return { status: 302, headers: { Location: location, 'Set-Cookie': setCookies } };
}

export function createHtmlResponse(body: string, status = 200): SimulatorResponse {
  return { status, headers: { 'Content-Type': 'text/html; charset=utf-8' }, body };
}

export function createJsonResponse(value: unknown, status = 200): SimulatorResponse {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) };
}

/** A page that is readable in a phone's WebView. `bodyHtml` must already be escaped. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
<html><head><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeUTF8(title)}</title>
<style>body{font:16px system-ui;margin:24px}label,input,button{display:block;font:inherit;margin:8px 0}</style>
</head><body><h1>${escapeUTF8(title)}</h1>${bodyHtml}</body></html>`;
}
