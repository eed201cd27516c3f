import type { ClassSession } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { FormSheet } from '@components/ui/FormSheet';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useExtendSeries } from '@hooks/useTimetable';
import { showToast } from '@utils/toast';

import { USUAL_WEEKS, WeeksChoice } from './WeeksChoice';

interface Props {
  classId: string;
  onClose: () => void;
}

export function ExtendSheet({ classId, onClose }: Props): ReactElement {
  const { t, format } = useWording();
  const extend = useExtendSeries(classId);
  const [weeks, setWeeks] = useState(USUAL_WEEKS);

  function finish(added: ClassSession[]): void {
    const last = added.at(-1);
    if (last) showToast(t('staff.extend.done', { date: format.date(last.starts_at) }));
    onClose();
  }

  return (
    <FormSheet
      title={t('staff.extend.title')}
      error={extend.error}
      onClose={onClose}
      action={{
        label: t('staff.extend.confirm', { count: weeks }),
        loading: extend.isPending,
        onPress: () => extend.mutate(weeks, { onSuccess: finish }),
      }}
    >
      <Text color="muted">{t('staff.extend.about')}</Text>
      <WeeksChoice value={weeks} onChange={setWeeks} />
    </FormSheet>
  );
}
