import { MINUTE } from '@center/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/ui/Text';
import { useFormat } from '@hooks/useFormat';
import { useNow } from '@hooks/useNow';

/** For a phone whose clock reads differently from the center's. */
export function ZoneNotice(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const time = useFormat().time(now);
  if (new Date(now).toTimeString().startsWith(time)) return null;

  return (
    <Text variant="caption" className="text-center">
      {t('schedule.centerTime', { time })}
    </Text>
  );
}
