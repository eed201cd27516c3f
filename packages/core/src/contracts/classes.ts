import { z } from 'zod';

import type { EndpointTable } from './endpoint';
import { date, dateInput, faceSchema, id, idParams, instant, pageOf, pageQuery } from './fields';

export const levelSchema = z.enum(['all', 'beginner', 'advanced']);
export type Level = z.infer<typeof levelSchema>;

export const classSessionSchema = z.object({
  id,
  discipline_id: id,
  coach_name: z.string(),
  description: z.string().nullable(),
  starts_at: instant,
  duration_min: z.number(),
  capacity: z.number(),
  level: levelSchema,
  room: z.string(),
  status: z.enum(['scheduled', 'cancelled']),
  cancel_reason: z.string().nullable(),
  series_id: id.nullable(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

export const bookingSchema = z.object({
  id,
  session_id: id,
  profile_id: id,
  status: z.enum(['booked', 'waitlisted', 'cancelled', 'attended', 'no_show']),
  waitlist_pos: z.number().nullable(),
  created_at: instant,
  updated_at: instant,
});
export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = Booking['status'];

export const scheduledClassSchema = classSessionSchema.extend({
  spots_left: z.number(),
  waitlist_count: z.number(),
  /** The first three visible members with a place. */
  faces: z.array(faceSchema),
  /** Never a cancelled one. */
  my_booking: bookingSchema.nullable(),
});
export type ScheduledClass = z.infer<typeof scheduledClassSchema>;

/** False until an account has held an entitlement; faces and attendees are then empty. */
const can_see_attendees = z.boolean();

const scheduleWeekSchema = z.object({
  week_start: date,
  can_see_attendees,
  sessions: z.array(scheduledClassSchema),
});
export type ScheduleWeek = z.infer<typeof scheduleWeekSchema>;

const attendeeSchema = faceSchema.extend({ is_me: z.boolean() });
export type Attendee = z.infer<typeof attendeeSchema>;

const classDetailSchema = scheduledClassSchema.extend({
  can_see_attendees,
  attendees: z.array(attendeeSchema),
});
export type ClassDetail = z.infer<typeof classDetailSchema>;

const bookedClassSchema = bookingSchema.extend({ session: classSessionSchema });
export type BookedClass = z.infer<typeof bookedClassSchema>;

const calendarFeedSchema = z.object({ url: z.string().nullable() });

export const classEndpoints = {
  'GET /schedule': {
    summary: 'The classes of the week that holds a date, or of this week, in start order',
    query: z.object({ week: dateInput.optional() }),
    response: scheduleWeekSchema,
  },
  'GET /sessions/:id': {
    summary: 'A class and who is coming',
    params: idParams,
    response: classDetailSchema,
  },
  'POST /sessions/:id/bookings': {
    summary: 'Book, or join the waitlist of a full class; repeating it returns the booking held',
    params: idParams,
    response: bookingSchema,
  },
  'DELETE /bookings/:id': {
    summary: 'Cancel my booking or leave the waitlist; repeating it changes nothing',
    params: idParams,
    response: bookingSchema,
  },
  'GET /bookings': {
    summary:
      'My bookings, latest class first. `upcoming` lists classes that have not ended, soonest ' +
      'first, without those I left; `past` lists all the others',
    query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).optional() }),
    response: pageOf(bookedClassSchema),
  },
  'GET /me/calendar-feed': { summary: 'My calendar address', response: calendarFeedSchema },
  'POST /me/calendar-feed': {
    summary: 'Make my calendar address, unless I have one',
    response: calendarFeedSchema,
  },
  'DELETE /me/calendar-feed': { summary: 'Revoke that address', response: calendarFeedSchema },
} satisfies EndpointTable;
