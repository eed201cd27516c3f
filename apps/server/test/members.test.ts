import { describe, expect, test } from 'vitest';

import { useCenter } from './support/center';

const center = useCenter();

async function search(typed) {
  const { items } = await center.staff.call(`GET /staff/members?q=${encodeURIComponent(typed)}`);
  return items.map(({ display_name }) => display_name);
}

async function enrol(people) {
  for (const [email, display_name] of Object.entries(people)) {
    await (await center.signIn(email)).call('PATCH /me', { display_name });
  }
}

const change = (account, body) => center.staff.request(`PATCH /staff/members/${account.id}`, body);

describe('finding a member', () => {
  test.each([
    ['NURIA', ['Núria Puig Muñoz']],
    ['  muñoz,  núria ', ['Núria Puig Muñoz']],
    ['nu\u0301ria munoz', ['Núria Puig Muñoz']],
    ["marcelli d'alos", ['Marcel·lí d’Alòs']],
    ['NP@Mail.test', ['Núria Puig Muñoz']],
    ['ana', ['Ana 100%', 'Adriana']],
    ['%', ['Ana 100%']],
    ['_', ['Adriana']],
    ['\\', []],
    ['nuria alos', []],
  ])('"%s" finds %j', async (typed, names) => {
    await enrol({
      'np@mail.test': 'Núria Puig Muñoz',
      'md@mail.test': 'Marcel·lí d’Alòs',
      'a_r@mail.test': 'Adriana',
      'a@mail.test': 'Ana 100%',
    });
    expect(await search(typed)).toEqual(names);
  });

  test('of more matches than fit, those whose name starts with the word come first', async () => {
    const adrianas = Array.from({ length: 35 }, (_, index) => `Adriana ${10 + index}`);
    const names = [...adrianas, 'Ana', 'Zoe Anaya'];
    await enrol(Object.fromEntries(names.map((name, index) => [`${index}@mail.test`, name])));
    await center.signIn('nameless@mail.test');

    expect(await search('ana')).toEqual(['Ana', 'Zoe Anaya', ...adrianas.slice(0, 28)]);
    expect(await search('adri')).toEqual(adrianas.slice(0, 30));
    expect(await search('')).toEqual(adrianas.slice(0, 30));
    expect(await search('nameless')).toEqual([null]);
  });

  test('the file holds the details, plans and purchases', async () => {
    const ana = await center.member('Ana', { phone: '600 11 22 33' });
    expect(await center.staff.call(`GET /staff/members/${ana.id}`)).toMatchObject({
      profile: { email: ana.email, phone: '600112233' },
      entitlements: [ana.entitlement],
      purchases: [ana.purchase],
    });
  });
});

describe('correcting an address', () => {
  async function expectLockedOut(account) {
    const { refreshToken: refresh_token } = account;
    expect(await account.refusal('GET /me')).toBe('401 unauthorized');
    expect(await account.refusal('POST /auth/refresh', { refresh_token })).toBe('401 unauthorized');
    expect(await center.enter(account)).toMatchObject({ reason: 'bad_signature' });
  }

  test('moves the account, and ends its tokens, door secret and pending link', async () => {
    const ana = await center.member('Ana');
    await center.anonymous.call('POST /auth/code', { email: ana.email });
    const mailed = () => center.mails.find(({ to }) => to === ana.email);
    await expect.poll(mailed).toBeDefined();
    const [, token] = /#token=(\S+)/.exec(mailed().text);

    expect((await change(ana, { email: ' Ana@Mail.test' })).body.email).toBe('ana@mail.test');
    await expectLockedOut(ana);
    expect(await center.anonymous.refusal('POST /auth/verify', { token })).toBe('401 invalid_link');
    const again = await center.signIn('ana@mail.test');
    expect(again.id).toBe(ana.id);
    expect(await center.enter(again)).toMatchObject({ result: 'granted' });
  });

  test("refuses another account's address, and the same one signs nobody out", async () => {
    const [ana, biel] = [await center.member('Ana'), await center.member('Biel')];
    expect((await change(ana, { email: biel.email, role: 'staff' })).body.code).toBe('email_taken');
    await change(ana, { email: ana.email.toUpperCase() });
    expect(await ana.call('GET /me')).toMatchObject({ email: ana.email, role: 'member' });
  });

  test('resetting access does the same without moving the account', async () => {
    const ana = await center.member('Ana');
    await center.staff.call(`POST /staff/members/${ana.id}/reset-access`);
    await expectLockedOut(ana);
    expect(await center.enter(await center.signIn(ana.email))).toMatchObject({ result: 'granted' });
  });
});

describe('roles', () => {
  test('a change applies to the very next request', async () => {
    const ana = await center.member('Ana');
    await change(ana, { role: 'staff' });
    expect((await ana.request('GET /staff/members')).status).toBe(200);
    await change(ana, { role: 'member' });
    expect(await ana.refusal('GET /staff/members')).toBe('403 forbidden');
  });

  test('the last staff member can be neither demoted nor deleted', async () => {
    const { staff } = center;
    expect((await change(staff, { role: 'member' })).body.code).toBe('last_staff');
    expect(await staff.refusal(`DELETE /staff/members/${staff.id}`)).toBe('409 last_staff');
  });
});
