import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { colors } from '@constants/theme';
import { usePullToRefresh } from '@hooks/usePullToRefresh';

export interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactElement {
  const [refreshing, start] = usePullToRefresh(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={start}
      tintColor={colors.brand}
      colors={[colors.brand]}
      {...rest}
    />
  );
}
