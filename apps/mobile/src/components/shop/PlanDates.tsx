import type { Period } from '@center/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@components/ui/Text';
import { useFormat } from '@hooks/useFormat';

export function PlanDates({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="bg-inset flex-row flex-wrap justify-between gap-x-3 rounded-2xl px-3.5 py-2.5">
      <Text variant="small">{t('shop.validity')}</Text>
      <Text variant="label">{format.dateRange(period.valid_from, period.valid_to)}</Text>
    </View>
  );
}
