import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A row with `onPress` and without `trailing` shows a chevron. */
  trailing?: ReactNode;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View style={[styles.texts, value !== undefined && styles.textsWithValue]}>
        <View style={styles.wrapping}>
          <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="rowRegular" color="textSecondary" style={styles.wrapping}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  // A value that does not fit moves below the title, so that neither breaks inside a word.
  textsWithValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  wrapping: { flexShrink: 1 },
});
