import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, View, type FlatListProps } from 'react-native';

import { colors, columns } from '@constants/theme';

import { PullToRefresh } from './PullToRefresh';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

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
        contentContainerClassName={`${columns.regular} grow gap-3 p-4`}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={children ? <View className="gap-3">{children}</View> : null}
        ListFooterComponent={
          pages?.isFetchingNextPage ? <ActivityIndicator aria-hidden color={colors.brand} /> : null
        }
        onEndReached={
          pages?.hasNextPage && !pages.isFetching ? () => void pages.fetchNextPage() : null
        }
        {...list}
      />
    </ScreenFrame>
  );
}
