import { randomUUID } from 'node:crypto';

import {
  type ActionOnClass,
  actionOnClass,
  actionOnPlace,
  type BookingSituation,
  ENTRY_BEFORE_START_MS,
  hasStarted,
  toIso,
  toMillis,
} from '@center/core';
import type { Booking } from '@center/core/contracts';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/queries';
import { bookings } from '../../db/schema';
import { Refusal } from '../../refusal';
import { batched } from '../../utils/batched';
import { notifyAboutClasses } from '../notifications/notify';
import { coverageOf } from '../passes/queries';
import { countedClasses } from '../schedule/queries';
import { attendByPastEntries } from './attendance';
import { type PlacesUnit, transactPlaces } from './places';
import { diariesOf } from './queries';

interface PlaceRequest {
  profileId: string;
  classId: string;
  /** Staff may add a member before booking opens, or after the start if there is room. */
  byStaff?: boolean;
}

type NewBooking = Booking & { class_starts_at: string };

function actionForStaff(situation: BookingSituation): ActionOnClass | { kind: 'class_full' } {
  const { session, now } = situation;
  if (session.status === 'cancelled') return { kind: 'session_cancelled' };
  const action = actionOnPlace(situation);
  return action.kind === 'join_waitlist' && hasStarted(session, now)
    ? { kind: 'class_full' }
    : action;
}

async function insertBookings(unit: PlacesUnit, made: NewBooking[]): Promise<void> {
  await unit.tx.execute(sql`insert into ${bookings}
        (id, profile_id, session_id, class_starts_at, status, waitlist_pos, created_at, updated_at)
      select id, profile_id, session_id, class_starts_at, status, waitlist_pos, created_at, updated_at
      from json_populate_recordset(null::${bookings}, ${JSON.stringify(made)})`);
  unit.touch(made.map(({ session_id }) => session_id));
  for (const { profile_id } of made) unit.signal(profile_id, 'bookings');

  const soon = made.filter(
    ({ class_starts_at }) => toMillis(class_starts_at) <= unit.now + ENTRY_BEFORE_START_MS,
  );
  if (soon.length === 0) return;
  const attended = await attendByPastEntries(
    unit,
    isAnyOf(
      bookings.id,
      soon.map(({ id }) => id),
    ),
  );
  for (const booking of soon) {
    if (attended.some(({ id }) => id === booking.id)) booking.status = 'attended';
  }
}

/** Decides the requests in order, each seeing those before it, and writes them together. */
async function grantPlaces(
  unit: PlacesUnit,
  requests: PlaceRequest[],
): Promise<(Booking | Refusal)[]> {
  const { tx, now, zone } = unit;
  const profileIds = requests.map(({ profileId }) => profileId);
  const classes = await countedClasses(
    tx,
    requests.map(({ classId }) => classId),
  );
  const from = Math.min(now, ...classes.map(({ starts_at }) => toMillis(starts_at)));
  const coverage = await coverageOf(tx, profileIds, from);
  const diaries = await diariesOf(tx, profileIds, from);
  const made: NewBooking[] = [];

  const outcomes = requests.map(({ profileId, classId, byStaff }) => {
    const session = classes.find(({ id }) => id === classId);
    if (!session) return new Refusal('not_found');
    const diary = diaries.get(profileId) ?? [];
    const held = diary.find(({ session_id }) => session_id === classId);
    if (held) return held;

    const situation = { session, diary, entitlements: coverage.get(profileId) ?? [], now, zone };
    const { kind } = byStaff ? actionForStaff(situation) : actionOnClass(situation);
    if (kind !== 'book' && kind !== 'join_waitlist') return new Refusal(kind);

    if (kind === 'book') session.spots_left -= 1;
    else session.waitlist_count += 1;
    const booking = {
      id: randomUUID(),
      profile_id: profileId,
      session_id: classId,
      class_starts_at: session.starts_at,
      status: kind === 'book' ? 'booked' : 'waitlisted',
      waitlist_pos: kind === 'book' ? null : session.waitlist_count,
      created_at: toIso(now),
      updated_at: toIso(now),
    } satisfies NewBooking;
    made.push(booking);
    diaries.set(profileId, [...diary, { ...booking, session }]);
    return booking;
  });

  if (made.length > 0) await insertBookings(unit, made);
  for (const [index, outcome] of outcomes.entries()) {
    const added = requests[index]?.byStaff && made.find((booking) => booking === outcome);
    if (added) {
      await notifyAboutClasses(unit, [added], {
        key: 'added_by_staff',
        waitlisted: added.status === 'waitlisted',
      });
    }
  }
  return outcomes;
}

/** Books a place, or a position on the waitlist. Asking again returns the booking held. */
export function createBooker(ctx: Context): (request: PlaceRequest) => Promise<Booking> {
  return batched<PlaceRequest, Booking>((requests) =>
    transactPlaces(ctx, (unit) => grantPlaces(unit, requests)),
  );
}
