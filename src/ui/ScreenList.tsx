import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { SPACING } from '../theme/metrics';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type Refresh } from './useRefreshControl';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  refresh?: Refresh;
}

/** A virtualized list that fills a `Screen`, with the standard margins. */
export function ScreenList<Item>({ refresh, ...props }: ScreenListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(refresh);
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList keeps the first visible row in position, which hides rows added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
      refreshControl={refreshControl}
      {...props}
    />
  );
}
