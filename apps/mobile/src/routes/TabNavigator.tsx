import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@components/navigation/TabBar';
import { TabScene } from '@components/navigation/TabScene';
import { useWording } from '@contexts/Wording';
import { useGate } from '@hooks/useGate';
import { useSessionStore } from '@stores/session.store';

import { Guard } from './Guard';
import { tabRoutes } from './table';

const Tabs = createBottomTabNavigator();

/** The tabs that people reach for soonest are drawn ahead first. */
const DRAWING_ORDER = ['Access', 'Schedule', 'Home', 'Staff', 'Community', 'Profile'];

export function TabNavigator(): ReactElement {
  const { t } = useWording();
  const gate = useGate();
  // Until someone has signed in, a link to the staff tab may yet turn out to be theirs.
  const isMember = useSessionStore(({ profile }) => profile?.role === 'member');

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={(props) => !gate && <TabBar {...props} />}
    >
      {tabRoutes
        .filter(({ audience }) => !(isMember && audience === 'staff'))
        .map(({ name, component, title, audience }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title) }}
            layout={({ children }) => (
              <TabScene turn={DRAWING_ORDER.indexOf(name)}>
                <Guard audience={audience}>{children}</Guard>
              </TabScene>
            )}
          />
        ))}
    </Tabs.Navigator>
  );
}
