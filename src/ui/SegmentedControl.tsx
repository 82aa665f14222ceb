import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: 3, bottom: 3 }}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            isTextEnlarged ? styles.contentWidth : styles.equalWidth,
            option.value === value && styles.selected,
          ]}
        >
          <Text
            variant="label"
            color={option.value === value ? 'onPrimary' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.input - 3,
  },
  equalWidth: { flex: 1 },
  // Equal widths would break a long label inside a word.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
}));
