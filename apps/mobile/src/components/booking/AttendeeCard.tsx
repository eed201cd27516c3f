import { MINUTE } from '@center/core';
import type { ClassDetail, ScheduledClass } from '@center/core/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Pill } from '@components/ui/Pill';
import { QueryView } from '@components/ui/QueryView';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';
import { useOnline } from '@hooks/useOnline';
import { navigate } from '@routes/navigation';
import { hasEnded } from '@utils/standing';

import { AttendeeRows } from './AttendeeRows';

const SKELETON_ROWS = 3;

interface Props {
  session: ScheduledClass;
  detail: UseQueryResult<ClassDetail>;
}

export function AttendeeCard({ session, detail }: Props): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const isPast = hasEnded(session, useNow(MINUTE));
  const taken = session.capacity - session.spots_left;

  const skeleton = Array.from({ length: Math.min(taken, SKELETON_ROWS) }, (_, index) => (
    <View key={index} className="flex-row items-center gap-3">
      <Skeleton className="h-[40px] w-[40px] rounded-full" />
      <Skeleton className="h-4 w-1/3 rounded-full" />
    </View>
  ));

  function people({ can_see_attendees, attendees }: ClassDetail): ReactElement {
    if (!can_see_attendees) {
      return (
        <>
          <Text variant="small">{t('booking.attendees.locked')}</Text>
          <Button
            compact
            variant="secondary"
            icon="bag"
            label={t('booking.attendees.shop')}
            disabled={!online}
            onPress={() => navigate('Shop')}
          />
        </>
      );
    }
    if (attendees.length === 0) return <Text variant="small">{t('booking.attendees.none')}</Text>;
    return <AttendeeRows attendees={attendees} />;
  }

  return (
    <Card>
      <SectionTitle
        title={t(isPast ? 'booking.attendees.titlePast' : 'booking.attendees.title')}
        trailing={<Pill label={String(taken)} />}
      />
      {detail.data || online ? (
        <QueryView query={detail} skeleton={skeleton}>
          {people}
        </QueryView>
      ) : (
        <Text variant="small">{t('booking.attendees.offline')}</Text>
      )}
      {session.waitlist_count > 0 && (
        <View className="border-line flex-row items-center gap-2 border-t pt-3">
          <Icon name="hourglass" size={18} color="warning-ink" />
          <Text variant="label" color="warning-ink" className="flex-1">
            {t('booking.attendees.waiting', { count: session.waitlist_count })}
          </Text>
        </View>
      )}
    </Card>
  );
}
