import { Cookie, CookieJar } from 'tough-cookie';

import { MAX_PORTAL_RESPONSE_BYTES } from '../model/limits';
import { PortalError } from './PortalError';
import type { PortalCookie } from './session';
import type { PortalTransport, TransportRequest, TransportResponse } from './transport';

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface PortalRequest extends Partial<TransportRequest> {
  url: string;
  /**
   * Which redirects to follow; any other is returned. The default is `same-origin`. With `any`,
   * another origin receives no cookies and sets none.
   */
  redirect?: 'none' | 'same-origin' | 'any';
}

export interface PortalResponse extends TransportResponse {
  /** The URL that produced this response. */
  url: string;
  /** The absolute target of a redirect that was not followed. */
  redirectUrl: string | null;
}

/** An HTTP client with the cookie jar of one session on one origin. */
export class PortalClient {
  private readonly cookieJar = new CookieJar();
  private readonly transport: PortalTransport;
  private readonly origin: string;

  constructor(transport: PortalTransport, baseUrl: string, cookies: PortalCookie[] = []) {
    this.transport = transport;
    this.origin = new URL(baseUrl).origin;
    for (const cookie of cookies) this.setCookie(cookie);
  }

  /** A redirect is followed with a GET, so a request body is never sent twice. */
  async send(request: PortalRequest): Promise<PortalResponse> {
    if (!this.isOwnOrigin(request.url)) {
      const origin = new URL(request.url).origin;
      throw new PortalError('unrecognized', `url must have origin ${this.origin}, got ${origin}`);
    }
    const { redirect = 'same-origin', timeoutMs, maxResponseBytes } = request;
    let response = await this.sendOnce(request);
    for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
      const url = response.redirectUrl;
      if (url === null || redirect === 'none') return response;
      if (redirect === 'same-origin' && !this.isOwnOrigin(url)) return response;
      response = await this.sendOnce({ url, timeoutMs, maxResponseBytes });
    }
    throw new PortalError('unrecognized', `${this.origin} sent ${MAX_REDIRECT_COUNT} redirects`);
  }

  postForm(request: PortalRequest, fields: Record<string, string>): Promise<PortalResponse> {
    return this.send({
      ...request,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded', ...request.headers },
      body: new URLSearchParams(fields).toString(),
    });
  }

  setCookie({ name, value, path }: PortalCookie): void {
    const secure = this.origin.startsWith('https:');
    this.cookieJar.setCookieSync(new Cookie({ key: name, value, path, secure }), this.origin);
  }

  getCookies(): PortalCookie[] {
    return this.cookieJar
      .getCookiesSync(this.origin, { allPaths: true })
      .map(({ key, value, path }) => ({ name: key, value, path: path ?? '/' }));
  }

  /** A client for the same origin with an empty cookie jar. */
  createGuestClient(): PortalClient {
    return new PortalClient(this.transport, this.origin);
  }

  private isOwnOrigin(url: string): boolean {
    // `URL` is a slow polyfill on Hermes.
    return url.startsWith(`${this.origin}/`) || new URL(url).origin === this.origin;
  }

  private async sendOnce(request: PortalRequest): Promise<PortalResponse> {
    const { url } = request;
    const usesCookies = this.isOwnOrigin(url);
    const cookieHeader = usesCookies ? this.cookieJar.getCookieStringSync(url) : '';
    const response = await this.transport({
      method: request.method ?? 'GET',
      url,
      headers: {
        // `expo/fetch` ignores the `cache` option.
        'Cache-Control': 'no-cache, no-store',
        ...(cookieHeader === '' ? {} : { Cookie: cookieHeader }),
        ...request.headers,
      },
      body: request.body,
      timeoutMs: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxResponseBytes: request.maxResponseBytes ?? MAX_PORTAL_RESPONSE_BYTES,
    });
    if (usesCookies) {
      for (const header of response.setCookies) {
        this.cookieJar.setCookieSync(header, url, { ignoreError: true });
      }
    }
    const location = REDIRECT_STATUSES.includes(response.status) && response.headers.location;
    return { ...response, url, redirectUrl: location ? new URL(location, url).href : null };
  }
}
