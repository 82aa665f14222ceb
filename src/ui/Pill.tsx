import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses the surface colour as background, for a pill on a tinted card. */
  isOnTint?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, isOnTint }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[isOnTint ? 'surface' : background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="pill" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
