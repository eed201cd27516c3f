import type { AccessEvent } from '@center/core/contracts';
import { memo, type ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { useWording } from '@contexts/Wording';
import { navigate } from '@routes/navigation';

interface Props {
  entry: AccessEvent;
  now: number;
}

export const EntryCard = memo(function EntryCard({ entry, now }: Props): ReactElement {
  const { t, format } = useWording();
  const { member, at, door_id, reason } = entry;

  return (
    <Card
      flush
      className="px-4 py-3"
      onPress={() => navigate('MemberFile', { id: entry.profile_id })}
    >
      <ListRow
        leading={<Avatar name={member.display_name} url={member.avatar_url} />}
        title={member.display_name ?? t('common.member')}
        subtitle={[
          format.relativeDay(at, now),
          format.time(at),
          door_id ?? t('desk.entries.byHand'),
        ].join(' · ')}
        trailing={
          <Pill
            tone={reason ? 'danger' : 'success'}
            label={t(`desk.entries.result.${reason ?? 'granted'}`)}
          />
        }
      />
    </Card>
  );
});
