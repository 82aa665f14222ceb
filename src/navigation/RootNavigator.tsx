import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { useOptionalAccount, useServices } from '../services/scopes';
import { useTheme, type Theme } from '../theme/theme';
import { useReducedMotion } from '../ui/useReducedMotion';
import { needsOnboarding } from '../university/onboarding';
import { createLinking } from './linking';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function toNavigationTheme({ dark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...colors, card: colors.surface },
  };
}

export function RootNavigator(): ReactNode {
  const { links, hideSplashScreen } = useServices();
  const account = useOptionalAccount();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<StackParams>();
  const screens = account === null ? SIGNED_OUT_SCREENS : SIGNED_IN_SCREENS;
  const linking = useMemo(() => createLinking(links, screens), [links, screens]);
  const formOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    // From iOS 26 the default lets any drag to the right close the screen, also on a zoomed photo.
    fullScreenGestureEnabled: false,
  } as const;

  function handleReady(): void {
    if (account !== null && needsOnboarding(account)) {
      navigation.navigate('UniversityConnect', { isOnboarding: true });
    }
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={toNavigationTheme(theme)}
      onReady={handleReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {Object.entries(screens).map(([name, { component, isForm }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
            options={isForm ? formOptions : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
