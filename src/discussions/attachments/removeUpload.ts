import { runInBackground } from '../../services/runInBackground';
import type { Services } from '../../services/Services';

/** Nothing refers to the file any more, so a failure is only logged. */
export function removeUpload({ mediaStore, logger }: Services, url: string): void {
  if (mediaStore !== null) runInBackground(logger, 'Removing an upload', mediaStore.remove(url));
}
