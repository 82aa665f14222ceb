import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  'aria-live'?: 'polite';
  align?: 'center' | 'right';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      // React Native maps `aria-live` only on a `View`.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
