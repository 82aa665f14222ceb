import type { ReactNode } from 'react';

import { PhotoViewer } from '../discussions/attachments/PhotoViewer';
import type { ScreenProps } from '../navigation/types';
import { useTheme } from '../theme/theme';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen
      headerColor={colors.mediaBackground}
      header={<StackHeader dismissal="close" tint={colors.onGradient} title={route.params.name} />}
    >
      <PhotoViewer {...route.params} />
    </Screen>
  );
}
