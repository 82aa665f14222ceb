import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES } from '../theme/tones';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

/** An action that would leave the text less than this moves below it. */
const MIN_TEXT_WIDTH = 160;
const VERTICAL_PADDING = 11;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone, message, detail, icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { foreground, background } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="label" color={foreground}>
            {message}
          </Text>
          {detail ? (
            <Text variant="secondary" color={foreground}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable hitSlop={VERTICAL_PADDING} onPress={action.onPress} style={styles.action}>
            <Pill label={action.label} tone={tone} isOnTint />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.input,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: VERTICAL_PADDING,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: { maxWidth: '100%' },
});
