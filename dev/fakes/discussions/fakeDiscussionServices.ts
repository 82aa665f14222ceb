import { SECOND_MS } from '@belfry/core/time/durations';

import type {
  AttachmentFiles,
  Playback,
  PlaybackStatus,
  VoiceAudio,
} from '../../../src/services/discussions';
import { getSampleFile, SAMPLE_VOICE_DURATION_SEC } from './sampleFiles';

interface FakeAttachmentFiles extends AttachmentFiles {
  openedUrls: string[];
  /** True acts as if the system had cleared the app's cache. */
  isCacheCleared: boolean;
}

interface FakeVoiceAudio extends VoiceAudio {
  isMicrophoneGranted: boolean;
}

function createFakeAttachmentFiles(): FakeAttachmentFiles {
  const fake: FakeAttachmentFiles = {
    openedUrls: [],
    isCacheCleared: false,
    pickPhoto: async () => getSampleFile('image'),
    hasLocalFile: () => !fake.isCacheCleared,
    removeLocalFile: () => {},
    openAttachment: async ({ url }) => {
      fake.openedUrls.push(url);
    },
  };
  return fake;
}

/** Advances the position without sound. */
function startFakePlayback(_uri: string, onStatus: (status: PlaybackStatus) => void): Playback {
  let status: Extract<PlaybackStatus, { positionSec: number }> = {
    state: 'playing',
    positionSec: 0,
  };

  function updateStatus(change: Partial<typeof status>): void {
    status = { ...status, ...change };
    onStatus(status.positionSec < SAMPLE_VOICE_DURATION_SEC ? status : { state: 'finished' });
  }

  const timer = setInterval(() => {
    if (status.state === 'playing') updateStatus({ positionSec: status.positionSec + 1 });
  }, SECOND_MS);
  return {
    play: () => updateStatus({ state: 'playing' }),
    pause: () => updateStatus({ state: 'paused' }),
    seekTo: async (positionSec) => updateStatus({ positionSec }),
    release: () => clearInterval(timer),
  };
}

export function createFakeDiscussionServices(): {
  attachmentFiles: FakeAttachmentFiles;
  voiceAudio: FakeVoiceAudio;
} {
  const voiceAudio: FakeVoiceAudio = {
    isMicrophoneGranted: true,
    requestMicrophone: async () => voiceAudio.isMicrophoneGranted,
    startRecording: async () => ({ stop: async () => getSampleFile('voice') }),
    startPlayback: startFakePlayback,
  };
  return { attachmentFiles: createFakeAttachmentFiles(), voiceAudio };
}
