import { z } from 'zod';

import { MAX_REPEAT_WEEKS } from '../rules/limits';
import { bookingSchema, classSessionSchema, levelSchema } from './classes';
import type { EndpointTable } from './endpoint';
import {
  clearable,
  dateTimeInput,
  idInput,
  idParams,
  listOf,
  request_id,
  text,
  wholeNumber,
} from './fields';
import { profileSchema } from './profile';

const weeksInput = wholeNumber(1, MAX_REPEAT_WEEKS, 'weeks_range');

/** This class alone, or with the later classes of its weekly series. */
const scopeInput = z.enum(['one', 'following']).default('one');
export type SeriesScope = z.output<typeof scopeInput>;

const classFieldsInput = z.object({
  discipline_id: idInput,
  coach_name: text(60),
  starts_at: dateTimeInput,
  duration_min: wholeNumber(15, 240, 'duration_range'),
  capacity: wholeNumber(1, 100, 'capacity_range'),
  level: levelSchema,
  room: text(60),
  description: clearable(text(1000)).optional(),
});

export const newClassInput = classFieldsInput.extend({ repeat_weeks: weeksInput.default(1) });
export const classCancellationInput = z.object({ reason: text(300), scope: scopeInput });

const rosterEntrySchema = bookingSchema.extend({
  member: profileSchema.pick({
    display_name: true,
    avatar_url: true,
    email: true,
    emergency_contact: true,
  }),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** How many classes and distinct members a change or cancellation reaches. */
const reachSchema = z.object({ classes: z.number(), members: z.number() });

const rosterSchema = z.object({
  session: classSessionSchema,
  attendees: z.array(rosterEntrySchema),
  waitlist: z.array(rosterEntrySchema),
  reach: z.object({ one: reachSchema, following: reachSchema }),
});
export type Roster = z.infer<typeof rosterSchema>;

export const timetableEndpoints = {
  'POST /staff/sessions': {
    summary: 'Create a class, or one a week at the same wall time',
    body: newClassInput.extend({ request_id }),
    response: listOf(classSessionSchema),
  },
  'PATCH /staff/sessions/:id': {
    summary: 'Change a class; with `following`, what changed in it changes in the later ones too',
    params: idParams,
    body: classFieldsInput.partial().extend({ scope: scopeInput }),
    response: classSessionSchema,
  },
  'POST /staff/sessions/:id/cancel': {
    summary: 'Cancel a class and tell its members why',
    params: idParams,
    body: classCancellationInput,
    response: classSessionSchema,
  },
  'POST /staff/sessions/:id/extend': {
    summary: 'Add weeks after the last class of the series',
    params: idParams,
    body: z.object({ weeks: weeksInput, request_id }),
    response: listOf(classSessionSchema),
  },
  'GET /staff/sessions/:id/roster': {
    summary: 'Everyone in a class and on its waitlist',
    params: idParams,
    response: rosterSchema,
  },
  'POST /staff/sessions/:id/bookings': {
    summary: 'Add a member, also outside the booking window',
    params: idParams,
    body: z.object({ profile_id: idInput }),
    response: bookingSchema,
  },
  'DELETE /staff/bookings/:id': {
    summary: 'Remove a member from a class, also past the deadline',
    params: idParams,
    response: bookingSchema,
  },
  'PUT /staff/bookings/:id/attendance': {
    summary: 'Correct attendance, from an hour before the class',
    params: idParams,
    body: z.object({ status: z.enum(['attended', 'no_show']) }),
    response: bookingSchema,
  },
} satisfies EndpointTable;
