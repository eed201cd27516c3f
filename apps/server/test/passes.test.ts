import { randomUUID } from 'node:crypto';

import { localDate } from '@center/core';
import { describe, expect, test } from 'vitest';

import { noticesOf, standings } from './support/bookings';
import { useCenter } from './support/center';

const center = useCenter();
const order = (days, more) => ({
  product_id: center.products[days].id,
  receipt: `local:paid:${randomUUID()}`,
  ...more,
});
const confirm = (member, body) => member.call('POST /purchases/confirm', body);
const prospect = () => center.member('Eva', { plan: null });
const dates = ({ valid_from, valid_to }) =>
  [valid_from, valid_to].map((at) => localDate(at, 'Europe/Madrid')).join(' to ');
const plansOf = async (member) => (await member.call('GET /me/access')).entitlements.map(dates);
const refund = ({ purchase }) => center.staff.call(`POST /staff/purchases/${purchase.id}/refund`);

describe('a receipt', () => {
  test('makes one entitlement at our price, however often it is sent, and is nobody else’s', async () => {
    const [eva, pol, body] = [await prospect(), await prospect(), order(30, { amount_cents: 1 })];
    const [first, second] = await Promise.all([confirm(eva, body), confirm(eva, body)]);
    expect([first.purchase.amount_cents, second]).toEqual([4990, first]);
    expect(await plansOf(eva)).toHaveLength(1);
    expect(await pol.request('POST /purchases/confirm', body)).toEqual({
      status: 409,
      body: { code: 'receipt_used', message: expect.any(String) },
    });
  });

  test('of a failed payment is kept as failed and grants nothing; a forged one is not kept', async () => {
    const eva = await prospect();
    expect(await confirm(eva, order(30, { receipt: 'local:failed:1' }))).toMatchObject({
      purchase: { status: 'failed' },
      entitlement: null,
    });
    expect(await eva.refusal('POST /purchases/confirm', order(30, { receipt: 'trust me' }))).toBe(
      '422 invalid_receipt',
    );
    expect((await eva.call('GET /purchases')).items).toMatchObject([{ status: 'failed' }]);
    expect(await plansOf(eva)).toEqual([]);
  });

  test('for a day pass is for the day asked, up to seven ahead, or today if that has gone', async () => {
    const eva = await prospect();
    for (const valid_on of ['2026-10-27', '2026-10-18']) await confirm(eva, order(1, { valid_on }));
    expect(await plansOf(eva)).toEqual(['2026-10-20 to 2026-10-20', '2026-10-27 to 2026-10-27']);
    expect(await eva.refusal('POST /purchases/confirm', order(1, { valid_on: '2026-10-28' }))).toBe(
      '422 too_far_ahead',
    );
  });
});

test('two monthly plans bought at once on 10 October run to 8 November and 8 December', async () => {
  await center.setClock('2026-10-10T12:00');
  const eva = await prospect();
  await Promise.all([confirm(eva, order(30)), confirm(eva, order(30))]);
  expect(await plansOf(eva)).toEqual(['2026-10-10 to 2026-11-08', '2026-11-09 to 2026-12-08']);
});

describe('a desk sale', () => {
  test('to an unknown address waits for its member, once per request id', async () => {
    const sale = { method: 'free', starts_on: '1/11/2026', request_id: randomUUID() };
    const first = await center.sell({ email: ' New@Example.test ' }, 30, sale);
    expect(await center.sell({ email: 'new@example.test' }, 30, sale)).toEqual(first);
    expect(first.purchase).toMatchObject({ status: 'paid', amount_cents: 0 });
    const member = await center.signIn('new@example.test');
    expect([(await member.call('GET /me')).display_name, await plansOf(member)]).toEqual([
      null,
      ['2026-11-01 to 2026-11-30'],
    ]);
  });

  test('with a start date inside a membership is refused and leaves nothing', async () => {
    const ana = await center.member();
    await expect(center.sell(ana, 30, { starts_on: '2026-11-18' })).rejects.toThrow(
      'membership_overlap',
    );
    expect((await ana.call('GET /purchases')).items).toHaveLength(1);
  });
});

describe('a refund', () => {
  test('pulls the queued membership forward, and so keeps the bookings', async () => {
    const [ana, session] = [await center.member(), await center.addClass('2026-10-26T19:00')];
    await center.sell(ana, 90);
    await center.setClock('2026-10-25T12:00');
    await center.book(ana, session);
    await refund(ana);
    expect(await plansOf(ana)).toEqual(['2026-10-25 to 2027-01-22']);
    expect(await standings([ana], session)).toEqual(['booked']);
  });

  test('shuts the door, cancels what is left uncovered, fills the places and tells the member once', async () => {
    const [ana, pol] = [await center.member(), await center.member()];
    const [lost, kept] = [
      await center.addClass('2026-10-21T19:00', { capacity: 1 }),
      await center.addClass('2026-10-22T19:00'),
    ];
    await center.sell(ana, 1, { starts_on: '2026-10-22' });
    for (const [member, session] of [
      [ana, lost],
      [pol, lost],
      [ana, kept],
    ])
      await center.book(member, session);
    expect([(await refund(ana)).status, (await refund(ana)).status]).toEqual([
      'refunded',
      'refunded',
    ]);
    expect([await standings([ana, pol], lost), await standings([ana], kept)]).toEqual([
      [null, 'booked'],
      ['booked'],
    ]);
    expect((await noticesOf(ana)).map(({ key }) => key)).toEqual(['booking_dropped', 'refunded']);
    expect((await center.enter(ana)).reason).toBe('no_entitlement');
  });

  test('is not undone by sending the receipt again, and needs a paid purchase', async () => {
    const [eva, body] = [await prospect(), order(30)];
    await refund(await confirm(eva, body));
    expect(await confirm(eva, body)).toMatchObject({
      purchase: { status: 'refunded' },
      entitlement: null,
    });
    await expect(
      refund(await confirm(eva, order(30, { receipt: 'local:failed:2' }))),
    ).rejects.toThrow('not_refundable');
  });
});
