export interface TransportRequest {
  method: 'GET' | 'HEAD' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  maxResponseBytes: number;
}

export interface TransportResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  /** One entry per `Set-Cookie` header. */
  setCookies: string[];
  /** Decoded as UTF-8. */
  body: string;
}

/**
 * Sends one request, follows no redirect and keeps no cookies. Rejects with a `PortalError`:
 * `unreachable` for a network failure or timeout, `response_too_large` past `maxResponseBytes`.
 */
export type PortalTransport = (request: TransportRequest) => Promise<TransportResponse>;
