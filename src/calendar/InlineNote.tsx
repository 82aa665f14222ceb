import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface InlineNoteProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function InlineNote({
  icon,
  text,
  color = 'textSecondary',
  style,
}: InlineNoteProps): ReactNode {
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
