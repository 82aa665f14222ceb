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

import { consoleLogger } from '../../services/consoleLogger';
import type { Playback, PlaybackStatus, Recording, VoiceAudio } from '../../services/discussions';
import { runInBackground } from '../../services/runInBackground';

const KEEP_AWAKE_TAG = 'voiceRecording';
const STATUS_INTERVAL_MS = 250;

/** Mono AAC at 64 kbit/s, so five minutes take 2.4 MB. The constructor takes flattened options. */
function createRecorder(): InstanceType<typeof AudioModule.AudioRecorder> {
  const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  const options = { extension, sampleRate, numberOfChannels: 1, bitRate: 64_000 };
  return new AudioModule.AudioRecorder({ ...options, ...(Platform.OS === 'ios' ? ios : android) });
}

/** While `allowsRecording` is set, iOS can route playback to the earpiece. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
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
  player.play();
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec),
    release: () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createVoiceAudio(): VoiceAudio {
  runInBackground(consoleLogger, 'Setting the audio mode', setRecordingAllowed(false));
  return {
    requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording,
    startPlayback,
  };
}
