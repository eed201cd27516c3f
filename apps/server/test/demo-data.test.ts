import { DAY } from '@center/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { DEMO } from '../src/demo/accounts';
import { addSampleData } from '../src/demo/sampleData';
import { useCenter } from './support/center';

const center = useCenter();

async function comingWeek(member) {
  const now = center.ctx.clock.now();
  const weeks = [now, now + 7 * DAY].map((at) => new Date(at).toISOString().slice(0, 10));
  const answers = await Promise.all(weeks.map((week) => member.call(`GET /schedule?week=${week}`)));
  return answers
    .flatMap(({ sessions }) => sessions)
    .filter(({ starts_at }) => Date.parse(starts_at) > now);
}

test.each(['2027-01-04T07:00', '2027-06-13T23:30'])(
  'a demo started at %s is a living center',
  async (now) => {
    await center.setClock(now);
    await addSampleData(center.ctx);
    const member = await center.signIn(DEMO.memberEmail);

    expect((await member.call('GET /me/stats')).streak).toBeGreaterThanOrEqual(8);
    expect((await center.enter(member)).result).toBe('granted');
    const classes = await comingWeek(member);
    expect(new Set(classes.map(({ discipline_id }) => discipline_id)).size).toBe(6);
    expect(classes.map(({ my_booking }) => my_booking?.status)).toEqual(
      expect.arrayContaining(['booked', 'waitlisted']),
    );
    const details = await Promise.all(classes.map(({ id }) => member.call(`GET /sessions/${id}`)));
    expect(details.flatMap(({ attendees }) => attendees)).toContainEqual({
      display_name: null,
      avatar_url: null,
      is_me: false,
    });
  },
);

test('a restart adds nothing twice, and one months later finds classes with people in them', async () => {
  const rows = async () =>
    (
      await center.ctx.db.execute(
        sql`select (select count(*) from bookings) bookings, (select count(*) from posts) posts`,
      )
    ).rows;
  await addSampleData(center.ctx);
  const first = await rows();
  await addSampleData(center.ctx);
  expect(await rows()).toEqual(first);

  await center.setClock('2027-03-20T09:00');
  await addSampleData(center.ctx);
  const [next] = await comingWeek(center.staff);
  expect(next.spots_left).toBeLessThan(next.capacity);
});
