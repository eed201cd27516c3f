import { bookingAction, SECOND, type BookingAction } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';

import { useEntitlements } from './useAccess';
import { useCenter } from './useCenter';
import { useUpcomingBookings } from './useMyBookings';
import { useNow } from './useNow';

/** What the member can do about a class this second, by the rule that the server enforces. */
export function useBookingAction(session: ScheduledClass): { action: BookingAction; now: number } {
  const now = useNow(SECOND);
  const action = bookingAction({
    session,
    diary: useUpcomingBookings().data ?? [],
    entitlements: useEntitlements(),
    zone: useCenter().time_zone,
    now,
  });
  return { action, now };
}
