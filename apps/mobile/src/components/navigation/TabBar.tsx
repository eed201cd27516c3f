import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import type { IconName } from '@components/ui/Icon';
import { View } from '@components/ui/View';
import { columns, shadows } from '@constants/theme';

import { TabButton } from './TabButton';

const ICONS: Record<string, IconName> = {
  Home: 'home',
  Schedule: 'calendar',
  Access: 'qr-code',
  Community: 'people',
  Profile: 'person-circle',
  Staff: 'briefcase',
};

/** Each tab is labelled with its screen's `title`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const open = useCallback(
    ({ key, name, params }: Route<string>) => {
      const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!press.defaultPrevented) navigation.navigate(name, params);
    },
    [navigation],
  );

  return (
    <View className="bg-white" style={[shadows.bar, { paddingBottom: insets.bottom }]}>
      <ChoiceGroup role="tablist" className={`${columns.regular} flex-row px-1`}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            icon={ICONS[route.name] ?? 'ellipse'}
            label={descriptors[route.key]?.options.title ?? route.name}
            selected={index === state.index}
            onPress={open}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
}
