import { splitCookiesString } from 'set-cookie-parser';

import { PortalError } from './PortalError';
import type { PortalTransport } from './transport';

type FetchResponse = Pick<Response, 'status' | 'headers' | 'body'>;

interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string;
  credentials: 'omit';
  redirect: 'manual';
  signal: AbortSignal;
}

async function readBody(response: FetchResponse, maxResponseBytes: number): Promise<string> {
  if (response.body === null) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > maxResponseBytes) {
      await reader.cancel();
      throw new PortalError(
        'response_too_large',
        `Body exceeds maxResponseBytes ${maxResponseBytes}`,
      );
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

/** A transport on a WHATWG `fetch` that can set `Cookie`: `expo/fetch` or Node's. */
export function createFetchTransport(
  fetchResponse: (url: string, options: FetchOptions) => Promise<FetchResponse>,
): PortalTransport {
  return async ({ method, url, headers, body, timeoutMs, maxResponseBytes }) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetchResponse(url, {
        method,
        headers,
        body,
        credentials: 'omit',
        redirect: 'manual',
        signal: controller.signal,
      });
      const responseHeaders: Record<string, string> = {};
      response.headers.forEach((value, name) => (responseHeaders[name] = value));
      return {
        status: response.status,
        headers: responseHeaders,
        // `expo/fetch` joins repeated headers with commas.
        setCookies: splitCookiesString(response.headers.get('set-cookie') ?? ''),
        body: await readBody(response, maxResponseBytes),
      };
    } catch (error) {
      if (error instanceof PortalError) throw error;
      // The original error is omitted because its message can contain a feed URL.
      const cause = controller.signal.aborted ? `exceeded timeoutMs ${timeoutMs}` : 'failed';
      throw new PortalError('unreachable', `${method} ${new URL(url).origin} ${cause}`);
    } finally {
      clearTimeout(timer);
    }
  };
}
