import type { ReactElement } from 'react';

import { BookedClassCard } from '@components/schedule/BookedClassCard';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SkeletonCards } from '@components/ui/Skeleton';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useTrainingStats } from '@hooks/useDashboard';
import { useNextBooking, useUpcomingBookings } from '@hooks/useMyBookings';
import { navigate } from '@routes/navigation';

function NothingBooked(): ReactElement {
  const { t } = useWording();
  const { data, isPending } = useTrainingStats();
  if (isPending) return <SkeletonCards count={1} />;
  return (
    <Card>
      <ListRow
        testID="nothing-booked"
        icon="calendar"
        title={t(data?.total_classes === 0 ? 'home.firstClass' : 'home.nothingBooked')}
        onPress={() => navigate('Schedule')}
      />
    </Card>
  );
}

export function NextClass(): ReactElement {
  const { t } = useWording();
  const next = useNextBooking();

  return (
    <>
      <SectionTitle
        title={t('home.nextClass')}
        trailing={
          <View className="-my-2.5">
            <IconButton
              icon="list"
              variant="plain"
              label={t('booking.mine.title')}
              onPress={() => navigate('MyBookings')}
            />
          </View>
        }
      />
      <QueryView query={useUpcomingBookings()} skeleton={<SkeletonCards count={1} />}>
        {() => (next ? <BookedClassCard booking={next} /> : <NothingBooked />)}
      </QueryView>
    </>
  );
}
