import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { QueryView } from '@components/ui/QueryView';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useTrainingStats } from '@hooks/useDashboard';

const TILES = [
  { stat: 'streak', icon: 'flame', color: 'warning', ground: 'bg-warning-soft/50' },
  { stat: 'total_classes', icon: 'ribbon', color: 'info', ground: 'bg-info-soft/50' },
  { stat: 'training_days_this_month', icon: 'calendar', color: 'brand', ground: 'bg-brand-wash' },
] as const;

export function StatTiles(): ReactElement {
  const { t } = useWording();
  return (
    <Card flush className="p-3">
      <QueryView query={useTrainingStats()} skeleton={<Skeleton className="h-[104px]" />}>
        {(stats) => (
          <View className="flex-row flex-wrap gap-2">
            {TILES.map(({ stat, icon, color, ground }) => (
              <View
                key={stat}
                accessible
                className={`grow basis-20 items-center rounded-2xl px-1.5 py-3 ${ground}`}
              >
                <Icon name={icon} size={26} color={color} />
                <Text testID={`stat-${stat}`} variant="display" color={color}>
                  {stats[stat]}
                </Text>
                <Text variant="caption" className="text-center">
                  {t(`home.stat.${stat}`, { count: stats[stat] })}
                </Text>
              </View>
            ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}
