import { MINUTE } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { View } from '@components/ui/View';
import { useAfterPaint } from '@hooks/useAfterPaint';
import { useFold } from '@hooks/useFold';
import { useNow } from '@hooks/useNow';
import { isOver } from '@utils/standing';

import { ClassCard } from './ClassCard';

/** With the gap. A class that is over has no row of faces. */
const CARD_HEIGHT = { open: 126, over: 88 };
/** A browser then neither lays out nor paints the cards that are scrolled away. */
const SKIPS_OUT_OF_VIEW =
  'web:*:[content-visibility:auto] web:*:[contain-intrinsic-size:auto_7rem]';
/** Cards that wait to be rewritten are not seen, but keep their height and so the scroll position. */
const KEEPS_HEIGHT = 'web:[contain-intrinsic-size:auto_0px]';
const OUTDATED = 'opacity-0 web:[content-visibility:hidden]';

interface Props {
  sessions: ScheduledClass[];
  onPress?: (id: string) => void;
}

/**
 * Paints the cards in view first, and those below them right after. Cards keep no state, and
 * rewriting one for another day costs less than building it, so they are keyed by place.
 */
export function ClassList({ sessions, onPress }: Props): ReactElement {
  const earlier = useAfterPaint(sessions);
  const now = useNow(MINUTE);
  const isPast = sessions.every((one) => isOver(one, now));
  const screenful = Math.ceil(useFold() / (isPast ? CARD_HEIGHT.over : CARD_HEIGHT.open));
  const inView = sessions.slice(0, screenful);
  const below = earlier.slice(screenful);
  const isOutdated = earlier[0]?.id !== sessions[0]?.id || earlier.length !== sessions.length;

  const cardOf = (session: ScheduledClass, place: number): ReactElement => (
    <ClassCard key={place} session={session} onPress={onPress} />
  );
  return (
    <View className="gap-3">
      {inView.map(cardOf)}
      {below.length > 0 && (
        <View
          className={`gap-3 ${SKIPS_OUT_OF_VIEW} ${KEEPS_HEIGHT} ${isOutdated ? OUTDATED : ''}`}
        >
          {below.map((one, place) => !inView.some(({ id }) => id === one.id) && cardOf(one, place))}
        </View>
      )}
    </View>
  );
}
