import type { ServerMediaStore } from '../../../functions/src/discussions/ServerMediaStore';
import { getMediaOrigin, getUploadDirectory } from './sampleFiles';

async function removePath(path: string): Promise<void> {
  try {
    await fetch(getMediaOrigin() + path, { method: 'DELETE' });
  } catch (error) {
    // The tests start no media server, and its files exist only while it runs.
    const cause = (error as Error).cause as NodeJS.ErrnoException | undefined;
    if (cause?.code !== 'ECONNREFUSED') throw error;
  }
}

export const fakeServerMediaStore: ServerMediaStore = {
  removeFile: async (ownerId, url) => {
    const path = URL.parse(url)?.pathname;
    if (path?.startsWith(getUploadDirectory(ownerId))) await removePath(path);
  },
  removeAllFiles: (ownerId) => removePath(getUploadDirectory(ownerId)),
};
