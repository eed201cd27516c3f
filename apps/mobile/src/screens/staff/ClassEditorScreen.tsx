import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';

import { ClassForm } from '@components/timetable/ClassForm';
import { DetailHeader } from '@components/ui/DetailHeader';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useCreateClasses } from '@hooks/useTimetable';
import type { ScreenProps } from '@routes/defineScreen';
import { returnTo } from '@routes/navigation';
import { serverNow } from '@stores/clock.store';
import { blankClass, requestOf } from '@utils/classForm';
import { showToast } from '@utils/toast';

export function ClassEditorScreen({
  route,
}: ScreenProps<{ day?: string } | undefined>): ReactElement {
  const { t } = useWording();
  const zone = useCenter().time_zone;
  const create = useCreateClasses();
  const [initial] = useState(() => blankClass(route.params?.day, serverNow(), zone));
  const [request_id] = useState(randomUUID);
  const firstId = create.data?.[0]?.id;

  useEffect(() => {
    if (firstId) returnTo('Roster', { id: firstId });
  }, [firstId]);

  return (
    <ClassForm
      header={<DetailHeader title={t('staff.editor.newTitle')} />}
      initial={initial}
      subject="new"
      save={create}
      onSubmit={(draft) =>
        create.mutate(
          { ...requestOf(draft), request_id },
          {
            onSuccess: ({ length }) => showToast(t('staff.editor.created', { count: length })),
          },
        )
      }
    />
  );
}
