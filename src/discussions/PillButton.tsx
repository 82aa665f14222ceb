import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES } from '../theme/tones';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const APPEARANCES = {
  neutral: { foreground: 'text', background: 'surfaceInset' },
  tonal: TONES.primary,
  filled: { foreground: 'onPrimary', background: 'primary' },
} as const;

interface PillButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  variant: keyof typeof APPEARANCES;
}

export function PillButton({ label, icon, variant, ...props }: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = APPEARANCES[variant];
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={16} color={foreground} />
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.pill,
  },
});
