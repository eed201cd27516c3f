import type { ScheduledClass } from '@center/core/contracts';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { BLOCK_LINE_HEIGHT, blockFace, type FaceContext } from '@utils/blockFace';
import type { GridBlock } from '@utils/weekLayout';

const DAY_WIDTH = 100 / 7;

// A week has up to 150 of these, so they are made of as few and as plain parts as will do.
const styles = StyleSheet.create({
  line: { fontSize: 11, lineHeight: BLOCK_LINE_HEIGHT, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});

interface Props {
  block: GridBlock<ScheduledClass>;
  context: FaceContext;
  onPress: (block: GridBlock<ScheduledClass>) => void;
}

export const GridBlockView = memo(function GridBlockView({
  block,
  context,
  onPress,
}: Props): ReactElement {
  const face = blockFace(block, context);
  const { day, lane, lanes, top, height } = block;
  const left = (day + lane / lanes) * DAY_WIDTH;

  return (
    <Pressable
      role="button"
      aria-label={face.label}
      onPress={() => onPress(block)}
      className="absolute items-center overflow-hidden rounded-[9px] border border-white pt-[6px] active:opacity-70"
      style={{
        top,
        height,
        left: `${left}%`,
        width: `${DAY_WIDTH / lanes}%`,
        backgroundColor: face.ground,
      }}
    >
      {face.edges.map((backgroundColor, index, { length }) => (
        <View
          key={index}
          className="absolute right-0 top-0 h-[3px]"
          style={{ left: `${(100 * index) / length}%`, backgroundColor }}
        />
      ))}
      {face.lines.map((line, index) => (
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
      {face.icon && <Icon name={face.icon.name} color={face.icon.color} size={BLOCK_LINE_HEIGHT} />}
    </Pressable>
  );
});
