import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components/ui/Banner';
import { useFormat } from '@hooks/useFormat';
import { useOnline } from '@hooks/useOnline';

interface Props {
  query: { dataUpdatedAt: number; isError: boolean };
}

/** Says how old the data on screen is, whenever it cannot be renewed. */
export function LastUpdated({ query: { dataUpdatedAt, isError } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (dataUpdatedAt === 0 || (online && !isError)) return null;

  const age = t('schedule.lastUpdated', {
    day: format.shortDate(dataUpdatedAt),
    time: format.time(dataUpdatedAt),
  });
  return (
    <Banner icon="cloud-offline" message={online ? age : `${t('booking.note.offline')} ${age}`} />
  );
}
