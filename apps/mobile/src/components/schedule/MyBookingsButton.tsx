import type { ReactElement } from 'react';

import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useWording } from '@contexts/Wording';
import { useUpcomingBookings } from '@hooks/useMyBookings';
import { navigate } from '@routes/navigation';

export function MyBookingsButton(): ReactElement {
  const { t } = useWording();
  const number = useUpcomingBookings().data?.filter(({ status }) => status !== 'cancelled').length;

  return (
    <Touchable
      aria-label={number ? t('booking.mine.titleWithCount', { number }) : t('booking.mine.title')}
      onPress={() => navigate('MyBookings')}
      className="bg-brand-soft min-w-11 flex-row items-center justify-center gap-1.5 rounded-2xl px-3"
    >
      <Icon name="bookmark" size={18} color="brand-ink" />
      <Text variant="label" color="brand-ink" className="hidden sm:flex">
        {t('booking.mine.title')}
      </Text>
      {number ? (
        <Text variant="label" color="brand-ink">
          {number}
        </Text>
      ) : null}
    </Touchable>
  );
}
