import type { ReactNode } from 'react';

import type { ColorRole } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  outlined: 'text',
  filled: 'onPrimary',
  onGradient: 'onGradient',
} satisfies Record<string, ColorRole>;

export interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  tint?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tint,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 22}
        color={ICON_COLORS[variant]}
        tint={tint}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  onGradient: { backgroundColor: colors.gradientOverlay },
}));
