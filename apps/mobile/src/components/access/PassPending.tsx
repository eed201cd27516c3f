import type { ReactElement } from 'react';

import { ErrorState } from '@components/ui/ErrorState';
import { Skeleton } from '@components/ui/Skeleton';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useAccessSync } from '@hooks/useAccess';

/** Seen only between a sign-in and the first answer about the member's passes. */
export function PassPending(): ReactElement {
  const { t } = useWording();
  const { error, refetch } = useAccessSync();
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="items-center py-10">
      <Skeleton className="h-56 w-56 rounded-2xl" />
    </View>
  );
}
