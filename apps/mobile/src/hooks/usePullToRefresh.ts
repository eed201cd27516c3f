import { useState } from 'react';

/** Spins only for a refresh that the member asked for, not for those in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): [boolean, () => void] {
  const [refreshing, setRefreshing] = useState(false);

  function start(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  return [refreshing, start];
}
