import type { ScheduledClass } from '@center/core/contracts';
import type { ComponentProps, ReactElement } from 'react';

import { Occupancy } from '@components/schedule/Occupancy';
import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';

interface FactProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  name: string;
  value: string;
}

/** Takes half of the row, or a row of its own where its value would wrap in that half. */
function Fact({ name, value, ...tile }: FactProps): ReactElement {
  return (
    <View className="bg-inset min-w-[48%] max-w-full grow flex-row items-center gap-3 rounded-2xl p-2">
      <IconTile {...tile} />
      <View className="shrink">
        <Text variant="caption">{name}</Text>
        <Text variant="strong">{value}</Text>
      </View>
    </View>
  );
}

export function ClassFacts({ session }: { session: ScheduledClass }): ReactElement {
  const { t } = useWording();
  const { color } = useDisciplineLook()(session.discipline_id);

  return (
    <Card>
      {session.description ? <Text color="muted">{session.description}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        <Fact icon="person" tone="info" name={t('booking.coach')} value={session.coach_name} />
        <Fact icon="location" tone="accent" name={t('booking.room')} value={session.room} />
      </View>
      {session.status === 'scheduled' && <Occupancy session={session} color={color} />}
    </Card>
  );
}
