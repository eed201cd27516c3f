import type { Booking, ClassDetail } from '@center/core/contracts';

import { MEMBER } from '../support/samples';

export const JUDO = {
  id: 'judo',
  name_es: 'Yudo',
  name_ca: 'Judo',
  name_en: 'Judo',
  color: '#9333EA',
};

/** Tomorrow at 19:00, with 8 of 20 places free. */
export function aClass(changes: Partial<ClassDetail> = {}): ClassDetail {
  return {
    id: 'class',
    discipline_id: JUDO.id,
    coach_name: 'Marta',
    description: null,
    starts_at: '2027-03-11T19:00:00+01:00',
    duration_min: 60,
    capacity: 20,
    level: 'all',
    room: 'Tatami 1',
    status: 'scheduled',
    cancel_reason: null,
    series_id: null,
    spots_left: 8,
    waitlist_count: 0,
    faces: [],
    my_booking: null,
    can_see_attendees: true,
    attendees: [],
    ...changes,
  };
}

export function aBooking(
  status: Booking['status'] = 'booked',
  waitlist_pos: number | null = null,
): Booking {
  const made = '2027-03-09T09:00:00.000Z';
  return {
    id: 'booking',
    session_id: 'class',
    profile_id: MEMBER.id,
    status,
    waitlist_pos,
    created_at: made,
    updated_at: made,
  };
}
