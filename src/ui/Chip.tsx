import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Action } from './Button';
import { Dot } from './Dot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected: boolean;
  dotColor?: string;
}

export function Chip({ label, onPress, isSelected, dotColor }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={SPACING.tiny}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Text
        variant="label"
        color={isSelected ? 'background' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
