import { addDays, SECOND, type LocalDate } from '@center/core';
import type { Booking, ClassDetail, ScheduledClass, ScheduleWeek } from '@center/core/contracts';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '@configs/queryClient';
import { scheduleService } from '@services/schedule.service';

import { useIsInFront } from './useIsInFront';

export const scheduleKeys = {
  all: ['schedule'] as const,
  weeks: ['schedule', 'week'] as const,
  week: (monday: LocalDate) => [...scheduleKeys.weeks, monday] as const,
  detail: (id: string) => ['schedule', 'class', id] as const,
};

export function weekQuery(monday: LocalDate): UseQueryOptions<ScheduleWeek> {
  return {
    queryKey: scheduleKeys.week(monday),
    queryFn: () => scheduleService.week(monday),
    meta: { persist: true },
  };
}

function useWhileInFront<Data>(query: UseQueryOptions<Data>): UseQueryResult<Data> {
  const enabled = useIsInFront(query.queryKey);
  return useQuery({ ...query, enabled, refetchOnWindowFocus: 'always' });
}

export function useWeek(monday: LocalDate): UseQueryResult<ScheduleWeek> {
  return useWhileInFront(weekQuery(monday));
}

/** Loads the weeks on either side without watching them, so that moving never shows a blank. */
export function useNeighbouringWeeks(monday: LocalDate): void {
  const client = useQueryClient();
  useEffect(() => {
    // The timer lets this week be painted first.
    const timer = setTimeout(() => {
      for (const days of [7, -7]) void client.prefetchQuery(weekQuery(addDays(monday, days)));
    });
    return () => clearTimeout(timer);
  }, [client, monday]);
}

function classQuery(id: string): UseQueryOptions<ClassDetail> {
  return {
    queryKey: scheduleKeys.detail(id),
    queryFn: () => scheduleService.detail(id),
    staleTime: SECOND,
  };
}

/** Asked for as the finger lands, a class's attendees are often there by the time it lifts. */
export function prefetchClass(id: string): void {
  void queryClient.prefetchQuery(classQuery(id));
}

function storedClass(client: QueryClient, id: string): ScheduledClass | undefined {
  return client
    .getQueriesData<ScheduleWeek>({ queryKey: scheduleKeys.weeks })
    .flatMap(([, week]) => week?.sessions ?? [])
    .find((session) => session.id === id);
}

interface ClassQuery {
  detail: UseQueryResult<ClassDetail>;
  /** The detail, or until it arrives and when offline, what the stored schedule knows. */
  session: ScheduledClass | undefined;
}

export function useClass(id: string): ClassQuery {
  const client = useQueryClient();
  const detail = useWhileInFront(classQuery(id));
  return { detail, session: detail.data ?? storedClass(client, id) };
}

/** Writes the server's answer into every stored copy of its class. */
export function storeMyBooking(client: QueryClient, booking: Booking): void {
  const my_booking = booking.status === 'cancelled' ? null : booking;
  const isBooked = ({ id }: ScheduledClass): boolean => id === booking.session_id;

  client.setQueryData<ClassDetail>(
    scheduleKeys.detail(booking.session_id),
    (detail) => detail && { ...detail, my_booking },
  );
  client.setQueriesData<ScheduleWeek>({ queryKey: scheduleKeys.weeks }, (week) => {
    if (!week?.sessions.some(isBooked)) return undefined;
    const sessions = week.sessions.map((one) => (isBooked(one) ? { ...one, my_booking } : one));
    return { ...week, sessions };
  });
}
