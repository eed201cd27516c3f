import type { ReactElement } from 'react';

import { useWording } from '@contexts/Wording';

import { Card } from './Card';
import { View } from './View';

/** A pulsing grey block. `className` gives it the size and corners of what it stands for. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-line animate-pulse ${className}`} />;
}

/** Stands for a list of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useWording();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-12 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-1/2 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-4 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
