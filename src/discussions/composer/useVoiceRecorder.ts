import { MAX_VOICE_DURATION_SEC } from '@belfry/core/model/post';
import { SECOND_MS } from '@belfry/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import type { Recording } from '../../services/discussions';
import { useAccount, type AccountScope } from '../../services/scopes';
import { showToast } from '../../ui/toast';
import { stopPlayback } from '../attachments/voicePlayback';
import { addAttachment } from './draftAttachments';

const LIMIT_CHECK_INTERVAL_MS = 200;

export interface VoiceRecorder {
  /** Null while nothing is being recorded. */
  startedAt: number | null;
  start: () => Promise<void>;
  /** Adds the recording to the draft, where it can be played before it is sent. */
  stop: () => void;
}

interface ActiveRecording {
  recording: Recording;
  startedAt: number;
}

async function saveRecording(
  account: AccountScope,
  draftId: string,
  { recording, startedAt }: ActiveRecording,
): Promise<void> {
  const { clock, logger } = account.services;
  const elapsedSec = Math.round((clock.getNowMs() - startedAt) / SECOND_MS);
  const durationSec = Math.min(Math.max(elapsedSec, 1), MAX_VOICE_DURATION_SEC);
  try {
    addAttachment(account, draftId, { ...(await recording.stop()), kind: 'voice', durationSec });
  } catch (error) {
    logger.logError('Saving a recording failed', error);
    showToast(account.device.i18n.t('discussions.composer.recordingFailed'));
  }
}

/** A recording also ends, and is kept, at the time limit and when the screen or the app is left. */
export function useVoiceRecorder(draftId: string): VoiceRecorder {
  const account = useAccount();
  const navigation = useNavigation();
  const { appState, clock, voiceAudio } = account.services;
  const [active, setActive] = useState<ActiveRecording | null>(null);

  useEffect(() => {
    if (active === null) return;
    const stop = (): void => setActive(null);
    const timer = setInterval(() => {
      if (clock.getNowMs() - active.startedAt >= MAX_VOICE_DURATION_SEC * SECOND_MS) stop();
    }, LIMIT_CHECK_INTERVAL_MS);
    return combineUnsubscribes([
      () => clearInterval(timer),
      navigation.addListener('blur', stop),
      appState.subscribe(({ status }) => status === 'background' && stop()),
      () => void saveRecording(account, draftId, active),
    ]);
  }, [account, active, appState, clock, draftId, navigation]);

  return {
    startedAt: active?.startedAt ?? null,
    start: async () => {
      stopPlayback(account);
      const recording = await voiceAudio.startRecording();
      if (navigation.isFocused()) setActive({ recording, startedAt: clock.getNowMs() });
      else await recording.stop();
    },
    stop: () => setActive(null),
  };
}
