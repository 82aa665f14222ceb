import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';

/** The frame of a notice that replaces the navigator, which `Screen` requires. */
export function NoticePage({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.screen },
}));
