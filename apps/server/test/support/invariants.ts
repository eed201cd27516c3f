import { sql } from 'drizzle-orm';

const COVERED = `exists (select from entitlements e where e.profile_id = b.profile_id
  and e.revoked_at is null and b.class_starts_at between e.valid_from and e.valid_to)`;
const TAKEN = `(select count(*) from bookings
  where session_id = s.id and status in ('booked', 'attended', 'no_show'))`;

/** Written apart from the server's own queries, so that they can judge them. */
const FAULTS = {
  'over capacity': `select from class_sessions s where ${TAKEN} > capacity`,
  'a free place while someone waits': `select from class_sessions s
    join bookings b on b.session_id = s.id and b.status = 'waitlisted' where ${TAKEN} < capacity`,
  'positions other than 1…n': `select from bookings where status = 'waitlisted' group by session_id
    having count(distinct waitlist_pos) <> count(*) or min(waitlist_pos) <> 1 or max(waitlist_pos) <> count(*)`,
  'two live bookings of one class': `select from bookings where status <> 'cancelled'
    group by session_id, profile_id having count(*) > 1`,
  'over the daily limit': `select from bookings where status <> 'cancelled'
    group by profile_id, (class_starts_at at time zone 'Europe/Madrid')::date having count(*) > 3`,
  'an uncovered booking': `select from bookings b where status <> 'cancelled' and not ${COVERED}`,
  'overlapping memberships': `select from entitlements a join entitlements b using (profile_id, kind)
    where kind = 'membership' and a.id < b.id and coalesce(a.revoked_at, b.revoked_at) is null
      and (a.valid_from, a.valid_to) overlaps (b.valid_from, b.valid_to)`,
};

/** The rules broken in a database whose classes have all yet to start. */
export async function brokenRules(db) {
  const checks = Object.entries(FAULTS).map(
    ([fault, query]) => `select '${fault}' as fault where exists (${query})`,
  );
  return (await db.execute(sql.raw(checks.join(' union all ')))).rows.map(({ fault }) => fault);
}
