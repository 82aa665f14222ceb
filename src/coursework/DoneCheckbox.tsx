import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../services/scopes';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { CourseworkItem } from './coursework';
import { toggleDone } from './undoableActions';

export function DoneCheckbox({ item }: { item: CourseworkItem }): ReactNode {
  const account = useAccount();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={item.title}
      aria-checked={item.done}
      onPress={() => toggleDone(account, item)}
      style={styles.target}
    >
      <View style={[styles.circle, item.done && styles.checked]}>
        {item.done && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingLeft: SPACING.card, paddingRight: SPACING.gap },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
