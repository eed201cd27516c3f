import type { Booking, BookingStatus, ClassSession } from '../contracts/classes';
import { type Coverage, entitlementAt } from './entitlement';
import { HOUR, localDate, type LocalDate, MINUTE, shiftDays, toMillis } from './time';

export const BOOKING_OPENS_DAYS = 7;
const CANCEL_NOTICE_MS = 2 * HOUR;
export const DAILY_BOOKING_LIMIT = 3;
/** Scanning in, or failing to, frees no place. */
export const PLACE_HOLDING = ['booked', 'attended', 'no_show'] as const satisfies BookingStatus[];

export type ClassTime = Pick<ClassSession, 'starts_at' | 'duration_min'>;
type HeldBooking = Pick<Booking, 'status' | 'waitlist_pos'>;

/** One of the member's bookings, as `GET /bookings` lists them. */
export interface DiaryEntry {
  status: BookingStatus;
  session: ClassTime & Pick<ClassSession, 'id'>;
}

interface Claim {
  session: DiaryEntry['session'];
  /** The member's upcoming bookings; one for this very class is ignored. */
  diary: readonly DiaryEntry[];
  entitlements: readonly Coverage[];
  now: number;
  zone: string;
}

export interface BookingSituation extends Claim {
  session: Claim['session'] &
    Pick<ClassSession, 'status'> & { spots_left: number; my_booking?: HeldBooking | null };
}

export type ActionOnBooking =
  | { kind: 'cancel'; deadline: number }
  | { kind: 'leave_waitlist'; position: number }
  | { kind: 'too_late' | 'attended' | 'no_show' | 'already_started' };

export type ActionOnPlace =
  /** `binding`: the cancellation deadline has passed. `overlaps`: the member is busy then. */
  | { kind: 'book' | 'join_waitlist'; binding: boolean; overlaps: boolean }
  | { kind: 'no_entitlement'; day: LocalDate }
  | { kind: 'daily_limit' };

/** The kinds that refuse a booking are named after their refusal codes. */
export type ActionOnClass =
  | ActionOnPlace
  | { kind: 'not_open_yet'; opensAt: number }
  | { kind: 'session_cancelled' | 'already_started' };

export type BookingAction = ActionOnBooking | ActionOnClass;

export function holdsPlace(status: BookingStatus): boolean {
  return PLACE_HOLDING.some((holding) => holding === status);
}

export function classEnd({ starts_at, duration_min }: ClassTime): number {
  return toMillis(starts_at) + duration_min * MINUTE;
}

export function hasStarted({ starts_at }: Pick<ClassTime, 'starts_at'>, now: number): boolean {
  return toMillis(starts_at) <= now;
}

function cancelDeadline({ starts_at }: ClassTime): number {
  return toMillis(starts_at) - CANCEL_NOTICE_MS;
}

/** What a member can do with a booking that is not cancelled. */
export function actionOnBooking(
  { status, waitlist_pos }: HeldBooking,
  session: ClassTime,
  now: number,
): ActionOnBooking {
  if (status === 'attended' || status === 'no_show') return { kind: status };
  if (status === 'waitlisted') {
    if (hasStarted(session, now)) return { kind: 'already_started' };
    return { kind: 'leave_waitlist', position: waitlist_pos ?? 1 };
  }
  const deadline = cancelDeadline(session);
  return now <= deadline ? { kind: 'cancel', deadline } : { kind: 'too_late' };
}

function otherClasses({ session, diary }: Claim): ClassTime[] {
  return diary
    .filter(({ status }) => status !== 'cancelled' && status !== 'no_show')
    .map((entry) => entry.session)
    .filter(({ id }) => id !== session.id);
}

/** Why this member may not hold a place in this class, or null if they may. */
export function placeRefusal(claim: Claim): 'no_entitlement' | 'daily_limit' | null {
  const { session, entitlements, now, zone } = claim;
  if (!entitlementAt(entitlements, session.starts_at)) return 'no_entitlement';
  const day = localDate(session.starts_at, zone);
  const laterThatDay = otherClasses(claim).filter(
    (other) => !hasStarted(other, now) && localDate(other.starts_at, zone) === day,
  );
  return laterThatDay.length >= DAILY_BOOKING_LIMIT ? 'daily_limit' : null;
}

/** What asking for a place would give, whatever the booking window says. */
export function actionOnPlace(situation: BookingSituation): ActionOnPlace {
  const { session, now, zone } = situation;
  const kind = placeRefusal(situation);
  if (kind === 'no_entitlement') return { kind, day: localDate(session.starts_at, zone) };
  if (kind === 'daily_limit') return { kind };
  return {
    kind: session.spots_left > 0 ? 'book' : 'join_waitlist',
    binding: now > cancelDeadline(session),
    overlaps: otherClasses(situation).some(
      (other) =>
        toMillis(other.starts_at) < classEnd(session) &&
        toMillis(session.starts_at) < classEnd(other),
    ),
  };
}

/** What a member without a booking can do about a class. */
export function actionOnClass(situation: BookingSituation): ActionOnClass {
  const { session, now, zone } = situation;
  if (session.status === 'cancelled') return { kind: 'session_cancelled' };
  if (hasStarted(session, now)) return { kind: 'already_started' };
  const opensAt = shiftDays(session.starts_at, -BOOKING_OPENS_DAYS, zone);
  return now < opensAt ? { kind: 'not_open_yet', opensAt } : actionOnPlace(situation);
}

/** The one thing to offer on a class. The server enforces its two halves. */
export function bookingAction(situation: BookingSituation): BookingAction {
  const { session, now } = situation;
  const held = session.status === 'scheduled' ? session.my_booking : null;
  return held && held.status !== 'cancelled'
    ? actionOnBooking(held, session, now)
    : actionOnClass(situation);
}
