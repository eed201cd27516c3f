import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { createDemoServer } from '../src/demo/server';
import { createSmtpMailer, isRecipientRefused } from '../src/gateways/mail';
import { sendCode } from '../src/modules/auth/codes';
import { COMPOSERS } from '../src/modules/mail/compose';
import { useCenter } from './support/center';
import { driveDemo } from './support/client';
import { openTestStore } from './support/database';
import { codeIn, startMailServer, UNKNOWN_MAILBOX } from './support/smtp';

const center = useCenter();

async function mailTo(address, mails = center.mails) {
  const find = () => mails.find(({ to }) => to === address);
  await expect.poll(find).toBeDefined();
  return find();
}

const newestIn = async (table) =>
  (await center.ctx.db.execute(sql.raw(`select id from ${table} order by seq desc`))).rows[0].id;

test.each([
  ['en', 'is your code'],
  ['es', 'es tu código'],
  ['ca', 'és el teu codi'],
])('the sign-in mail in %s holds a code that works', async (locale, words) => {
  const email = `${locale}@example.test`;
  await center.anonymous.call('POST /auth/code', { email, locale });
  const mail = await mailTo(email);
  expect(mail.subject).toContain(`${codeIn(mail)} ${words}`);
  expect(mail.html).toContain(`<html lang="${locale}">`);
  const { profile } = await center.anonymous.call('POST /auth/verify', {
    email,
    code: codeIn(mail),
  });
  expect(profile).toMatchObject({ email, locale });
});

test('its link carries the token in the fragment, and signs in', async () => {
  await center.anonymous.call('POST /auth/code', { email: 'link@example.test' });
  const mail = await mailTo('link@example.test');
  const [link, token] = /https:\/\/center\.example\/app\/sign-in#token=(\S+)/.exec(mail.text);
  expect(mail.html).toContain(`href="${link}"`);
  expect((await center.anonymous.call('POST /auth/verify', { token })).profile.email).toBe(mail.to);
});

test('a notice is mailed in the member’s language, links to its class, and keeps typed text as text', async () => {
  const ana = await center.member('Ana', { locale: 'ca' });
  const session = await center.addClass('2026-10-21T19:00');
  await center.book(ana, session);
  await center.staff.call(`POST /staff/sessions/${session.id}/cancel`, {
    reason: '<b>Fuita</b> & $& obres',
  });

  const mail = await mailTo(ana.email);
  const [inboxed] = (await ana.call('GET /notifications')).items;
  expect(mail.subject).toBe(inboxed.title);
  expect(mail.text).toContain('<b>Fuita</b> & $& obres');
  expect(mail.text).toContain(`Obre a l’app: https://center.example/app/classes/${session.id}`);
  expect(mail.html).toContain('&lt;b&gt;Fuita&lt;/b&gt; &amp; $&amp; obres');
});

test('nothing is written for a muted category, an expired code or a row that is gone', async () => {
  const { ctx } = center;
  const ana = await center.member('Ana');
  const session = await center.addClass('2026-10-21T19:00');
  await center.book(ana, session);
  await center.staff.call(`POST /staff/sessions/${session.id}/cancel`, { reason: 'Works' });
  await center.anonymous.call('POST /auth/code', { email: ana.email });
  const [notice, code] = [await newestIn('notifications'), await newestIn('sign_in_codes')];
  expect(await COMPOSERS.notification(ctx, notice)).not.toBeNull();
  expect(await COMPOSERS.sign_in(ctx, code)).not.toBeNull();

  await ana.call('PATCH /me', { muted_categories: ['schedule_change'] });
  ctx.clock.set(ctx.clock.now() + 600_000);
  expect(await COMPOSERS.notification(ctx, notice)).toBeNull();
  expect(await COMPOSERS.sign_in(ctx, code)).toBeNull();
  expect(await COMPOSERS.notification(ctx, crypto.randomUUID())).toBeNull();
});

test('an order is queued only if its transaction commits', async () => {
  const { ctx } = center;
  const id = crypto.randomUUID();
  const queued = (db) => db.execute(sql`select data from pgboss.job where data->>'id' = ${id}`);
  const attempt = ctx.transaction(async (tx) => {
    await ctx.outbox.enqueue(tx, [{ kind: 'sign_in', id }]);
    expect((await queued(tx)).rows).toEqual([{ data: { id } }]);
    throw new Error('undone');
  });
  await expect(attempt).rejects.toThrow('undone');
  expect((await queued(ctx.db)).rows).toEqual([]);
});

test('a sign-in code does not wait behind an announcement to 5,000 members', async () => {
  const sent = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { app, ctx } = await createDemoServer({
    store: await openTestStore(),
    publicUrl: 'https://center.example',
    empty: true,
    async sendMail(mail) {
      sent.push(mail);
      if (mail.subject === 'Closed') await held;
    },
  });
  onTestFinished(() => (release(), app.close()));
  await ctx.db.execute(sql`
    insert into profiles (email, locale, display_name, created_at)
    select n || '@example.test', 'en', 'Member', '2026-01-01' from generate_series(1, 5000) n`);
  const { staff } = await driveDemo(app);
  const { recipients } = await staff.call('POST /staff/announcements', {
    title: 'Closed',
    body: 'On Friday.',
  });
  await expect.poll(() => sent.length).toBeGreaterThan(0);

  await sendCode(ctx, 'new@example.test');
  await mailTo('new@example.test', sent);
  expect(recipients).toBeGreaterThanOrEqual(5000);
  expect(sent.length).toBeLessThan(10);

  // Nor does the rest of the announcement hold the process until it is all sent.
  release();
  await expect.poll(() => sent.length).toBeGreaterThan(10);
  expect(sent.length).toBeLessThan(recipients);
});

test('over SMTP, a subject adds no header, and only a refused mailbox is final', async () => {
  const server = await startMailServer();
  const send = createSmtpMailer(server.url, 'Dojo Ràpid <hello@center.example>');
  const mail = {
    to: 'ana@example.test',
    subject: 'Cancel·lada\r\nBcc: eve@example.test',
    text: 'Sí',
    html: 'Sí',
  };

  await send(mail);
  const received = await server.take(mail.to);
  expect(received.subject).toBe('Cancel·lada Bcc: eve@example.test');
  expect(received.from.value).toEqual([{ name: 'Dojo Ràpid', address: 'hello@center.example' }]);
  expect(received.bcc).toBeUndefined();

  expect(await send({ ...mail, to: UNKNOWN_MAILBOX }).catch(isRecipientRefused)).toBe(true);
  await server.stop();
  expect(await send(mail).catch(isRecipientRefused)).toBe(false);
});
