import { MINUTE } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';
import { hasEnded } from '@utils/standing';

import { ClassList } from './ClassList';

const WORTH_FOLDING = 3;

/** A day's classes. In the evening, the morning's fold away so that what is next comes first. */
export function DayClasses({ sessions }: { sessions: ScheduledClass[] }): ReactElement {
  const { t } = useWording();
  const now = useNow(MINUTE);
  const [unfolded, setUnfolded] = useState(false);
  const earlier = sessions.findIndex((session) => !hasEnded(session, now));
  const isFolded = !unfolded && earlier >= WORTH_FOLDING;

  return (
    <View className="gap-2">
      {isFolded && (
        <Button
          compact
          variant="ghost"
          icon="chevron-up"
          label={t('schedule.showEarlier', { number: earlier })}
          onPress={() => setUnfolded(true)}
        />
      )}
      <ClassList sessions={isFolded ? sessions.slice(earlier) : sessions} />
    </View>
  );
}
