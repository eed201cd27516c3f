import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Occupancy } from '@components/schedule/Occupancy';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';

const INSET = 'max-w-full grow basis-36 rounded-2xl bg-inset p-2';

export function ClassFacts({ session }: { session: ScheduledClass }): ReactElement {
  const { t } = useWording();
  const { color } = useDisciplineLook()(session.discipline_id);

  return (
    <Card>
      {session.description ? <Text color="muted">{session.description}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        <ListRow
          className={INSET}
          icon="person"
          tone="info"
          caption={t('booking.coach')}
          title={session.coach_name}
        />
        <ListRow
          className={INSET}
          icon="location"
          tone="accent"
          caption={t('booking.room')}
          title={session.room}
        />
      </View>
      {session.status === 'scheduled' && <Occupancy session={session} color={color} />}
    </Card>
  );
}
