import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { columns } from '@constants/theme';

import { PullToRefresh } from './PullToRefresh';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { View } from './View';

interface Props extends FrameProps {
  children: ReactNode;
  /** Without scrolling, the column fills the screen's height. */
  scroll?: boolean;
  wide?: boolean;
  /** The children, by index, that stay at the top once scrolled there. */
  sticky?: number[];
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
}

/** A centred column with the gutter and a gap between children. Long lists use `ListScreen`. */
export function Screen({
  children,
  scroll = true,
  wide,
  sticky,
  scrollRef,
  onRefresh,
  ...frame
}: Props): ReactElement {
  const column = `${wide ? columns.wide : columns.regular} gap-3 p-4`;
  return (
    <ScreenFrame {...frame}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          stickyHeaderIndices={sticky}
          contentContainerClassName={`${column} grow`}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={`${column} flex-1`}>{children}</View>
      )}
    </ScreenFrame>
  );
}
