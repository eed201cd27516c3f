import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, shadows } from '@constants/theme';
import { usePullToRefresh } from '@hooks/usePullToRefresh';

import type { PullToRefreshProps } from './PullToRefresh';
import { View } from './View';

const PULL_DISTANCE = 80;
const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** react-native-web's RefreshControl does nothing, and an installed web app has no reload button. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps): ReactElement {
  const [refreshing, start] = usePullToRefresh(onRefresh);
  const [pulled, setPulled] = useState(false);
  const startY = useRef(Infinity);

  function begin({ currentTarget, touches }: TouchEvent): void {
    const isAtTop = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = isAtTop && touches[0] ? touches[0].clientY : Infinity;
  }

  function follow({ touches }: TouchEvent): void {
    setPulled((touches[0]?.clientY ?? 0) - startY.current > PULL_DISTANCE);
  }

  function release(): void {
    if (pulled) start();
    setPulled(false);
  }

  return (
    <div style={FILL} onTouchStart={begin} onTouchMove={follow} onTouchEnd={release}>
      {children}
      {(pulled || refreshing) && (
        <View
          className="absolute top-3 self-center rounded-full bg-white p-2"
          style={shadows.overlay}
        >
          <ActivityIndicator aria-hidden color={colors.brand} />
        </View>
      )}
    </div>
  );
}
