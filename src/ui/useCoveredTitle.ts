import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const COVERED_SCROLL_OFFSET = 60;

interface CoveredTitle {
  headerTitle: string | undefined;
  onScroll: ScrollViewProps['onScroll'];
}

/** Gives `title` to the header once the large title in a hero has scrolled behind it. */
export function useCoveredTitle(title: string | undefined): CoveredTitle {
  const [isCovered, setIsCovered] = useState(false);
  return {
    headerTitle: isCovered ? title : undefined,
    onScroll: ({ nativeEvent }) =>
      setIsCovered(nativeEvent.contentOffset.y > COVERED_SCROLL_OFFSET),
  };
}
