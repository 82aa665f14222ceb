import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A course colour; it takes precedence over `color`. */
  tint?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
