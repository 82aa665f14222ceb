import type { Attachment } from '@belfry/core/model/post';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { formatAudioTime } from './formatAttachment';
import { useVoicePlayback } from './voicePlayback';

const SEEK_STEP_SEC = 10;

interface VoicePlayerProps {
  attachment: Pick<Attachment, 'id' | 'durationSec'>;
  uri: string;
}

export function VoicePlayer({ attachment, uri }: VoicePlayerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const { isPlaying, positionSec, togglePlayback, seekTo } = useVoicePlayback(attachment.id, uri);
  const durationSec = attachment.durationSec ?? 1;

  return (
    <View style={styles.player}>
      <IconButton
        variant="filled"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(`discussions.attachments.${isPlaying ? 'pause' : 'play'}`)}
        onPress={togglePlayback}
      />
      <Pressable
        role="slider"
        aria-label={t('discussions.attachments.position')}
        aria-valuetext={formatAudioTime(positionSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepSec = nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC;
          seekTo(Math.max(positionSec + stepSec, 0));
        }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onPress={({ nativeEvent }) => seekTo((nativeEvent.locationX / trackWidth) * durationSec)}
        style={styles.track}
      >
        <ProgressBar fraction={positionSec / durationSec} trackColor={colors.surface} height={4} />
      </Pressable>
      <Text variant="pill" color="primary">
        {formatAudioTime(Math.max(Math.ceil(durationSec - positionSec), 0))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.tiny,
    paddingRight: SPACING.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  // With `box-only`, `locationX` is relative to the track and not to a child.
  track: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
}));
