import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { useCenter } from './support/center';
import { clientFor } from './support/client';

const center = useCenter();
const NOBODY = { result: 'denied', repeat: false, member: null };
const entries = async () => (await center.staff.call('GET /staff/entries')).items;

describe('a code', () => {
  test.each([
    ['2026-10-20T16:59:59.999Z', 'expired'],
    ['2026-10-20T17:00:00.000Z', null],
    ['2026-10-20T17:00:59.999Z', null],
    ['2026-10-20T17:01:00.000Z', 'expired'],
  ])('signed at 17:00:10Z and scanned at %s has the reason %s', async (now, reason) => {
    const code = center.codeOf(await center.member(), Date.parse('2026-10-20T17:00:10Z'));
    await center.setClock(now);
    expect(await center.scan(code)).toMatchObject({
      result: reason ? 'denied' : 'granted',
      reason,
    });
  });

  test('garbled by a scanner is granted', async () => {
    const code = center.codeOf(await center.member());
    expect((await center.scan(`${code.toUpperCase().replaceAll('-', "'")}\r\n`)).result).toBe(
      'granted',
    );
  });

  test('is a repeat for 10 s and used after that, at that door only', async () => {
    const code = center.codeOf(await center.member());
    await center.scan(code);
    for (const time of ['10:00:02', '10:00:10']) {
      await center.setClock(`2026-10-20T${time}`);
      expect(await center.scan(code)).toMatchObject({ result: 'granted', repeat: true });
    }
    expect(await entries()).toHaveLength(1);

    await center.setClock('2026-10-20T10:00:20');
    expect(await center.scan(code)).toMatchObject({ result: 'denied', reason: 'code_used' });
    const { key } = await center.staff.call('POST /staff/doors', { id: 'changing-room' });
    expect(
      await clientFor(center.app, key).call('POST /door/verify', {
        payload: code,
        door_id: 'changing-room',
      }),
    ).toMatchObject({ result: 'granted', repeat: false });
  });

  test('scanned ten times at once is one entry and one opening', async () => {
    const code = center.codeOf(await center.member());
    const answers = await Promise.all(Array.from({ length: 10 }, () => center.scan(code)));
    expect(answers.map(({ result }) => result)).toEqual(Array(10).fill('granted'));
    expect(answers.filter(({ repeat }) => !repeat)).toHaveLength(1);
    expect(await entries()).toHaveLength(1);
  });

  test('is not used up by a denial', async () => {
    const ana = await center.member('Ana', { plan: null });
    expect(await center.enter(ana)).toMatchObject({
      reason: 'no_entitlement',
      member: { display_name: 'Ana' },
    });
    await center.sell(ana, 1);
    expect(await center.enter(ana)).toMatchObject({ result: 'granted', repeat: false });
    expect((await entries()).map(({ result }) => result)).toEqual(['granted', 'denied']);
  });

  test('that proves no identity names nobody and is not logged', async () => {
    const ana = await center.member();
    expect(await center.scan('hello\0')).toEqual({ ...NOBODY, reason: 'malformed' });
    for (const forged of [
      { secret: '00'.repeat(32) },
      { id: '11111111-1111-4111-8111-111111111111' },
    ]) {
      expect(await center.enter({ ...ana, ...forged })).toEqual({
        ...NOBODY,
        reason: 'bad_signature',
      });
    }
    expect(await entries()).toEqual([]);
  });

  test('with any change to its id, window or signature is denied', async () => {
    const [ana, berta] = [await center.member(), await center.member()];
    const code = center.codeOf(ana);
    const oneCharacter = fc
      .tuple(fc.integer({ min: 3, max: code.length - 1 }), fc.constantFrom(...'0123456789abcdef'))
      .map(([index, digit]) => code.slice(0, index) + digit + code.slice(index + 1));
    const [, , window] = code.split('.');
    await fc.assert(
      fc.asyncProperty(oneCharacter, async (changed) => {
        fc.pre(changed !== code);
        expect(await center.scan(changed)).toMatchObject(NOBODY);
      }),
      {
        seed: 3,
        numRuns: 200,
        examples: [
          [code.replace(ana.id, berta.id)],
          [code.replace(window, window - 1)],
          [code.replace(window, `0${window}`)],
        ],
      },
    );
  });
});

test('a plan admits at 21:00 on its last day and not at 00:00 on the next', async () => {
  const ana = await center.member('Ana', { plan: null });
  await center.sell(ana, 30, { starts_on: '2027-01-02' });
  await center.setClock('2027-01-31T21:00');
  expect((await center.enter(ana)).result).toBe('granted');
  await center.setClock('2027-02-01T00:00');
  expect((await center.enter(ana)).reason).toBe('no_entitlement');
});

test('a day pass allows re-entry, keeps its first use, and is spared while a membership runs', async () => {
  const [guest, member] = [await center.member('Guest', { plan: 1 }), await center.member()];
  await center.sell(member, 1);
  await Promise.all([center.enter(guest), center.enter(member)]);
  await center.setClock('2026-10-20T20:00');
  expect((await center.enter(guest)).result).toBe('granted');
  const uses = async (account) =>
    (await account.call('GET /me/access')).entitlements.map(({ used_at }) => used_at);
  expect(await uses(guest)).toEqual(['2026-10-20T08:00:00.000Z']);
  expect(await uses(member)).toEqual([null, null]);
});

test('only the key of that very door is heard, until it is revoked', async () => {
  const ana = await center.member();
  const { id, key } = await center.staff.call('POST /staff/doors', { id: ' Back Door ' });
  const scan = (bearer, door_id) =>
    clientFor(center.app, bearer).refusal('POST /door/verify', {
      payload: center.codeOf(ana),
      door_id,
    });
  expect(await clientFor(center.app, key).call('GET /door/pairing')).toEqual({
    door_id: 'back-door',
  });
  for (const bearer of [undefined, key, center.staff.token])
    expect(await scan(bearer, 'main')).toBe('401 invalid_door_key');
  expect(await center.staff.refusal('POST /staff/doors', { id })).toBe('409 already_exists');
  await center.staff.call(`DELETE /staff/doors/${id}`);
  expect(await scan(key, id)).toBe('401 invalid_door_key');
  expect(await entries()).toEqual([]);
});

test('the database holds no door key, door secret or token', async () => {
  const ana = await center.member();
  const { key } = await center.staff.call('POST /staff/doors', { id: 'side' });
  const { rows } = await center.ctx.db.execute(
    sql`select schema_to_xml('public', false, false, '')::text dump`,
  );
  expect(rows[0].dump).toContain(ana.email);
  for (const secret of [key, ana.secret, ana.token, ana.refreshToken])
    expect(rows[0].dump).not.toContain(secret);
});

test('staff check in a member whose phone is dead, unless nothing covers today', async () => {
  const [ana, prospect] = [
    await center.member('Ana', { plan: 1 }),
    await center.member('Pol', { plan: null }),
  ];
  await center.book(ana, await center.addClass('2026-10-20T10:30'));
  await center.staff.call(`POST /staff/members/${ana.id}/check-in`);
  expect(await entries()).toMatchObject([
    { result: 'granted', door_id: null, member: { display_name: 'Ana' } },
  ]);
  expect((await ana.call('GET /bookings')).items).toMatchObject([{ status: 'attended' }]);
  expect(await center.staff.refusal(`POST /staff/members/${prospect.id}/check-in`)).toBe(
    '403 no_entitlement',
  );
});
