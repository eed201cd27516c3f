import type { LocalDate } from '@center/core';
import { useState, type ReactElement } from 'react';

import { ActionTiles } from '@components/staff/ActionTiles';
import { ClassPicker } from '@components/staff/ClassPicker';
import { ManageCard } from '@components/staff/ManageCard';
import { StaffOffline } from '@components/staff/StaffOffline';
import { Card } from '@components/ui/Card';
import { ListHeader } from '@components/ui/ListHeader';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useRefreshTopics } from '@hooks/useRefreshTopics';
import { useToday } from '@hooks/useToday';
import { navigate } from '@routes/navigation';

export function StaffScreen(): ReactElement {
  const { t } = useWording();
  const refresh = useRefreshTopics('schedule', 'staff', 'posts');
  const today = useToday();
  // Until another day is chosen it follows today, for a reception computer that stays on overnight.
  const [otherDay, setOtherDay] = useState<LocalDate>();
  const day = otherDay ?? today;

  return (
    <Screen onRefresh={refresh}>
      <ListHeader icon="briefcase" title={t('staff.title')}>
        <ActionTiles
          tiles={[
            {
              icon: 'people',
              tone: 'info',
              label: t('desk.members.title'),
              onPress: () => navigate('Members'),
            },
            {
              icon: 'card',
              tone: 'success',
              label: t('staff.hub.sell'),
              onPress: () => navigate('DeskSale'),
            },
            {
              icon: 'add-circle',
              tone: 'brand',
              label: t('staff.editor.newTitle'),
              onPress: () => navigate('ClassEditor', { day }),
            },
            {
              icon: 'megaphone',
              tone: 'accent',
              label: t('staff.announce.title'),
              onPress: () => navigate('Announce'),
            },
          ]}
        />
      </ListHeader>
      <StaffOffline />
      <Card>
        <ClassPicker
          day={day}
          onDayChange={(next) => setOtherDay(next === today ? undefined : next)}
          onPick={(id) => navigate('Roster', { id })}
        />
      </Card>
      <ManageCard />
    </Screen>
  );
}
