import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions } from 'react-native';
import { Menu } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useKeyboardDismissal } from './useKeyboardDismissal';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionMenuProps extends Partial<
  Pick<IconButtonProps, 'label' | 'icon' | 'variant' | 'tint'>
> {
  actions: MenuAction[];
}

/** An icon button, "More" by default, that opens a menu. */
export function ActionMenu({ actions, ...buttonProps }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();
  const maxWidth = useWindowDimensions().width - 2 * SPACING.screen;
  useKeyboardDismissal(isOpen);

  // Paper's handler does not consume Back, which would also close the screen.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const button = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      {...buttonProps}
      onPress={() => setIsOpen(true)}
    />
  );
  // A closed Paper menu still runs an animation on mount, which is costly in a list.
  // It measures its anchor once, so it also waits until the keyboard no longer displaces that.
  if (!isOpen || isKeyboardOpen) return button;
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // In an edge-to-edge window, the position of the anchor already includes the status bar.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={styles.menu}
      onDismiss={() => setIsOpen(false)}
    >
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Menu.Item
          key={label}
          title={label}
          style={{ maxWidth }}
          containerStyle={styles.item}
          contentStyle={[styles.itemContent, { maxWidth }]}
          titleStyle={isDestructive && styles.destructive}
          leadingIcon={() => (
            <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'textSecondary'} />
          )}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  menu: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    // A shadow does not show on a dark card.
    backgroundColor: dark ? colors.surfaceInset : colors.surface,
  },
  item: { alignItems: 'center' },
  itemContent: { flexShrink: 1 },
  destructive: { color: colors.danger },
}));
