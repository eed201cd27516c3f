import type { ClassSession } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useWording } from '@contexts/Wording';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';

/** The way from a class in the schedule to its staff screens. Members see nothing. */
export function ClassStaffCard({
  session: { id, status },
}: {
  session: ClassSession;
}): ReactElement | null {
  const { t } = useWording();
  if (useMe().role !== 'staff' || status === 'cancelled') return null;
  return (
    <Card>
      <ListRow
        icon="clipboard"
        title={t('booking.staff.roster')}
        onPress={() => navigate('Roster', { id })}
      />
      <ListRow
        icon="create"
        tone="info"
        title={t('booking.staff.edit')}
        onPress={() => navigate('EditClass', { id })}
      />
    </Card>
  );
}
