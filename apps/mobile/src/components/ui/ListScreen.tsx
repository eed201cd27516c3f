import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  InteractionManager,
  Platform,
  type FlatListProps,
} from 'react-native';

import { colors, columns } from '@constants/theme';

import { PullToRefresh } from './PullToRefresh';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { View } from './View';

// With a deadline, react-native-web adds rows on a timer. Without one it waits for the browser to
// be idle, which it is not while someone scrolls against the end of the list.
if (Platform.OS === 'web') InteractionManager.setDeadline(5);

/** As a flex column, a browser would lay out all the rows again for each one that is added. */
const ROWS = 'web:block';

interface Props<Item> extends FrameProps, Omit<FlatListProps<Item>, 'onRefresh'> {
  /** What stands above the rows and scrolls with them, such as a `ListHeader`. */
  children?: ReactNode;
  /** An infinite query, whose next page is fetched as the end comes near. */
  pages?: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => Promise<unknown>;
  };
  onRefresh?: () => Promise<unknown>;
}

/** Not a flex gap: with an offset that falls between two rows, the list starts again from its first. */
function RowGap(): ReactElement {
  return <View className="h-3" />;
}

/** A `Screen` whose content is a virtualised list. */
export function ListScreen<Item>({
  header,
  footer,
  testID,
  children,
  pages,
  onRefresh,
  ...list
}: Props<Item>): ReactElement {
  return (
    <ScreenFrame header={header} footer={footer} testID={testID}>
      <FlatList
        contentContainerClassName={`${columns.regular} grow p-4 ${list.data?.length ? ROWS : ''}`}
        ItemSeparatorComponent={RowGap}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={children ? <View className="gap-3 pb-3">{children}</View> : null}
        ListFooterComponent={
          pages?.isFetchingNextPage ? (
            <ActivityIndicator className="mt-3" aria-hidden color={colors.brand} />
          ) : null
        }
        onEndReached={
          pages?.hasNextPage && !pages.isFetching ? () => void pages.fetchNextPage() : null
        }
        {...list}
      />
    </ScreenFrame>
  );
}
