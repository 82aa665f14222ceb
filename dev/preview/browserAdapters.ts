import { PortalError, type PortalResult } from '@belfry/core/portal/PortalError';
import type { PortalTransport, TransportResponse } from '@belfry/core/portal/transport';

import type { Files } from '../../src/services/device';
import { getOrigin, readInheritedEnvironment } from '../environment';
import type { StringMap } from '../fakes/fakeStorage';

/** A browser cannot set `Cookie`, so the control server sends the request. */
export const proxyTransport: PortalTransport = async (request) => {
  const response = await fetch(`${getOrigin(readInheritedEnvironment(), 'control')}/proxy`, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  const result = (await response.json()) as PortalResult<TransportResponse>;
  if (!result.ok) throw new PortalError(result.failure, `The proxied ${request.method} failed`);
  return result.value;
};

export function createLocalStorageMap(prefix: string): StringMap {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
  };
}

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFiles: Files = {
  pickFile: async () => {
    const file = await selectFile();
    if (file === undefined) return null;
    const mime = file.type || 'application/octet-stream';
    return { uri: URL.createObjectURL(file), name: file.name, mime, bytes: file.size };
  },
  readText: async (uri) => (await fetch(uri)).text(),
  shareTextFile: async ({ name, mime, text }) => {
    const href = URL.createObjectURL(new Blob([text], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
