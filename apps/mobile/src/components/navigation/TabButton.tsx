import type { Route } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Icon, type IconName } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { shadows } from '@constants/theme';

/** Six labels share 320 points, so they grow only a little with the reader's text size. */
const LABEL_SIZE = { fontSize: 11, lineHeight: 14 };
/** The curve overshoots, so that the disc springs back from a press. */
const SPRING =
  'scale-100 transition-transform duration-200 ease-[cubic-bezier(0.3,1.8,0.6,1)] group-active:scale-[0.85]';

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
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => onPress(route)}
      className="group shrink grow items-center gap-[3px] rounded-2xl pb-[8px] pt-[7px] min-[400px]:basis-0"
    >
      <View
        className={`h-[44px] w-[44px] items-center justify-center rounded-full ${SPRING} ${selected ? 'bg-brand' : ''}`}
        style={selected ? shadows.raised : undefined}
      >
        <Icon name={icon} size={23} color={selected ? 'white' : 'placeholder'} />
      </View>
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
