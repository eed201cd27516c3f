import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CalendarFeedSheet } from '@components/booking/CalendarFeedSheet';
import { UpcomingBooking } from '@components/booking/UpcomingBooking';
import { ClassCard } from '@components/schedule/ClassCard';
import { LastUpdated } from '@components/schedule/LastUpdated';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { ListRow } from '@components/ui/ListRow';
import { ListScreen } from '@components/ui/ListScreen';
import { QueryView } from '@components/ui/QueryView';
import { Segmented } from '@components/ui/Segmented';
import { useWording } from '@contexts/Wording';
import { usePastBookings, useUpcomingBookings } from '@hooks/useMyBookings';
import { navigate } from '@routes/navigation';

export function MyBookingsScreen(): ReactElement {
  const { t } = useWording();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const [isSharing, setSharing] = useState(false);
  const queries = { upcoming: useUpcomingBookings(), past: usePastBookings() };
  const query = queries[when];
  const isPast = when === 'past';

  const tabs = [
    { value: 'upcoming', label: t('booking.mine.upcoming') },
    { value: 'past', label: t('booking.mine.past') },
  ] as const;
  const empty = (
    <EmptyState
      icon={isPast ? 'time' : 'bookmark'}
      title={t(isPast ? 'booking.mine.noPast' : 'booking.mine.noUpcoming')}
      hint={t(isPast ? 'booking.mine.noPastHint' : 'booking.mine.noUpcomingHint')}
      action={{ label: t('booking.mine.findClass'), onPress: () => navigate('Schedule') }}
    />
  );

  return (
    <GestureHandlerRootView>
      <ListScreen
        header={<DetailHeader title={t('booking.mine.title')} />}
        data={query.data}
        pages={isPast ? queries.past : undefined}
        onRefresh={query.refetch}
        renderItem={({ item }) =>
          isPast ? (
            <ClassCard dated session={item.session} booking={item} />
          ) : (
            <UpcomingBooking booking={item} />
          )
        }
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      >
        <Card>
          <Segmented
            label={t('booking.mine.title')}
            options={tabs}
            value={when}
            onChange={setWhen}
          />
          <ListRow
            icon="calendar"
            title={t('booking.feed.title')}
            subtitle={t('booking.feed.summary')}
            onPress={() => setSharing(true)}
          />
        </Card>
        <LastUpdated query={query} />
      </ListScreen>
      {isSharing && <CalendarFeedSheet onClose={() => setSharing(false)} />}
    </GestureHandlerRootView>
  );
}
