import type { Route } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';

import { Icon, type IconName } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { shadows } from '@constants/theme';

/** Six labels share 320 points, so they grow only a little with the reader's text size. */
const LABEL_SIZE = { fontSize: 11, lineHeight: 14 };
/** Off a browser's main thread, as `Animated` is off a phone's. The curve overshoots. */
const WEB_SPRING =
  'web:transition-transform web:duration-200 web:ease-[cubic-bezier(0.3,1.8,0.6,1)] web:[button:active_&]:[transform:scale(0.85)]';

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
    if (Platform.OS === 'web') return;
    Animated.spring(scale, { toValue, speed: 30, bounciness: 12, useNativeDriver: true }).start();
  }

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => onPress(route)}
      onPressIn={() => springTo(0.85)}
      onPressOut={() => springTo(1)}
      className="shrink grow items-center gap-[3px] rounded-2xl pb-[8px] pt-[7px] min-[400px]:basis-0"
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <View
          className={`h-[44px] w-[44px] items-center justify-center rounded-full ${WEB_SPRING} ${selected ? 'bg-brand' : ''}`}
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
    </Touchable>
  );
});
