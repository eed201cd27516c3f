import type { ScheduledClass } from '@center/core/contracts';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { ClassCard } from './ClassCard';

const FIRST_SCREENFUL = 6;

interface Props {
  sessions: ScheduledClass[];
  onPress?: (id: string) => void;
}

/** Paints the cards in view first, and those below them right after. */
export function ClassList({ sessions, onPress }: Props): ReactElement {
  const count = Math.max(useDeferredValue(sessions.length, 0), FIRST_SCREENFUL);
  return (
    <View className="gap-3">
      {sessions.slice(0, count).map((session) => (
        <ClassCard key={session.id} session={session} onPress={onPress} />
      ))}
    </View>
  );
}
