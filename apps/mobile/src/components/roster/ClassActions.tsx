import type { Roster } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { ActionTiles } from '@components/staff/ActionTiles';
import { CancelClassSheet } from '@components/timetable/CancelClassSheet';
import { ExtendSheet } from '@components/timetable/ExtendSheet';
import { Banner } from '@components/ui/Banner';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { navigate } from '@routes/navigation';

export function ClassActions({ roster }: { roster: Roster }): ReactElement {
  const { t } = useWording();
  const [sheet, setSheet] = useState<'extend' | 'cancel'>();
  const { id, discipline_id, coach_name, room, level, status, cancel_reason } = roster.session;
  const { color } = useDisciplineLook()(discipline_id);
  const close = (): void => setSheet(undefined);

  return (
    <Card stripe={color}>
      <Text variant="label" className="pt-1 text-center">
        {[coach_name, room, t(`common.level.${level}`)].join(' · ')}
      </Text>
      {status === 'cancelled' ? (
        <Banner
          tone="danger"
          message={t('staff.cancel.because', { reason: cancel_reason ?? '' })}
        />
      ) : (
        <ActionTiles
          tiles={[
            {
              icon: 'create',
              tone: 'info',
              label: t('common.edit'),
              onPress: () => navigate('EditClass', { id }),
            },
            {
              icon: 'megaphone',
              tone: 'accent',
              label: t('staff.announce.title'),
              onPress: () => navigate('Announce', { classId: id }),
            },
            {
              icon: 'repeat',
              tone: 'brand',
              label: t('staff.extend.title'),
              onPress: () => setSheet('extend'),
            },
            {
              icon: 'close-circle',
              tone: 'danger',
              label: t('staff.cancel.title'),
              onPress: () => setSheet('cancel'),
            },
          ]}
        />
      )}
      {sheet === 'extend' && <ExtendSheet classId={id} onClose={close} />}
      {sheet === 'cancel' && <CancelClassSheet roster={roster} onClose={close} />}
    </Card>
  );
}
