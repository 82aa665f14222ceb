import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { estimateWidthEm } from './estimateWidthEm';
import { GridText } from './GridText';

interface GridLabelProps {
  text: string;
  icon: IconName;
  count?: number;
  widthEm: number;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** Shows `icon` and `count` in place of a `text` that is wider than `widthEm`. */
export function GridLabel({ text, icon, count, widthEm, color, style }: GridLabelProps): ReactNode {
  if (estimateWidthEm(text) <= widthEm)
    return <GridText style={[{ color }, style]}>{text}</GridText>;
  return (
    <View style={styles.compact}>
      <Icon name={icon} size={12} tint={color} />
      {count !== undefined && <GridText style={{ color }}>{count}</GridText>}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
