import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { startTransition, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Scene } from '@components/navigation/Scene';
import { MemberServices } from '@components/shell/MemberServices';
import { colors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useGate } from '@hooks/useGate';
import { useSessionStore } from '@stores/session.store';

import { Guard } from './Guard';
import { linking } from './linking';
import { navigationRef } from './navigation';
import { stackRoutes } from './table';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.canvas, primary: colors.brand },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // Hiding what lies underneath is then left to `Scene`.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function RootNavigator(): ReactElement {
  const { t } = useWording();
  const center = useCenter();
  const gate = useGate();
  const memberId = useSessionStore(({ profile }) => profile?.id);
  const [canNavigate, setCanNavigate] = useState(false);

  function pageTitle(screenTitle?: string, routeName?: string): string {
    const isPublic = stackRoutes.find(({ name }) => name === routeName)?.audience === 'public';
    const title = gate && !isPublic ? t(`navigation.gate.${gate}`) : screenTitle;
    return title ? `${title} · ${center.name}` : center.name;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: (options, route) => pageTitle(options?.title, route?.name) }}
      // The first screen is painted before the background work begins.
      onReady={() => startTransition(() => setCanNavigate(true))}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          layout={({ children }) => <Scene>{children}</Scene>}
        />
        {stackRoutes.map(({ name, component, title, audience }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title) }}
            layout={({ children }) => (
              <Scene>
                <Guard audience={audience}>{children}</Guard>
              </Scene>
            )}
          />
        ))}
      </Stack.Navigator>
      {canNavigate && !gate && <MemberServices key={memberId} />}
    </NavigationContainer>
  );
}
