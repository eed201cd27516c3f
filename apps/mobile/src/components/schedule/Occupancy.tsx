import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

interface Props {
  session: ScheduledClass;
  color: string;
  /** What stands before the bar. */
  children?: ReactNode;
}

/** The bar fills as places are taken; the words count those left. */
export function Occupancy({ session, color, children }: Props): ReactElement {
  const { t } = useWording();
  const { capacity, spots_left: free } = session;
  return (
    <View className="flex-row items-center gap-2.5">
      {children}
      <View className="bg-line h-2 min-w-6 flex-1 rounded-full">
        <View
          className="h-2 rounded-full"
          style={{ width: `${100 - (100 * free) / capacity}%`, backgroundColor: color }}
        />
      </View>
      <Text variant="label" weight="bold" className="shrink text-right">
        {t('schedule.free', { free, capacity })}
      </Text>
    </View>
  );
}
