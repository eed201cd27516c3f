import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, type GestureResponderEvent, type ViewProps } from 'react-native';

/** Towards the page before, or the one after. */
type Direction = -1 | 1;

const SLOP = 12;
const TURN_DISTANCE = 56;
const SETTLE = { duration: 160, easing: Easing.out(Easing.quad), useNativeDriver: false };

interface Swipe {
  translateX: Animated.Value;
  /** The neighbour that the finger is pulling into view. */
  peek: Direction | null;
  handlers: ViewProps;
}

/** Follows a sideways drag over a page, and leaves every other gesture to the scroll view. */
export function useSwipe(page: string, onTurn: (direction: Direction) => void): Swipe {
  const [translateX] = useState(() => new Animated.Value(0));
  const [peek, setPeek] = useState<Direction | null>(null);
  const origin = useRef({ pageX: 0, pageY: 0 });
  const width = useRef(0);

  useLayoutEffect(() => translateX.setValue(0), [page, translateX]);

  const dragged = (event: GestureResponderEvent): number =>
    event.nativeEvent.pageX - origin.current.pageX;
  const directionOf = (distance: number): Direction => (distance < 0 ? 1 : -1);

  function settle(direction: Direction | null): void {
    const toValue = direction ? -direction * width.current : 0;
    Animated.timing(translateX, { ...SETTLE, toValue }).start(() => {
      if (direction) onTurn(direction);
      setPeek(null);
    });
  }

  const handlers: ViewProps = {
    onLayout: ({ nativeEvent }) => {
      width.current = nativeEvent.layout.width;
    },
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      origin.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => {
      const down = Math.abs(event.nativeEvent.pageY - origin.current.pageY);
      return Math.abs(dragged(event)) > Math.max(SLOP, 2 * down);
    },
    // Returning true keeps Android's scroll view from taking the drag over.
    onResponderGrant: () => true,
    onResponderMove: (event) => {
      translateX.setValue(dragged(event));
      setPeek(directionOf(dragged(event)));
    },
    onResponderRelease: (event) =>
      settle(Math.abs(dragged(event)) > TURN_DISTANCE ? directionOf(dragged(event)) : null),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => settle(null),
  };
  return { translateX, peek, handlers };
}
