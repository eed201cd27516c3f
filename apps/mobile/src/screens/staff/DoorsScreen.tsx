import { useState, type ReactElement } from 'react';

import { DoorKeyCard } from '@components/setup/DoorKeyCard';
import { NewDoorSheet } from '@components/setup/NewDoorSheet';
import { RevokeDoorDialog } from '@components/setup/RevokeDoorDialog';
import { SubmitBar } from '@components/staff/SubmitBar';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SERVER_ADDRESS } from '@configs/serverAddress';
import { useWording } from '@contexts/Wording';
import { useDoors, type KeyedDoor } from '@hooks/useSetup';
import { navigate } from '@routes/navigation';

export function DoorsScreen(): ReactElement {
  const { t, format } = useWording();
  const doors = useDoors();
  const [isAdding, setAdding] = useState(false);
  const [added, setAdded] = useState<KeyedDoor[]>([]);
  const [revoking, setRevoking] = useState<string>();

  return (
    <Screen
      header={<DetailHeader title={t('desk.doors.title')} />}
      footer={<SubmitBar icon="add" label={t('desk.doors.add')} onPress={() => setAdding(true)} />}
    >
      {added.map((door) => (
        <DoorKeyCard key={door.key} door={door} />
      ))}
      <QueryView query={doors}>
        {(all) => (
          <Card>
            {all.length === 0 && (
              <EmptyState
                icon="key"
                title={t('desk.doors.empty')}
                hint={t('desk.doors.emptyHint')}
              />
            )}
            {all.map(({ id, created_at }) => (
              <ListRow
                key={id}
                icon="key"
                tone="info"
                title={id}
                subtitle={format.date(created_at)}
                trailing={
                  <Button
                    compact
                    variant="danger"
                    label={t('desk.doors.revoke')}
                    aria-label={`${t('desk.doors.revoke')}: ${id}`}
                    onPress={() => setRevoking(id)}
                  />
                }
              />
            ))}
          </Card>
        )}
      </QueryView>
      <Card>
        <ListRow
          icon="scan"
          title={t('desk.doors.openReader')}
          subtitle={t('desk.doors.readerHint', { link: `${SERVER_ADDRESS}/app/door` })}
          onPress={() => navigate('DoorKiosk')}
        />
      </Card>
      {isAdding && (
        <NewDoorSheet
          onAdded={(door) => setAdded([door, ...added])}
          onClose={() => setAdding(false)}
        />
      )}
      {revoking && (
        <RevokeDoorDialog
          door={revoking}
          onRevoked={() => setAdded(added.filter(({ id }) => id !== revoking))}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Screen>
  );
}
