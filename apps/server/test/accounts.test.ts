import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@center/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { devices } from '../src/db/schema';
import { checkStoreReceipts } from '../src/gateways/receipts/receipts';
import { createServer } from '../src/server';
import { readCenter } from '../src/settings';
import { clientFor } from './support/client';
import { openTestStore } from './support/database';

// Production mode: the demo takes 000000 and counts no tries.
const mails = [];
let server, anonymous;

beforeAll(async () => {
  server = await createServer({
    store: await openTestStore(),
    center: { ...readCenter({}), mode: 'production', stores: [], demo: null },
    publicUrl: 'https://center.example',
    appSecret: 'a-secret-of-more-than-32-characters',
    sendMail: async (mail) => void mails.push(mail),
    checkReceipt: checkStoreReceipts({}),
  });
  server.ctx.clock.set(Date.parse('2026-10-20T08:00:00Z'));
  anonymous = clientFor(server.app);
});
afterAll(() => server.app.close());

const pass = (ms) => server.ctx.clock.set(server.ctx.clock.now() + ms);
const verify = (body) => anonymous.request('POST /auth/verify', body);
const verdict = (body) => anonymous.refusal('POST /auth/verify', body);
const refresh = ({ refresh_token }) => anonymous.request('POST /auth/refresh', { refresh_token });
const me = async ({ access_token }) =>
  (await clientFor(server.app, access_token).request('GET /me')).status;

async function ask(email = `${randomUUID()}@example.test`, locale?) {
  mails.length = 0;
  await anonymous.call('POST /auth/code', { email, locale });
  await expect.poll(() => mails.length).toBe(1);
  const [{ to, text }] = mails;
  const [code] = /\b\d{6}\b/.exec(text);
  const [, token] = /https:\/\/center\.example\/app\/sign-in#token=(\S+)/.exec(text);
  return {
    email: to,
    code,
    token,
    wrong: { email: to, code: code === '111111' ? '222222' : '111111' },
  };
}

async function signIn(email?) {
  const mailed = await ask(email);
  return (await verify({ email: mailed.email, code: mailed.code })).body;
}

describe('a mailed code', () => {
  test('signs in once, however the address and the digits are typed', async () => {
    const { email, code, token } = await ask('  Nuria@Example.TEST ', 'ca');
    const { body } = await verify({
      email: 'NURIA@example.test ',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(body.profile).toMatchObject({
      email: 'nuria@example.test',
      display_name: null,
      role: 'member',
      locale: 'ca',
    });
    expect(body.qr_secret).toMatch(/^[0-9a-f]{64}$/);
    expect([await verdict({ email, code }), await verdict({ token })]).toEqual([
      '401 invalid_code',
      '401 invalid_link',
    ]);
  });

  test('lasts ten minutes, and so does its link', async () => {
    const [early, late] = [await ask(), await ask()];
    pass(10 * MINUTE - 1);
    expect((await verify({ email: early.email, code: early.code })).status).toBe(200);
    pass(1);
    expect(await verdict({ email: late.email, code: late.code })).toBe('401 invalid_code');
    expect(await verdict({ token: late.token })).toBe('401 invalid_link');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries at once answers %i', async (tries, status) => {
    const { email, code, wrong } = await ask();
    await Promise.all(Array.from({ length: tries }, () => verify(wrong)));
    expect((await verify({ email, code })).status).toBe(status);
  });

  test('is blocked for an hour after 15 wrong tries, but its link is not', async () => {
    const email = 'guessed@example.test';
    for (let asked = 0; asked < 3; asked += 1) {
      const { wrong } = await ask(email);
      for (let tried = 0; tried < 5; tried += 1) await verify(wrong);
    }
    const { code, token } = await ask(email);
    expect(await verdict({ email, code })).toBe('429 too_many_tries');
    expect((await verify({ token })).status).toBe(200);
    pass(HOUR);
    expect((await signIn(email)).profile.email).toBe(email);
  });

  test('cannot flood an address, and asking again spoils no link', async () => {
    const { email, token } = await ask();
    for (let asked = 1; asked < 10; asked += 1) await ask(email);
    expect(await anonymous.refusal('POST /auth/code', { email })).toBe('429 rate_limited');
    expect((await verify({ token })).status).toBe(200);
  });

  test('gives nothing away about who has an account', async () => {
    const { profile } = await signIn();
    const answers = (email) => verify({ email, code: '000000' });
    expect(await answers(profile.email)).toEqual(await answers('nobody@example.test'));
  });
});

describe('tokens', () => {
  test('an access token lasts an hour, and is no refresh token', async () => {
    const session = await signIn();
    expect([
      await me({ access_token: session.refresh_token }),
      (await refresh({ refresh_token: session.access_token })).status,
    ]).toEqual([401, 401]);
    pass(HOUR - 1);
    expect(await me(session)).toBe(200);
    pass(1);
    expect(await clientFor(server.app, session.access_token).refusal('GET /me')).toBe(
      '401 token_expired',
    );
    expect(await me((await refresh(session)).body)).toBe(200);
  });

  test('a refresh token works until its successor is used; after that it signs the device out', async () => {
    const first = await signIn();
    const otherPhone = await signIn(first.profile.email);
    const lostReply = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    expect(second.refresh_token).toBe(lostReply.refresh_token);
    const third = (await refresh(second)).body;
    expect((await refresh(first)).status).toBe(401);
    expect([await me(third), (await refresh(third)).status, await me(otherPhone)]).toEqual([
      401, 401, 200,
    ]);
  });

  test('signing out ends one sign-in and keeps the door secret', async () => {
    const phone = await signIn();
    const device = { push_token: 'her-phone', platform: 'ios' };
    await clientFor(server.app, phone.access_token).call('POST /devices', device);
    await anonymous.call('POST /auth/sign-out', { sign_out_token: phone.sign_out_token });
    expect(await server.ctx.db.select().from(devices)).toEqual([]);
    expect([await me(phone), (await refresh(phone)).status]).toEqual([401, 401]);
    expect((await signIn(phone.profile.email)).qr_secret).toBe(phone.qr_secret);
  });

  test('the sign-out token opens nothing', async () => {
    const phone = await signIn();
    const token = phone.sign_out_token;
    expect([
      await me({ access_token: token }),
      (await refresh({ refresh_token: token })).status,
      (await verify({ token })).status,
      await me(phone),
    ]).toEqual([401, 401, 401, 200]);
  });

  test('signing out everywhere ends every token and pending code, and changes the secret', async () => {
    const phone = await signIn();
    const { email } = phone.profile;
    const [tablet, { token }] = [await signIn(email), await ask(email)];
    await clientFor(server.app, phone.access_token).call('POST /me/sign-out-everywhere');
    expect([
      await me(phone),
      (await refresh(tablet)).status,
      (await verify({ token })).status,
    ]).toEqual([401, 401, 401]);
    expect((await signIn(email)).qr_secret).not.toBe(phone.qr_secret);
  });
});
