import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { ColorRole } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TYPOGRAPHY } from '../theme/typography';
import { Icon, type IconName } from './Icon';

interface Appearance {
  mode: 'contained' | 'outlined' | 'text';
  text: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const APPEARANCES = {
  primary: { mode: 'contained', text: 'onPrimary', background: 'primary' },
  tonal: { mode: 'contained', text: 'primary', background: 'primaryContainer' },
  secondary: { mode: 'outlined', text: 'text', background: 'surface', border: 'border' },
  danger: { mode: 'contained', text: 'danger', background: 'dangerContainer' },
  text: { mode: 'text', text: 'primary' },
  white: { mode: 'contained', text: 'onWhite', background: 'onGradient' },
  onGradient: {
    mode: 'outlined',
    text: 'onGradient',
    background: 'gradientOverlay',
    border: 'gradientOutline',
  },
} satisfies Record<string, Appearance>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { mode, text, background, border }: Appearance = APPEARANCES[variant];
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      textColor={colors[text]}
      buttonColor={background && colors[background]}
      icon={icon && (({ color }) => <Icon name={icon} tint={color} />)}
      loading={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, border && { borderColor: colors[border] }, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[isCompact && TYPOGRAPHY.row, !icon && !isLoading && styles.plainLabel]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button },
  content: { minHeight: 52 },
  compactContent: { minHeight: TOUCH_TARGET_SIZE },
  plainLabel: { marginHorizontal: SPACING.screen },
});
