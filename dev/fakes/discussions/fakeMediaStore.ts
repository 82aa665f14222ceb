import type { Auth } from 'firebase/auth';

import type { MediaStore } from '../../../src/services/discussions';
import { generateId } from '../../../src/storage/generateId';
import { getMediaOrigin, getUploadDirectory } from './sampleFiles';

interface Upload {
  content: Blob;
  mime: string;
  onProgress: (fraction: number) => void;
}

/** Unlike `fetch`, it reports upload progress and reads `file:` URIs on a phone. */
function sendRequest(method: string, url: string, upload?: Upload): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectRequest = (): void =>
      reject(new Error(`${method} ${url} failed with status ${request.status}`));
    request.open(method, url);
    request.responseType = 'blob';
    request.onerror = rejectRequest;
    request.onload = () =>
      request.status < 400 ? resolve(request.response as Blob) : rejectRequest();
    if (upload) {
      request.setRequestHeader('Content-Type', upload.mime);
      request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
    }
    request.send(upload?.content);
  });
}

/** The client of `startMediaServer`, so that every phone and preview sees the same files. */
export function createFakeMediaStore(auth: Auth): MediaStore {
  return {
    upload: async ({ uri, name, mime, bytes }, onProgress) => {
      if (auth.currentUser === null) throw new Error('auth.currentUser is null');
      const directoryUrl = getMediaOrigin() + getUploadDirectory(auth.currentUser.uid);
      const url = `${directoryUrl}${generateId()}/${encodeURIComponent(name)}`;
      await sendRequest('PUT', url, { content: await sendRequest('GET', uri), mime, onProgress });
      return { url, bytes, mime };
    },
    remove: async (url) => {
      await sendRequest('DELETE', getMediaOrigin() + new URL(url).pathname);
    },
  };
}
