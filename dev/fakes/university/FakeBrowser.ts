import { MAX_PORTAL_RESPONSE_BYTES } from '@belfry/core/model/limits';
import { PortalError } from '@belfry/core/portal/PortalError';
import type { PortalTransport, TransportResponse } from '@belfry/core/portal/transport';
import { parse, type HTMLElement } from 'node-html-parser';
import { Cookie, CookieJar } from 'tough-cookie';

import type { BrowserCookies } from '../../../src/services/university';

const MAX_REDIRECT_COUNT = 20;
const REQUEST_TIMEOUT_MS = 20_000;

export interface PageRequest {
  url: string;
  /** Makes the request a POST. */
  formBody?: string;
}

export interface FakePage {
  url: string;
  status: number;
  document: HTMLElement;
}

function findRefreshUrl(document: HTMLElement): string | undefined {
  const content = document.querySelector('meta[http-equiv="refresh"]')?.getAttribute('content');
  return /url=(.+)/i.exec(content ?? '')?.[1];
}

/** The network side of a browser without JavaScript. */
export class FakeBrowser {
  /** The simulators share one host, so a jar per origin stands in for their separate hosts. */
  private readonly jarsByOrigin = new Map<string, CookieJar>();

  readonly cookies: BrowserCookies = {
    // Like an old Android System WebView, it reports no path.
    listCookies: async (url) =>
      this.getJar(url)
        .getCookiesSync(url)
        .map(({ key, value, httpOnly }) => ({ name: key, value, httpOnly })),
    setCookie: async (url, { name, value, path, httpOnly }) => {
      this.getJar(url).setCookieSync(new Cookie({ key: name, value, path, httpOnly }), url);
    },
    removeCookie: async (url, { name, path }) => {
      this.getJar(url).setCookieSync(new Cookie({ key: name, path, maxAge: 0 }), url);
    },
    clearCookies: async () => this.jarsByOrigin.clear(),
  };

  constructor(private readonly transport: PortalTransport) {}

  /** Follows redirects and meta refreshes. Rejects with a `PortalError`. */
  async loadPage(firstRequest: PageRequest): Promise<FakePage> {
    let request = firstRequest;
    for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
      const { status, headers, body } = await this.sendRequest(request);
      const document = parse(body);
      const nextUrl = headers.location ?? findRefreshUrl(document);
      if (nextUrl === undefined) return { url: request.url, status, document };
      request = { url: new URL(nextUrl, request.url).href };
    }
    throw new PortalError('unreachable', `The page sent ${MAX_REDIRECT_COUNT} redirects`);
  }

  private getJar(url: string): CookieJar {
    const { origin } = new URL(url);
    const jar = this.jarsByOrigin.get(origin) ?? new CookieJar();
    this.jarsByOrigin.set(origin, jar);
    return jar;
  }

  private async sendRequest({ url, formBody }: PageRequest): Promise<TransportResponse> {
    const jar = this.getJar(url);
    const isPost = formBody !== undefined;
    const response = await this.transport({
      method: isPost ? 'POST' : 'GET',
      url,
      headers: {
        Cookie: jar.getCookieStringSync(url),
        ...(isPost ? { 'Content-Type': 'application/x-www-form-urlencoded' } : {}),
      },
      body: formBody,
      timeoutMs: REQUEST_TIMEOUT_MS,
      maxResponseBytes: MAX_PORTAL_RESPONSE_BYTES,
    });
    for (const header of response.setCookies) jar.setCookieSync(header, url);
    return response;
  }
}
