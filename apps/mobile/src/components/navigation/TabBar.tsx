import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import type { IconName } from '@components/ui/Icon';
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
  return (
    <View className="bg-white" style={[shadows.bar, { paddingBottom: insets.bottom }]}>
      <ChoiceGroup role="tablist" className={`${columns.regular} flex-row px-1`}>
        {state.routes.map(({ key, name, params }, index) => (
          <TabButton
            key={key}
            icon={ICONS[name] ?? 'ellipse'}
            label={descriptors[key]?.options.title ?? name}
            selected={index === state.index}
            onPress={() => {
              const press = navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              if (!press.defaultPrevented) navigation.navigate(name, params);
            }}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
}
