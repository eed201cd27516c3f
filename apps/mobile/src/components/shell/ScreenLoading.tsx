import type { ReactElement } from 'react';

import { Screen } from '@components/ui/Screen';
import { SkeletonCards } from '@components/ui/Skeleton';

export function ScreenLoading(): ReactElement {
  return (
    <Screen>
      <SkeletonCards />
    </Screen>
  );
}
