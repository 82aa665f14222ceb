import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useBottomInset } from '../../ui/useBottomInset';

export function AgendaScrollView({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
