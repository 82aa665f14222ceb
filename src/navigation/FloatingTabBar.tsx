import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './types';

export const TAB_BAR_HEIGHT = 66;

const TAB_ICONS = {
  Calendar: 'calendar',
  Coursework: 'checkbox',
  Home: 'home',
  Discuss: 'chatbubbles',
  Codes: 'key',
} as const;

/** VoiceOver does not announce the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = Math.max(insets.bottom, SPACING.small);

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + TAB_BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
              <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Covers the strip of scrolled content that would show below the bar.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.button + 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.button,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
