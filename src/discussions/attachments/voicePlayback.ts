import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Playback, PlaybackStatus } from '../../services/discussions';
import { runInBackground } from '../../services/runInBackground';
import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { showToast } from '../../ui/toast';

interface ActivePlayback {
  attachmentId: string;
  playback: Playback;
  isPlaying: boolean;
  positionSec: number;
}

interface VoicePlayback extends Pick<ActivePlayback, 'isPlaying' | 'positionSec'> {
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

/** One voice message plays at a time. */
const getPlaybackStore = memoizeByScope((_account: AccountScope) =>
  createStore<{ active: ActivePlayback | null }>(() => ({ active: null })),
);

export function stopPlayback(account: AccountScope): void {
  const store = getPlaybackStore(account);
  store.getState().active?.playback.release();
  store.setState({ active: null });
}

function handleStatus(account: AccountScope, status: PlaybackStatus): void {
  if (status.state === 'failed') {
    account.services.logger.logError('Playing a voice message failed', status.error);
    showToast(account.device.i18n.t('discussions.attachments.playbackFailed'));
  }
  if (status.state === 'failed' || status.state === 'finished') return stopPlayback(account);

  const progress = { isPlaying: status.state === 'playing', positionSec: status.positionSec };
  getPlaybackStore(account).setState(({ active }) => ({
    active: active && { ...active, ...progress },
  }));
}

function startPlayback(account: AccountScope, attachmentId: string, uri: string): Playback {
  stopPlayback(account);
  const playback = account.services.voiceAudio.startPlayback(uri, (status) =>
    handleStatus(account, status),
  );
  getPlaybackStore(account).setState({
    active: { attachmentId, playback, isPlaying: true, positionSec: 0 },
  });
  return playback;
}

/** Playback stops when the calling component is removed. */
export function useVoicePlayback(attachmentId: string, uri: string): VoicePlayback {
  const account = useAccount();
  const store = getPlaybackStore(account);
  const active = useStore(store, (state) =>
    state.active?.attachmentId === attachmentId ? state.active : null,
  );

  useEffect(
    () => () => {
      if (store.getState().active?.attachmentId === attachmentId) stopPlayback(account);
    },
    [account, attachmentId, store],
  );

  return {
    isPlaying: active?.isPlaying ?? false,
    positionSec: active?.positionSec ?? 0,
    togglePlayback: () => {
      if (active === null) startPlayback(account, attachmentId, uri);
      else if (active.isPlaying) active.playback.pause();
      else active.playback.play();
    },
    seekTo: (positionSec) => {
      const playback = active?.playback ?? startPlayback(account, attachmentId, uri);
      runInBackground(account.services.logger, 'Seeking', playback.seekTo(positionSec));
    },
  };
}
