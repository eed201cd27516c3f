import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { View } from '@components/ui/View';
import { BLOCK_LINE_HEIGHT, type BlockFace } from '@utils/blockFace';

export interface BlockButtonProps {
  face: BlockFace;
  frame: { top: number; height: number; left: `${number}%`; width: `${number}%` };
  onPressIn: () => void;
  onPress: () => void;
}

export function BlockButton({ face, frame, ...handlers }: BlockButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={face.label}
      {...handlers}
      className="absolute items-center overflow-hidden rounded-[9px] border border-white pt-1.5 active:opacity-70"
      style={{ ...frame, backgroundColor: face.ground }}
    >
      <View className="absolute inset-x-0 top-0 h-[3px] flex-row">
        {face.edges.map((backgroundColor, index) => (
          <View key={index} className="flex-1" style={{ backgroundColor }} />
        ))}
      </View>
      {face.lines.map(({ text, color, bold, struck }, index) => (
        <Text
          key={index}
          numberOfLines={1}
          allowFontScaling={false}
          className={`font-sans text-[11px] ${bold ? 'font-bold' : ''} ${struck ? 'line-through' : ''}`}
          style={{ color, lineHeight: BLOCK_LINE_HEIGHT }}
        >
          {text}
        </Text>
      ))}
      {face.icon && <Icon {...face.icon} size={BLOCK_LINE_HEIGHT} />}
    </Pressable>
  );
}
