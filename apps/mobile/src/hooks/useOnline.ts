import { useConnectionStore } from '@stores/connection.store';

/** False without a network, and from a request that went unanswered until one is answered. */
export function useOnline(): boolean {
  return useConnectionStore(({ connected, reachable }) => connected && reachable);
}
