import { startTransition, useDeferredValue, useEffect, useState } from 'react';

import { useWasSeen } from './useWasSeen';

const NONE: never[] = [];

/**
 * A list as it was before the tap, until the tap has been painted: what is out of view can wait
 * for that. It is empty at first, and in a screen or a hidden `Activity` that is only drawn ahead.
 */
export function useAfterPaint<Item>(items: Item[]): Item[] {
  const wasSeen = useWasSeen();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    startTransition(() => setShown(true));
    return () => setShown(false);
  }, []);
  return useDeferredValue(wasSeen && isShown ? items : NONE);
}
