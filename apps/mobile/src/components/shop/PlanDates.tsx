import type { Period } from '@center/core';
import type { ReactElement } from 'react';

import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

export function PlanDates({ period }: { period: Period }): ReactElement {
  const { t, format } = useWording();
  return (
    <View className="bg-inset flex-row flex-wrap justify-between gap-x-3 rounded-2xl px-3.5 py-2.5">
      <Text variant="small">{t('shop.validity')}</Text>
      <Text variant="label">{format.dateRange(period.valid_from, period.valid_to)}</Text>
    </View>
  );
}
