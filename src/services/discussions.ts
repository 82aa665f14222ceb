import type { Attachment } from '@belfry/core/model/post';

import type { PickedFile } from './device';

/** Picked and recorded files are copies in the app's cache, which the system can clear. */
export interface AttachmentFiles {
  /** Null when the student cancels. */
  pickPhoto: () => Promise<PickedFile | null>;
  hasLocalFile: (uri: string) => boolean;
  removeLocalFile: (uri: string) => void;
  /** Downloads the file and passes it to the system's viewer. */
  openAttachment: (attachment: Attachment) => Promise<void>;
}

export interface Recording {
  stop: () => Promise<PickedFile>;
}

export type PlaybackStatus =
  | { state: 'playing' | 'paused'; positionSec: number }
  | { state: 'finished' }
  | { state: 'failed'; error: Error };

export interface Playback {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => Promise<void>;
  release: () => void;
}

export interface VoiceAudio {
  /** Shows the system prompt if it can still be shown. Resolves with true when access is granted. */
  requestMicrophone: () => Promise<boolean>;
  startRecording: () => Promise<Recording>;
  startPlayback: (uri: string, onStatus: (status: PlaybackStatus) => void) => Playback;
}

export interface DiscussionServices {
  attachmentFiles: AttachmentFiles;
  voiceAudio: VoiceAudio;
}

export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. */
  upload: (
    file: PickedFile,
    onProgress: (fraction: number) => void,
  ) => Promise<Pick<Attachment, 'url' | 'bytes' | 'mime'>>;
  remove: (url: string) => Promise<void>;
}

export interface MediaServices {
  /** Null without a storage adapter. */
  mediaStore: MediaStore | null;
}
