import type { ClassSession } from '@center/core/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useClassName } from '@hooks/useClassName';
import { navigate } from '@routes/navigation';

export function NextClassRow({ session }: { session: ClassSession }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <ListRow
        className="p-4"
        icon="time"
        tone="info"
        caption={t('access.nextClass')}
        title={useClassName(session)}
        onPress={() => navigate('ClassDetail', { id: session.id })}
      />
    </Card>
  );
}
