import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

/** The height of the floating tab bar above the current screen; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** The bottom padding that keeps content clear of the home indicator and the tab bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(TabBarHeightContext);
  return Math.max(useSafeAreaInsets().bottom, SPACING.small) + tabBarHeight + SPACING.gap;
}
