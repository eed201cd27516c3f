import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { MINUTE } from '@center/core';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';

import { DEMO } from '../../src/demo/accounts';
import { runCli, spawnCli } from '../support/cli';
import { clientFor } from '../support/client';
import {
  openProductionCenter,
  SETTINGS,
  startServe,
  temporaryDatabase,
} from '../support/production';
import { codeIn, startMailServer, UNKNOWN_MAILBOX } from '../support/smtp';

test('the main job, with the code from a real mail server and the plan sold at the desk', async () => {
  const center = await openProductionCenter();
  const session = await center.addClass(30 * MINUTE);
  const ana = await center.signIn('ana@example.test');
  expect((await center.scan(ana)).body).toMatchObject({ reason: 'no_entitlement' });

  const member = await center.member('Ana');
  expect(await member.call(`POST /sessions/${session.id}/bookings`)).toMatchObject({
    status: 'booked',
  });
  expect((await center.scan(member)).body).toMatchObject({
    result: 'granted',
    member: { display_name: 'Ana' },
  });
  expect((await member.call('GET /bookings')).items).toMatchObject([{ status: 'attended' }]);
});

test('nothing of the demo works', async () => {
  const center = await openProductionCenter();
  const { anonymous, dayPass } = center;
  const ana = await center.member('Ana');

  for (const email of [DEMO.staffEmail, ana.email]) {
    expect(await anonymous.refusal('POST /auth/verify', { email, code: DEMO.code })).toBe(
      '401 invalid_code',
    );
  }
  const order = { product_id: dayPass.id, receipt: 'local:paid:1' };
  expect(await ana.refusal('POST /purchases/confirm', order)).toBe('422 invalid_receipt');
  expect((await center.scan(ana, DEMO.doorKey)).status).toBe(401);
  expect(await anonymous.refusal('PUT /demo/clock', { now: null })).toBe('404 not_found');
  expect(await anonymous.call('GET /center')).toMatchObject({ mode: 'production', demo: null });
});

test('each mode refuses a database that the other made', async () => {
  const [demoUrl, productionUrl] = [await temporaryDatabase(), await temporaryDatabase()];
  const demoOn = (url) => spawnCli(['demo', '--empty', '--port', '0', '--database-url', url]);
  const demo = demoOn(demoUrl);
  onTestFinished(() => demo.stop());
  await demo.until(/running/);
  await runCli(['door', 'add', 'main'], { DATABASE_URL: productionUrl });

  const refused = (mode) => ({
    status: 1,
    stderr: expect.stringContaining(`made in ${mode} mode`),
  });
  expect(await runCli(['serve'], { ...SETTINGS, DATABASE_URL: demoUrl })).toMatchObject(
    refused('demo'),
  );
  expect(await demoOn(productionUrl).finished).toMatchObject(refused('production'));
});

test('processes that start together on an empty database seed it once and share everything', async () => {
  const DATABASE_URL = await temporaryDatabase();
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const env = { ...SETTINGS, DATABASE_URL, SMTP_URL: mail.url };
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => startServe(env)));

  const email = 'ana@example.test';
  await clientFor(first.url).call('POST /auth/code', { email });
  const code = codeIn(await mail.take(email));
  const { access_token } = await clientFor(second.url).call('POST /auth/verify', { email, code });
  expect((await clientFor(third.url, access_token).call('GET /products')).items).toHaveLength(4);
});

test('a door is added once', async () => {
  const env = { DATABASE_URL: await temporaryDatabase() };
  expect((await runCli(['door', 'add', 'Side Door'], env)).stdout).toMatch(/^[\da-f]{48}\n$/);
  expect(await runCli(['door', 'add', 'side-door'], env)).toEqual({
    status: 1,
    stdout: '',
    stderr: 'There is a door named side-door already.\n',
  });
});

test('SIGTERM lets a request under way finish, and waits for no silent connection', async () => {
  const { server, anonymous, staff } = await openProductionCenter();
  await once(connect(server.port, '127.0.0.1'), 'connect');
  const phone = new WebSocket(`ws://127.0.0.1:${server.port}/live`, ['bearer', staff.token]);
  await once(phone, 'open');
  phone.pause();
  onTestFinished(() => phone.terminate());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/auth/code`, { method: 'POST', headers });
  await once(slow, 'continue');

  const finished = server.stop('SIGTERM');
  await expect.poll(() => anonymous.request('GET /health').catch(() => 'closed')).toBe('closed');
  const [response] = await once(slow.end('{"email":"ana@example.test"}'), 'response');
  response.resume();

  expect(response.statusCode).toBe(204);
  expect((await finished).status).toBe(0);
});

test('the log holds no code, token, secret or address', async () => {
  const center = await openProductionCenter();
  const ana = await center.member('Ana');
  await center.scan(ana);
  await center.anonymous.call('POST /auth/code', { email: ana.email });
  const mail = await center.mail.take(ana.email);
  const [, token] = /#token=(\S+)/.exec(mail.text);
  await center.anonymous.call('POST /auth/verify', { token });
  await center.anonymous.request(`GET /calendar/${token}?secret=${ana.qr_secret}`);
  await center.anonymous.call('POST /auth/code', { email: UNKNOWN_MAILBOX });
  await center.server.until(/mail refused/);

  const { stdout, stderr } = await center.server.stop();
  const secrets = [ana.access_token, ana.refresh_token, ana.qr_secret, token, center.doorKey];
  for (const secret of [...secrets, SETTINGS.APP_SECRET, '@example.test']) {
    expect(stdout + stderr).not.toContain(secret);
  }
  expect(stdout + stderr).not.toMatch(new RegExp(`\\b(${ana.code}|${codeIn(mail)})\\b`));
});
