import { addDays, type LocalDate } from '@center/core';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View as GestureView } from 'react-native';

import { View } from '@components/ui/View';
import { useSwipe } from '@hooks/useSwipe';

interface Props {
  date: LocalDate;
  /** Days from one page to the next. */
  step: number;
  onTurn: (days: number) => void;
  className?: string;
  testID: string;
  children: (date: LocalDate) => ReactNode;
}

/** Endless pages of days or weeks. A neighbour is drawn only while a swipe pulls it in. */
export function DatePager({
  date,
  step,
  onTurn,
  className = '',
  testID,
  children,
}: Props): ReactElement {
  const { translateX, peek, handlers } = useSwipe(date, (direction) => onTurn(direction * step));

  return (
    <GestureView
      testID={testID}
      className={`web:touch-pan-y web:touch-pinch-zoom web:select-none -mx-4 overflow-hidden ${className}`}
      {...handlers}
    >
      <Animated.View style={{ flexGrow: 1, transform: [{ translateX }] }}>
        {(peek ? [0, peek] : [0]).map((offset) => (
          <View
            key={offset}
            aria-hidden={offset !== 0}
            // Untouchable during a swipe, or letting go of a mouse would open the class under it.
            className={`w-full grow px-4 ${offset ? 'absolute' : ''} ${peek ? 'pointer-events-none' : ''}`}
            style={{ left: `${offset * 100}%` }}
          >
            {children(addDays(date, offset * step))}
          </View>
        ))}
      </Animated.View>
    </GestureView>
  );
}
