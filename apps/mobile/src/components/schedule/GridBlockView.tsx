import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { Icon } from '@components/ui/Icon';
import type { BlockFace } from '@utils/blockFace';
import type { GridBlock } from '@utils/weekLayout';

const LINE_HEIGHT = 14;
const DAY_WIDTH = 100 / 7;

// A week has up to 150 of these, so they are made of as few and as plain parts as will do.
const styles = StyleSheet.create({
  line: { fontSize: 11, lineHeight: LINE_HEIGHT, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});

interface Props {
  block: GridBlock<ScheduledClass>;
  face: BlockFace;
  onPress: () => void;
}

export function GridBlockView({ block, face, onPress }: Props): ReactElement {
  const { day, lane, lanes, top, height } = block;
  const room = Math.floor((height - 10) / LINE_HEIGHT) - (face.icon ? 1 : 0);

  return (
    <Pressable
      role="button"
      aria-label={face.label}
      onPress={onPress}
      className="absolute rounded-lg p-px active:opacity-70"
      style={{
        top,
        height,
        left: `${(day + lane / lanes) * DAY_WIDTH}%`,
        width: `${DAY_WIDTH / lanes}%`,
      }}
    >
      <View
        className="flex-1 items-center overflow-hidden rounded-lg border-t-[3px] px-px pt-[3px]"
        style={{ backgroundColor: face.ground, borderColor: face.edge }}
      >
        {face.lines.slice(0, room).map((line, index) => (
          <Text
            key={index}
            numberOfLines={1}
            allowFontScaling={false}
            className={`font-sans ${line.bold ? 'font-bold' : ''}`}
            style={[styles.line, line.struck && styles.struck, { color: line.color }]}
          >
            {line.text}
          </Text>
        ))}
        {face.icon && <Icon name={face.icon.name} color={face.icon.color} size={LINE_HEIGHT + 1} />}
      </View>
    </Pressable>
  );
}
