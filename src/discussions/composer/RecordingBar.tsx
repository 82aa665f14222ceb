import { MAX_VOICE_DURATION_SEC } from '@belfry/core/model/post';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Dot } from '../../ui/Dot';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useNowMs } from '../../ui/useNowMs';
import { formatAudioTime } from '../attachments/formatAttachment';

const REFRESH_INTERVAL_MS = 250;

export function RecordingBar({
  startedAt,
  onStop,
}: {
  startedAt: number;
  onStop: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const elapsedSec = Math.max(useNowMs(REFRESH_INTERVAL_MS) - startedAt, 0) / SECOND_MS;
  return (
    <View style={styles.bar}>
      <Dot color={colors.danger} size={10} />
      <Text aria-live="polite" variant="row" color="danger" style={styles.label}>
        {t('discussions.composer.recording')}
      </Text>
      <Text variant="monoSmall" color="danger">
        {formatAudioTime(elapsedSec)} / {formatAudioTime(MAX_VOICE_DURATION_SEC)}
      </Text>
      <IconButton
        variant="filled"
        icon="stop"
        label={t('discussions.composer.stopRecording')}
        onPress={onStop}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.screen,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerContainer,
  },
  label: { flex: 1 },
}));
