import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '../theme/metrics';
import { useReducedMotion } from './useReducedMotion';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that shows that it is pressed. Its default role is `button`. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
