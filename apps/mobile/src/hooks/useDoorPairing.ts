import { SECOND } from '@center/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isUnauthorized } from '@services/apiError';
import { doorService, isKeyOf, type Pairing } from '@services/door.service';

export { isKeyOf, type Pairing };

const HEARTBEAT_MS = 10 * SECOND;

const doorKeys = {
  pairing: ['door', 'pairing'] as const,
  heartbeat: (key: string) => ['door', 'heartbeat', key] as const,
};

export function useDoorPairing(): UseQueryResult<Pairing | null> {
  return useQuery({
    queryKey: doorKeys.pairing,
    queryFn: doorService.storedPairing,
    staleTime: Infinity,
    meta: { public: true },
  });
}

export function usePairDoor(): UseMutationResult<Pairing, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: doorService.pair,
    onSuccess: (pairing) => client.setQueryData(doorKeys.pairing, pairing),
  });
}

export function useUnpairDoor(): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: doorService.unpair,
    onSuccess: () => client.setQueryData(doorKeys.pairing, null),
  });
}

export type DoorTrouble = 'revoked' | 'unreachable';

export function troubleOf(error: Error): DoorTrouble {
  return isUnauthorized(error) ? 'revoked' : 'unreachable';
}

/** Keeps asking about the door's key, so that trouble shows before a member runs into it. */
export function useDoorTrouble({ key }: Pairing): DoorTrouble | null {
  const { error } = useQuery({
    queryKey: doorKeys.heartbeat(key),
    queryFn: () => doorService.doorOf(key),
    // With no data, each refetch would clear the error for a moment and the warning would blink.
    initialData: '',
    initialDataUpdatedAt: 0,
    refetchInterval: HEARTBEAT_MS,
    retry: false,
    meta: { public: true },
  });
  return error && troubleOf(error);
}
