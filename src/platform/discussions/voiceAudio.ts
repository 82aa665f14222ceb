import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Playback, PlaybackStatus, Recording, VoiceAudio } from '../../services/discussions';

const KEEP_AWAKE_TAG = 'voiceRecording';
const STATUS_INTERVAL_MS = 250;

let hasAudioMode = false;

/** Mono AAC at 64 kbit/s, so five minutes take 2.4 MB. The constructor takes flattened options. */
function createRecorder(): InstanceType<typeof AudioModule.AudioRecorder> {
  const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  const options = { extension, sampleRate, numberOfChannels: 1, bitRate: 64_000 };
  return new AudioModule.AudioRecorder({ ...options, ...(Platform.OS === 'ios' ? ios : android) });
}

/**
 * While `allowsRecording` is set, iOS plays to Bluetooth headphones at call quality. Call it only for
 * a recording or playback: on Android it can switch a running phone call to the loudspeaker.
 */
async function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  // By default another app's music keeps playing over a voice message, and into a recording.
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  hasAudioMode = true;
}

async function startRecording(): Promise<Recording> {
  const recorder = createRecorder();

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await Promise.all([setRecordingAllowed(false), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }

  try {
    await Promise.all([setRecordingAllowed(true), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    stop: async () => {
      try {
        await recorder.stop();
        if (recorder.uri === null) throw new Error('The stopped recorder has no uri');
        const { uri, name, size } = new File(recorder.uri);
        return { uri, name, mime: 'audio/mp4', bytes: size };
      } finally {
        await releaseRecorder();
      }
    },
  };
}

function toPlaybackStatus(status: AudioStatus): PlaybackStatus {
  if (status.error) return { state: 'failed', error: new Error(status.error) };
  if (status.didJustFinish) return { state: 'finished' };
  const state = status.playing || status.isBuffering ? 'playing' : 'paused';
  return { state, positionSec: status.currentTime };
}

function startPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Playback {
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus(toPlaybackStatus(status)),
  );
  let isReleased = false;
  async function playAfterSetup(): Promise<void> {
    if (!hasAudioMode) await setRecordingAllowed(false);
    if (!isReleased) player.play();
  }

  playAfterSetup().catch((error: Error) => onStatus({ state: 'failed', error }));
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec),
    release: () => {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const voiceAudio: VoiceAudio = {
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  startRecording,
  startPlayback,
};
