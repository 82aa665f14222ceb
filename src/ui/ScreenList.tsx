import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type Refresh } from './useRefreshControl';

/** Ignores a layout event that arrives after its row was removed, on which FlashList throws. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndex.current === index) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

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
      CellRendererComponent={Cell}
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
