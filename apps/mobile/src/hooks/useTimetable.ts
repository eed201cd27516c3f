import type { Booking, ClassSession, Roster } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  timetableService,
  type Announcement,
  type Attendance,
  type ClassCancellation,
  type ClassChanges,
  type NewClass,
} from '@services/timetable.service';

import { useRequestId } from './useRequestId';
import { useStaffWrite, type StaffWrite } from './useStaffWrite';

export type { ClassChanges };

const timetableKeys = { roster: (id: string) => ['staff', 'roster', id] as const };

function useClassWrite<Input, Output>(
  write: (input: Input) => Promise<Output>,
): StaffWrite<Input, Output> {
  return useStaffWrite(write, ['staff', 'schedule', 'bookings']);
}

export function useRoster(id: string): UseQueryResult<Roster> {
  return useQuery({
    queryKey: timetableKeys.roster(id),
    queryFn: () => timetableService.roster(id),
    staleTime: 0,
  });
}

export function useCreateClasses(): StaffWrite<NewClass, ClassSession[]> {
  return useClassWrite(timetableService.create);
}

export function useChangeClass(id: string): StaffWrite<ClassChanges> {
  return useClassWrite((changes) => timetableService.change(id, changes));
}

export function useCancelClass(id: string): StaffWrite<ClassCancellation> {
  return useClassWrite((cancellation) => timetableService.cancel(id, cancellation));
}

export function useExtendSeries(id: string): StaffWrite<number, ClassSession[]> {
  const [requestId] = useState(randomUUID);
  return useClassWrite((weeks) => timetableService.extend(id, weeks, requestId));
}

export function useAddToClass(id: string): StaffWrite<string, Booking> {
  return useClassWrite((memberId) => timetableService.addMember(id, memberId));
}

export function useRemoveFromClass(bookingId: string): StaffWrite {
  return useClassWrite(() => timetableService.removeBooking(bookingId));
}

export function useMarkAttendance(bookingId: string): StaffWrite<Attendance> {
  return useClassWrite((status) => timetableService.markAttendance(bookingId, status));
}

export function useAnnounce(): StaffWrite<Announcement, number> {
  const { idFor } = useRequestId();
  return useStaffWrite(
    (message) => timetableService.announce({ ...message, request_id: idFor(message) }),
    ['notifications'],
  );
}
