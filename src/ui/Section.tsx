import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  color?: ColorRole;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, color, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" color={color} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable hitSlop={13} onPress={action.onPress}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: SPACING.tiny,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
});
