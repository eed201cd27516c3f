import type { Center } from '@center/core/contracts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountService } from '@services/account.service';
import { useCenterStore } from '@stores/center.store';
import { useConnectionStore } from '@stores/connection.store';

const PROBE_INTERVAL_MS = 3000;

export function useCenter(): Center {
  return useCenterStore();
}

/** Keeps the stored center fresh. Being public and tiny, it is also the probe for a lost server. */
export function useCenterSync(): void {
  const client = useQueryClient();
  const isLost = useConnectionStore(({ connected, reachable }) => connected && !reachable);

  useQuery({
    queryKey: ['center'],
    queryFn: async () => {
      const center = await accountService.center();
      useCenterStore.setState(center);
      return center;
    },
    meta: { public: true },
    refetchInterval: isLost && PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isLost) return;
    return () => {
      void client.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
    };
  }, [client, isLost]);
}
