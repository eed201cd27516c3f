import type { ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { useClockStore } from '@stores/clock.store';

interface Props {
  query: { dataUpdatedAt: number; isError: boolean };
}

/** Says how old the data on screen is, whenever it cannot be renewed. */
export function LastUpdated({ query: { dataUpdatedAt, isError } }: Props): ReactElement | null {
  const { t, format } = useWording();
  const online = useOnline();
  const updatedAt = dataUpdatedAt + useClockStore((clock) => clock.offset ?? 0);
  if (dataUpdatedAt === 0 || (online && !isError)) return null;

  const age = t('schedule.lastUpdated', {
    day: format.shortDate(updatedAt),
    time: format.time(updatedAt),
  });
  return (
    <Banner icon="cloud-offline" message={online ? age : `${t('booking.note.offline')} ${age}`} />
  );
}
