import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CancelClassSheet } from '@components/timetable/CancelClassSheet';
import { EditClassForm } from '@components/timetable/EditClassForm';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useRoster } from '@hooks/useTimetable';
import type { ScreenProps } from '@routes/defineScreen';

export function EditClassScreen({ route }: ScreenProps<{ id: string }>): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const query = useRoster(route.params.id);
  const [isCancelling, setCancelling] = useState(false);
  // The form keeps the values that it starts with, so it waits for fresh ones.
  const roster = query.isFetchedAfterMount ? query.data : undefined;

  return (
    <>
      {roster?.session.status === 'scheduled' ? (
        <EditClassForm
          key={roster.session.id}
          roster={roster}
          onCancelClass={() => setCancelling(true)}
        />
      ) : (
        <Screen header={<DetailHeader title={t('staff.editor.editTitle')} />}>
          <QueryView query={{ ...query, data: roster }}>
            {({ session }) => (
              <EmptyState
                icon="close-circle"
                tone="danger"
                title={t('booking.status.cancelled')}
                hint={session.cancel_reason ?? undefined}
                action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
              />
            )}
          </QueryView>
        </Screen>
      )}
      {roster && isCancelling && (
        <CancelClassSheet roster={roster} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
