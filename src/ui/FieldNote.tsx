import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** The hint or the error below a form control. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactNode {
  const note = error ?? hint;
  if (!note) return null;
  return (
    <Text
      aria-live="polite"
      variant="secondary"
      color={error === undefined ? 'textSecondary' : 'danger'}
      style={styles.note}
    >
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 2 } });
