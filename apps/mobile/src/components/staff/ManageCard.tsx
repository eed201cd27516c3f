import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { useWording } from '@contexts/Wording';
import { useDeletionQueue } from '@hooks/useMembers';
import { useFlaggedPosts } from '@hooks/useModeration';
import { navigate } from '@routes/navigation';

function WaitingWork({ count = 0 }: { count?: number }): ReactElement | null {
  return count > 0 ? <Pill tone="danger" label={String(count)} /> : null;
}

export function ManageCard(): ReactElement {
  const { t } = useWording();
  const deletions = useDeletionQueue().data;
  const reported = useFlaggedPosts('reported').data;

  return (
    <Card>
      <ListRow
        icon="enter"
        tone="success"
        title={t('desk.entries.title')}
        onPress={() => navigate('Entries')}
      />
      <ListRow
        icon="flag"
        tone="warning"
        title={t('community.review.title')}
        trailing={<WaitingWork count={reported?.length} />}
        onPress={() => navigate('PostReview')}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title={t('desk.deletions.title')}
        trailing={<WaitingWork count={deletions?.length} />}
        onPress={() => navigate('Deletions')}
      />
      <ListRow
        icon="pricetags"
        tone="accent"
        title={t('desk.catalog.title')}
        onPress={() => navigate('Catalog')}
      />
      <ListRow
        icon="key"
        tone="info"
        title={t('desk.doors.title')}
        onPress={() => navigate('Doors')}
      />
    </Card>
  );
}
