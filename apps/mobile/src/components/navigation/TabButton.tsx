import type { Route } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Animated, Platform, Pressable, View } from 'react-native';

import { Icon, type IconName } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { shadows } from '@constants/theme';

/** Six labels share 320 points, so they grow only a little with the reader's text size. */
const LABEL_SIZE = { fontSize: 11, lineHeight: 14 };

interface Props {
  route: Route<string>;
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: (route: Route<string>) => void;
}

export const TabButton = memo(function TabButton({
  route,
  icon,
  label,
  selected,
  onPress,
}: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));

  function springTo(toValue: number): void {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.spring(scale, { toValue, speed: 30, bounciness: 12, useNativeDriver }).start();
  }

  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={() => onPress(route)}
      onPressIn={() => springTo(0.85)}
      onPressOut={() => springTo(1)}
      className="web:select-none shrink grow items-center gap-[3px] rounded-2xl pb-[8px] pt-[7px] min-[400px]:basis-0"
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <View
          className={`h-[44px] w-[44px] items-center justify-center rounded-full ${selected ? 'bg-brand' : ''}`}
          style={selected ? shadows.raised : undefined}
        >
          <Icon name={icon} size={23} color={selected ? 'white' : 'placeholder'} />
        </View>
      </Animated.View>
      <Text
        weight="semibold"
        color={selected ? 'brand' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={LABEL_SIZE}
      >
        {label}
      </Text>
    </Pressable>
  );
});
