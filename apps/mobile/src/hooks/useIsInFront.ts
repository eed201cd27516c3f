import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { hashKey, useQueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { FRESH_MS } from '@configs/queryClient';

/**
 * For a query's `enabled`: only the screen in front follows a rush, and one that comes back to the
 * front catches up. Unlike `useIsFocused`, it does not draw the screen again to come and go.
 */
export function useIsInFront(queryKey: QueryKey): () => boolean {
  const navigation = useNavigation();
  const client = useQueryClient();
  const hash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      const predicate = (query: Query): boolean =>
        query.queryHash === hash && query.isStaleByTime(FRESH_MS);
      // The timer lets the screen be painted first.
      const timer = setTimeout(() =>
        client.refetchQueries({ predicate }, { cancelRefetch: false }),
      );
      return () => clearTimeout(timer);
    }, [client, hash]),
  );
  return () => navigation.isFocused();
}
