import type { ScheduledClass } from '@center/core/contracts';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSecondPass } from '@hooks/useSecondPass';

import { ClassCard } from './ClassCard';

const FIRST_SCREENFUL = 5;

interface Props {
  sessions: ScheduledClass[];
  onPress?: (id: string) => void;
}

/** Paints the cards in view first, and those below them right after. */
export function ClassList({ sessions, onPress }: Props): ReactElement {
  const length = useDeferredValue(sessions.length);
  const count = Math.max(useSecondPass(sessions[0]?.id ?? '') ? length : 0, FIRST_SCREENFUL);

  return (
    <View className="gap-3">
      {sessions.slice(0, count).map((session, index) => (
        // Cards keep no state, and rewriting one for another day costs less than building it.
        <ClassCard key={index} session={session} onPress={onPress} />
      ))}
    </View>
  );
}
