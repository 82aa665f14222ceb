import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../../ui/Text';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

/** One line of text in a narrow cell of the week or month grid. */
export function GridText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text variant="tab" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...props} />
  );
}
