import { addDays, weekStart } from '@center/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUpcomingBookings } from './useMyBookings';
import { weekQuery } from './useSchedule';
import { useToday } from './useToday';

/** Stores the two weeks that can be booked, and my bookings, even if the schedule is never opened. */
export function useScheduleSync(): void {
  const client = useQueryClient();
  const monday = weekStart(useToday());
  const { dataUpdatedAt: bookingsUpdatedAt } = useUpcomingBookings();

  useEffect(() => {
    for (const days of [0, 7]) void client.prefetchQuery(weekQuery(addDays(monday, days)));
  }, [client, monday, bookingsUpdatedAt]);
}
