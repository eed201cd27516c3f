import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { bookingsService, type CalendarFeed } from '@services/bookings.service';

const feedKeys = { mine: ['profile', 'calendar-feed'] as const };

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({ queryKey: feedKeys.mine, queryFn: bookingsService.feed, staleTime: 0 });
}

export function useChangeCalendarFeed(): UseMutationResult<
  CalendarFeed,
  Error,
  'create' | 'revoke'
> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change) => bookingsService[`${change}Feed`](),
    onSuccess: (feed) => client.setQueryData(feedKeys.mine, feed),
  });
}
