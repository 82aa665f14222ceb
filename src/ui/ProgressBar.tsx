import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
  height?: number;
}

export function ProgressBar({
  fraction,
  color,
  trackColor,
  height = 6,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.primaryContainer }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${percentage}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.pill } });
