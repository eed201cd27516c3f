import type { ScheduledClass } from '@center/core/contracts';
import { useDeferredValue, type ReactElement } from 'react';

import { View } from '@components/ui/View';

import { ClassCard } from './ClassCard';

const FIRST_SCREENFUL = 5;

interface Props {
  sessions: ScheduledClass[];
  onPress?: (id: string) => void;
}

/** Paints the cards in view first, and those below them right after. */
export function ClassList({ sessions, onPress }: Props): ReactElement {
  const later = useDeferredValue(sessions, []);
  const isSameList = later[0]?.id === sessions[0]?.id;
  const below = isSameList ? later.slice(FIRST_SCREENFUL, sessions.length) : [];

  return (
    <View className="gap-3">
      {[...sessions.slice(0, FIRST_SCREENFUL), ...below].map((session, index) => (
        // Cards keep no state, and rewriting one for another day costs less than building it.
        <ClassCard key={index} session={session} onPress={onPress} />
      ))}
    </View>
  );
}
