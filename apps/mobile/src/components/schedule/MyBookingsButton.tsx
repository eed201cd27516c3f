import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { shadows } from '@constants/theme';
import { useUpcomingBookings } from '@hooks/useMyBookings';
import { navigate } from '@routes/navigation';

export function MyBookingsButton(): ReactElement {
  const { t } = useTranslation();
  const number = useUpcomingBookings().data?.filter(({ status }) => status !== 'cancelled').length;

  return (
    <Touchable
      aria-label={number ? t('booking.mine.titleWithCount', { number }) : t('booking.mine.title')}
      onPress={() => navigate('MyBookings')}
      className="bg-ink max-w-full flex-row items-center gap-2 rounded-full px-4 py-3"
      style={shadows.overlay}
    >
      <Icon name="bookmark" size={18} color="white" />
      <Text variant="label" color="white" className="shrink">
        {t('booking.mine.title')}
        {number ? ` · ${number}` : ''}
      </Text>
    </Touchable>
  );
}
