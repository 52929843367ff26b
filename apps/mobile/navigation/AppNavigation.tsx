import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Theme } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useTheme } from '@/hooks/useTheme';
import { StackNavigator } from './StackNavigator';

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.textDefault,
      background: colors.surfaceBase,
      card: colors.surfaceBase,
      text: colors.textDefault,
      border: colors.strokeDivider,
      notification: colors.statusCritical,
    },
  };
}

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { requestedScreen, clearRequest } = useStore(useDependencies().screenRequestStore);

  useEffect(() => {
    if (!isReady || requestedScreen === null) return;
    if (requestedScreen === 'TripTracker') navigation.navigate('TripTracker', undefined, { pop: true });
    else navigation.navigate('Tabs', { screen: requestedScreen }, { pop: true });
    clearRequest();
  }, [clearRequest, isReady, navigation, requestedScreen]);

  return (
    <NavigationContainer ref={navigation} theme={buildNavigationTheme(theme)} onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  );
}
