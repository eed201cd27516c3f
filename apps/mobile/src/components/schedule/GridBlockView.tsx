import type { ScheduledClass } from '@center/core/contracts';
import { memo, type ReactElement } from 'react';

import { prefetchClass } from '@hooks/useSchedule';
import { blockFace, type FaceContext } from '@utils/blockFace';
import type { GridBlock } from '@utils/weekLayout';

import { BlockButton } from './BlockButton';

const DAY_WIDTH = 100 / 7;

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
  const { classes, day, lane, lanes, top, height } = block;
  return (
    <BlockButton
      face={blockFace(block, context)}
      frame={{
        top,
        height,
        left: `${(day + lane / lanes) * DAY_WIDTH}%`,
        width: `${DAY_WIDTH / lanes}%`,
      }}
      onPressIn={() => classes.length === 1 && prefetchClass(classes[0].id)}
      onPress={() => onPress(block)}
    />
  );
});
