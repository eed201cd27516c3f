import type { Booking, ClassSession, EndpointInput, Roster } from '@center/core/contracts';

import { callApi } from './api';

export type NewClass = EndpointInput<'POST /staff/sessions'>['body'];
export type ClassChanges = EndpointInput<'PATCH /staff/sessions/:id'>['body'];
export type ClassCancellation = EndpointInput<'POST /staff/sessions/:id/cancel'>['body'];
export type Attendance = EndpointInput<'PUT /staff/bookings/:id/attendance'>['body']['status'];
export type Announcement = EndpointInput<'POST /staff/announcements'>['body'];

export const timetableService = {
  create: async (body: NewClass): Promise<ClassSession[]> =>
    (await callApi('POST /staff/sessions', { body })).items,

  change: (id: string, body: ClassChanges): Promise<ClassSession> =>
    callApi('PATCH /staff/sessions/:id', { params: { id }, body }),

  cancel: (id: string, body: ClassCancellation): Promise<ClassSession> =>
    callApi('POST /staff/sessions/:id/cancel', { params: { id }, body }),

  extend: async (id: string, weeks: number, request_id: string): Promise<ClassSession[]> =>
    (
      await callApi('POST /staff/sessions/:id/extend', {
        params: { id },
        body: { weeks, request_id },
      })
    ).items,

  roster: (id: string): Promise<Roster> =>
    callApi('GET /staff/sessions/:id/roster', { params: { id } }),

  addMember: (id: string, profile_id: string): Promise<Booking> =>
    callApi('POST /staff/sessions/:id/bookings', { params: { id }, body: { profile_id } }),

  removeBooking: (id: string): Promise<Booking> =>
    callApi('DELETE /staff/bookings/:id', { params: { id } }),

  markAttendance: (id: string, status: Attendance): Promise<Booking> =>
    callApi('PUT /staff/bookings/:id/attendance', { params: { id }, body: { status } }),

  announce: async (body: Announcement): Promise<number> =>
    (await callApi('POST /staff/announcements', { body })).recipients,
};
