import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

import { startListening, type RunningServer } from '../../backend/httpServer';
import { getOrigin, getPort, type DevEnvironment } from '../../environment';
import { renderSamples } from './renderSamples';
import { SAMPLE_FILES, type SampleKind } from './sampleFiles';

/** While a file is stored at this path, every other upload fails. */
const FAILURE_PATH = '/failure';

interface StoredFile {
  mime: string;
  content: Buffer;
}

function createSampleEntries(): [string, StoredFile][] {
  return Object.entries(renderSamples()).map(([kind, content]) => {
    const { name, mime } = SAMPLE_FILES[kind as SampleKind];
    return [`/samples/${name}`, { mime, content }];
  });
}

/** iOS plays remote audio only from a server that answers range requests. */
function sendFile({ mime, content }: StoredFile, response: ServerResponse): void {
  response.setHeader('Content-Type', mime).setHeader('Accept-Ranges', 'bytes');
  const range = /^bytes=(\d+)-(\d*)$/.exec(response.req.headers.range ?? '');
  if (range === null) return void response.end(content);

  const start = Number(range[1]);
  const part = content.subarray(start, range[2] ? Number(range[2]) + 1 : undefined);
  response.statusCode = 206;
  response.setHeader(
    'Content-Range',
    `bytes ${start}-${start + part.length - 1}/${content.length}`,
  );
  response.end(part);
}

/** Keeps files in memory by path, with `PUT`, `GET` and `DELETE`, which also takes a directory. */
export function startMediaServer(environment: DevEnvironment): Promise<RunningServer> {
  const files = new Map(createSampleEntries());

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url: path = '', headers } = request;
    if (method === 'GET') {
      const file = files.get(path);
      if (file !== undefined) return sendFile(file, response);
      response.statusCode = 404;
    } else if (method === 'PUT') {
      const content = await readBuffer(request);
      if (files.has(FAILURE_PATH)) response.statusCode = 503;
      else files.set(path, { mime: headers['content-type'] ?? '', content });
    } else if (method === 'DELETE') {
      for (const filePath of files.keys()) if (filePath.startsWith(path)) files.delete(filePath);
    }
    response.end();
  }

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', getOrigin(environment, 'preview'));
    response.setHeader('Access-Control-Allow-Methods', 'GET, PUT, DELETE');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    handleRequest(request, response).catch((error: unknown) =>
      response.writeHead(400).end(String(error)),
    );
  });
  return startListening(server, { host: environment.host, port: getPort(environment, 'media') });
}
