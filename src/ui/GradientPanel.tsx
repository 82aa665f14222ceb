import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface GradientPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The `hero` of a `ScrollScreen` whose `headerColor` is `gradientStart`. */
export function GradientPanel({ style, children }: GradientPanelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      style={[styles.panel, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
});
