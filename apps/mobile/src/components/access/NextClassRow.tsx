import type { BookedClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useWording } from '@contexts/Wording';
import { useClassName } from '@hooks/useClassName';
import { navigate } from '@routes/navigation';

export function NextClassRow({ booking }: { booking: BookedClass }): ReactElement {
  const { t } = useWording();
  const { session, waitlist_pos: position } = booking;
  return (
    <Card flush>
      <ListRow
        className="p-4"
        icon={position ? 'hourglass' : 'time'}
        tone={position ? 'warning' : 'info'}
        caption={position ? t('access.nextWaiting', { position }) : t('access.nextClass')}
        title={useClassName(session)}
        onPress={() => navigate('ClassDetail', { id: session.id })}
      />
    </Card>
  );
}
