import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';

/** The mark for use on the gradient. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path
        d="M18 86V42a30 30 0 0 1 60 0v44"
        stroke={colors.onGradient}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M48 30a3.2 3.2 0 0 1 3.2 3.2v1.2C57 35.9 60.5 41 60.5 47.5c0 7 1.4 10.3 4.2 13.4 1.4 1.6.3 4.1-1.9 4.1H33.2c-2.2 0-3.3-2.5-1.9-4.1 2.8-3.1 4.2-6.4 4.2-13.4 0-6.5 3.5-11.6 9.3-13.1v-1.2A3.2 3.2 0 0 1 48 30Z"
        fill={colors.brass}
      />
      <Path d="M42.5 68.5h11a5.5 5.5 0 0 1-11 0Z" fill={colors.brass} />
    </Svg>
  );
}
