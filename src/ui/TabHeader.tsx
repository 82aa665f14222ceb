import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  isOnGradient?: boolean;
  /** Actions on the right. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, isOnGradient, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="screenTitle"
          color={isOnGradient ? 'onGradient' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant="secondary" color={isOnGradient ? 'onGradientSecondary' : 'textSecondary'}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  texts: { flex: 1, paddingLeft: 2 },
  // A fixed line height never fits a frame that was rounded down, so iOS shrinks the text to 4 pt.
  title: { lineHeight: undefined },
});
