import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { gunzipSync } from 'node:zlib';

import { PortalError } from '@belfry/core/portal/PortalError';
import type { TransportRequest, TransportResponse } from '@belfry/core/portal/transport';

const DEFAULT_HEADERS = { Accept: '*/*', 'Accept-Encoding': 'gzip', 'User-Agent': 'Belfry' };

export interface NodeTransportRequest extends TransportRequest {
  /** No byte of the request is sent before this resolves. It must not reject. */
  sendSignal?: Promise<void>;
}

function createSizeError(maxResponseBytes: number): PortalError {
  return new PortalError('response_too_large', `Body exceeds maxResponseBytes ${maxResponseBytes}`);
}

function readBytes(response: IncomingMessage, maxResponseBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    response.on('error', reject);
    response.on('end', () => resolve(Buffer.concat(chunks)));
    response.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxResponseBytes) reject(createSizeError(maxResponseBytes));
    });
  });
}

function decompressBytes(bytes: Buffer, maxResponseBytes: number): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: maxResponseBytes });
  } catch (error) {
    throw error instanceof RangeError ? createSizeError(maxResponseBytes) : error;
  }
}

async function readBody(response: IncomingMessage, maxResponseBytes: number): Promise<string> {
  const bytes = await readBytes(response, maxResponseBytes);
  // A HEAD response or a redirect can announce an encoding and have no body.
  const isCompressed = response.headers['content-encoding'] === 'gzip' && bytes.length > 0;
  return new TextDecoder().decode(isCompressed ? decompressBytes(bytes, maxResponseBytes) : bytes);
}

function toTransportResponse(response: IncomingMessage, body: string): TransportResponse {
  const entries = Object.entries(response.headers);
  return {
    status: response.statusCode ?? 0,
    headers: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
    setCookies: response.headers['set-cookie'] ?? [],
    body,
  };
}

/**
 * A `PortalTransport` on Node's HTTP client, whose default agents keep connections alive. Unlike
 * `fetch`, it can build a request in advance, so a worker can send 100 of them at one instant.
 */
export async function nodeTransport(request: NodeTransportRequest): Promise<TransportResponse> {
  const { method, body, timeoutMs, sendSignal } = request;
  const url = new URL(request.url);
  const headers = { ...DEFAULT_HEADERS, ...request.headers };
  let outgoing: http.ClientRequest | undefined;
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    outgoing?.destroy();
  }, timeoutMs);
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      outgoing = (url.protocol === 'https:' ? https : http).request(url, { method, headers });
      outgoing.on('response', resolve).on('error', reject);
      void Promise.resolve(sendSignal).then(() => outgoing?.end(body));
    });
    return toTransportResponse(response, await readBody(response, request.maxResponseBytes));
  } catch (error) {
    outgoing?.destroy();
    if (error instanceof PortalError) throw error;
    // The original error is omitted because its message can contain a feed URL or a cookie.
    const cause = hasTimedOut ? `exceeded timeoutMs ${timeoutMs}` : 'failed';
    throw new PortalError('unreachable', `${method} ${url.origin} ${cause}`);
  } finally {
    clearTimeout(timer);
  }
}
