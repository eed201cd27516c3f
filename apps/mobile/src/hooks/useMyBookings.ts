import { MINUTE } from '@center/core';
import type { BookedClass, Booking } from '@center/core/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useWording } from '@contexts/Wording';
import { ApiError } from '@services/apiError';
import { bookingsService } from '@services/bookings.service';
import { standingOf, hasEnded } from '@utils/standing';
import { showToast } from '@utils/toast';

import { accessKeys } from './useAccess';
import { useNow } from './useNow';
import { scheduleKeys, storeMyBooking } from './useSchedule';
import { usePagedList } from './usePagedList';

const bookingKeys = {
  all: ['bookings'] as const,
  upcoming: ['bookings', 'upcoming'] as const,
  past: ['bookings', 'past'] as const,
};

/** My classes that have not ended, soonest first, among them any that staff cancelled. */
export function useUpcomingBookings(): UseQueryResult<BookedClass[]> {
  const now = useNow(MINUTE);
  return useQuery({
    queryKey: bookingKeys.upcoming,
    queryFn: bookingsService.upcoming,
    // The stored list may be days old.
    select: (bookings) => bookings.filter(({ session }) => !hasEnded(session, now)),
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  });
}

/** The next class in which I hold a place or wait for one. */
export function useNextBooking(): BookedClass | undefined {
  const now = useNow(MINUTE);
  return useUpcomingBookings().data?.find((booking) =>
    ['booked', 'waitlisted', 'attended'].includes(standingOf(booking.session, booking, now)),
  );
}

export function usePastBookings(): UseInfiniteQueryResult<BookedClass[]> {
  return usePagedList(bookingKeys.past, bookingsService.past, { meta: { persist: true } });
}

/** A place is shown as mine, or as given up, only once the server has said so. */
function useBookingChange(
  send: (id: string) => Promise<Booking>,
  announce: (booking: Booking) => void,
): UseMutationResult<Booking, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: async (booking) => {
      // A fetch that left before the change would bring the old state back.
      await client.cancelQueries({ queryKey: scheduleKeys.all });
      storeMyBooking(client, booking);
      announce(booking);
    },
    // Also after a failure: the reply may be all that was lost, and a refusal means we were behind.
    onSettled: (_, error) => {
      const stale = [scheduleKeys.all, bookingKeys.all, ...(error ? [accessKeys.all] : [])];
      const caughtUp = Promise.all(stale.map((queryKey) => client.invalidateQueries({ queryKey })));
      // Someone who has waited out one timeout is not made to wait out another.
      return error instanceof ApiError && error.code === 'timeout' ? undefined : caughtUp;
    },
  });
}

/** Takes a class's id. */
export function useBookClass(): UseMutationResult<Booking, Error, string> {
  const { t } = useWording();
  return useBookingChange(bookingsService.book, ({ waitlist_pos: position }) =>
    position
      ? showToast(t('booking.done.waitlisted', { position }), 'info')
      : showToast(t('booking.done.booked')),
  );
}

/** Takes a booking's id. */
export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
  const { t } = useWording();
  return useBookingChange(bookingsService.cancel, () => showToast(t('booking.done.cancelled')));
}
