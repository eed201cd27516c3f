import { classEnd, hasStarted, toMillis } from '@center/core';
import type { Booking, ClassSession } from '@center/core/contracts';

/**
 * How a class stands for the member, in one word. `left` is a booking that was given up, and
 * `unplaced` a turn on the waitlist that the start of the class ended.
 */
export type Standing =
  | 'cancelled'
  | 'booked'
  | 'waitlisted'
  | 'attended'
  | 'no_show'
  | 'left'
  | 'unplaced'
  | 'finished'
  | 'started'
  | 'open';

export function hasEnded(session: ClassSession, now: number): boolean {
  return classEnd(session) <= now;
}

/** A class that is over or will not happen, which is drawn in grey. */
export function isOver(session: ClassSession, now: number): boolean {
  return session.status === 'cancelled' || hasEnded(session, now);
}

export function standingOf(session: ClassSession, booking: Booking | null, now: number): Standing {
  if (session.status === 'cancelled') return 'cancelled';
  if (booking?.status === 'cancelled') {
    return hasStarted(session, toMillis(booking.updated_at)) ? 'unplaced' : 'left';
  }
  const status = booking?.status;
  if (status === 'attended' || status === 'no_show') return status;
  if (hasEnded(session, now)) return 'finished';
  if (status === 'booked') return status;
  // A waitlist ends at the start, even in a schedule stored before it.
  if (hasStarted(session, now)) return 'started';
  return status ?? 'open';
}
