import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabBar } from '@components/navigation/TabBar';
import { useGate } from '@hooks/useGate';
import { useSessionStore } from '@stores/session.store';

import { Guard } from './Guard';
import { tabRoutes } from './table';

const Tabs = createBottomTabNavigator();

/** On the web a covered tab stays in the page, where the keyboard would still walk through it. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const gate = useGate();
  // Until someone has signed in, a link to the staff tab may yet turn out to be theirs.
  const isMember = useSessionStore(({ profile }) => profile?.role === 'member');

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !gate && <TabBar {...props} />}
    >
      {tabRoutes
        .filter(({ audience }) => !(isMember && audience === 'staff'))
        .map(({ name, component, title, audience }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            // The door code is drawn ahead of time, so that it is one frame away from any tab.
            options={{ title: t(title), lazy: name !== 'Access' }}
            layout={({ children }) => (
              <TabScene>
                <Guard audience={audience}>{children}</Guard>
              </TabScene>
            )}
          />
        ))}
    </Tabs.Navigator>
  );
}
