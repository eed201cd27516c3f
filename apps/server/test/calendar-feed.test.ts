import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { useCenter } from './support/center';
import { statusOf } from './support/photos';

const center = useCenter();

const subscribe = async (account) => (await account.call('POST /me/calendar-feed')).url;

/** The feed as another library reads it, without a token. */
async function eventsAt(url) {
  const reply = await center.app.inject(url);
  expect(reply.headers['content-type']).toBe('text/calendar; charset=utf-8');
  return new ICAL.Component(ICAL.parse(reply.body)).getAllSubcomponents('vevent').map((part) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      part,
    );
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    const status = part.getFirstPropertyValue('status');
    return { uid, sequence, summary, location, description, start, end, status };
  });
}

test('it follows a promotion, a move across the clock change and cancellations', async () => {
  const [ana, biel] = [await center.member('Ana', { locale: 'ca' }), await center.member('Biel')];
  const name = center.disciplines[0].name_ca;
  const session = await center.addClass('2026-10-24T19:00', { capacity: 1, duration_min: 90 });
  const [anaUrl, bielUrl] = [await subscribe(ana), await subscribe(biel)];
  const place = await center.book(biel, session);
  await center.book(ana, session);
  const [waiting] = await eventsAt(anaUrl);
  expect(waiting).toMatchObject({
    summary: `Llista d’espera: ${name}`,
    status: 'TENTATIVE',
    start: '2026-10-24T17:00:00.000Z',
    end: '2026-10-24T18:30:00.000Z',
  });

  await biel.call(`DELETE /bookings/${place.id}`);
  await center.staff.call(`PATCH /staff/sessions/${session.id}`, { starts_at: '2026-10-25T19:00' });
  const moved = await eventsAt(anaUrl);
  expect(moved).toMatchObject([
    { uid: waiting.uid, summary: name, status: 'CONFIRMED', start: '2026-10-25T18:00:00.000Z' },
  ]);
  expect(moved[0].sequence).toBeGreaterThan(waiting.sequence);
  expect(await eventsAt(bielUrl)).toEqual([]);

  await center.staff.call(`POST /staff/sessions/${session.id}/cancel`, { reason: 'Flood' });
  expect(await eventsAt(anaUrl)).toEqual([]);
});

test('what staff typed stays text', async () => {
  const ana = await center.member('Ana', { locale: 'en' });
  const description = `A\\n;b,c\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:Extra ${'🥋à'.repeat(60)}`;
  await center.book(
    ana,
    await center.addClass('2026-10-21T19:00', { room: 'A; B, C', description }),
  );
  expect(await eventsAt(await subscribe(ana))).toMatchObject([
    {
      location: `${center.ctx.center.name}, A; B, C`,
      description: `Coach: Marta\n\n${description.replace(/\r\n?/g, '\n')}`,
    },
  ]);
});

test('the address stays the same until it is revoked or the member signs out everywhere', async () => {
  const ana = await center.member('Ana');
  expect(await ana.call('GET /me/calendar-feed')).toEqual({ url: null });
  const first = await subscribe(ana);
  expect(first).toMatch(/^https:\/\/center\.example\/calendar\/[\da-f-]{36}\.ics$/);
  expect(await subscribe(ana)).toBe(first);
  expect(await ana.call('DELETE /me/calendar-feed')).toEqual({ url: null });

  const second = await subscribe(ana);
  expect([await statusOf(center, first), await statusOf(center, second)]).toEqual([404, 200]);
  await ana.call('POST /me/sign-out-everywhere');
  expect(await statusOf(center, second)).toBe(404);
});
