import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { DeviceSettings } from '../settings/deviceSettings';
import { DARK_THEME, LIGHT_THEME } from '../theme/theme';
import { ReducedMotionContext } from '../ui/useReducedMotion';

interface AppearanceProviderProps {
  appearance: DeviceSettings['appearance'];
  children: ReactNode;
}

export function AppearanceProvider({ appearance, children }: AppearanceProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <PaperProvider theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>
    </ReducedMotionContext>
  );
}
