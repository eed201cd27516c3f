import { MINUTE } from '@center/core';
import type { ReactElement } from 'react';

import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';

/** For a phone whose clock reads differently from the center's. */
export function ZoneNotice(): ReactElement | null {
  const { t } = useWording();
  const now = useNow(MINUTE);
  const time = useWording().format.time(now);
  if (new Date(now).toTimeString().startsWith(time)) return null;

  return (
    <Text variant="caption" className="text-center">
      {t('schedule.centerTime', { time })}
    </Text>
  );
}
