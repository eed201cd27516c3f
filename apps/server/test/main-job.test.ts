import { expect, test } from 'vitest';

import { useCenter } from './support/center';

const center = useCenter();

test('a newcomer signs in, buys a day pass, books a class and gets through the door', async () => {
  const session = await center.addClass('2026-10-20T19:00');
  await center.anonymous.call('POST /auth/code', { email: 'new@example.test', locale: 'ca' });
  const ana = await center.signIn('new@example.test');
  expect(await ana.call('PATCH /me', { display_name: 'Ana' })).toMatchObject({ locale: 'ca' });

  const order = { product_id: center.products[1].id, receipt: 'local:paid:1' };
  expect(await ana.call('POST /purchases/confirm', order)).toMatchObject({
    purchase: { status: 'paid', amount_cents: 1200 },
    entitlement: { valid_from: '2026-10-19T22:00:00.000Z', valid_to: '2026-10-20T21:59:59.999Z' },
  });

  await center.book(ana, session);
  expect((await ana.call('GET /schedule?week=2026-10-25')).sessions).toMatchObject([
    {
      id: session.id,
      spots_left: 19,
      faces: [{ display_name: 'Ana' }],
      my_booking: { status: 'booked' },
    },
  ]);

  await center.setClock('2026-10-20T18:45');
  expect(await center.enter(ana)).toEqual({
    result: 'granted',
    reason: null,
    repeat: false,
    member: { display_name: 'Ana', avatar_url: null },
  });
  expect((await ana.call('GET /bookings')).items).toMatchObject([{ status: 'attended' }]);
  expect((await ana.call('GET /me/access')).entitlements).toMatchObject([
    { used_at: '2026-10-20T16:45:00.000Z' },
  ]);
  expect(await ana.call('GET /me/stats')).toEqual({
    streak: 1,
    total_classes: 1,
    training_days_this_month: 1,
  });
});
