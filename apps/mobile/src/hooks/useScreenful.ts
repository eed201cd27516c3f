import { useDeferredValue } from 'react';

/** The first `count` items for the first paint, and all of them right after it. */
export function useScreenful<Item>(items: Item[], count: number): Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, count);
}
