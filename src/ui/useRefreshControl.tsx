import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/theme';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The `refreshControl` of a scroll view. */
export function useRefreshControl(
  refresh: Refresh | undefined,
  isOnGradient = false,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  if (refresh === undefined) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      tintColor={isOnGradient ? colors.onGradient : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
