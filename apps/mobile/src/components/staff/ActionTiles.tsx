import type { ReactElement } from 'react';

import type { IconName } from '@components/ui/Icon';
import { IconTile } from '@components/ui/IconTile';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import type { Tone } from '@constants/theme';

interface ActionTile {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

/** A row of shortcuts inside a card. */
export function ActionTiles({ tiles }: { tiles: ActionTile[] }): ReactElement {
  return (
    <View className="-mx-2 flex-row flex-wrap">
      {tiles.map(({ icon, tone, label, onPress }) => (
        <Touchable
          key={icon}
          onPress={onPress}
          className="grow basis-16 items-center gap-1 rounded-2xl px-0.5 py-1"
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="caption" weight="semibold" color="ink" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
