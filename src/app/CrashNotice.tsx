import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { AppearanceProvider } from './AppearanceProvider';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.unexpectedTitle')}
        message={t('common.errors.crash')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <AppearanceProvider appearance="system">
      <CrashMessage onRetry={() => resetErrorBoundary()} />
    </AppearanceProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, padding: SPACING.screen, backgroundColor: colors.background },
}));
