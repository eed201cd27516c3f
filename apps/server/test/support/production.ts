import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY, signDoorCode } from '@center/core';
import { onTestFinished } from 'vitest';

import { createProductionServer } from '../../src/commands/serve';
import { readSettings } from '../../src/settings';
import { runCli, spawnCli } from './cli';
import { clientFor } from './client';
import { createDatabase, openTestStore } from './database';
import { codeIn, startMailServer } from './smtp';

/** Enough for `serve` to accept. Nothing listens at these addresses. */
export const SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:1/center',
  PUBLIC_URL: 'https://center.example',
  APP_SECRET: 'a-secret-of-more-than-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'The Center <hello@center.example>',
  PLAY_API_URL: 'http://127.0.0.1:1',
  PORT: '0',
};

/** The path of a file that lasts as long as the test. */
export function temporaryFile(content = '') {
  const folder = mkdtempSync(join(tmpdir(), 'center-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'file'), content);
  return join(folder, 'file');
}

export async function temporaryDatabase() {
  const database = await createDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** `serve` as a process, once it listens. It ends with the test at the latest. */
export async function startServe(env) {
  const process = spawnCli(['serve'], env);
  onTestFinished(() => process.stop('SIGKILL'));
  const [, port] = await process.until(/ from .*:(\d+)\n/);
  return { ...process, port, url: `http://127.0.0.1:${port}` };
}

const signInThrough = (mail, target) => async (email) => {
  await clientFor(target).call('POST /auth/code', { email });
  const code = codeIn(await mail.take(email));
  const session = await clientFor(target).call('POST /auth/verify', { email, code });
  return Object.assign(clientFor(target, session.access_token), session, { email, code });
};

/** A center set up as docs/deploy.md says: a mail server, a staff member, a door and `serve`. */
export async function openProductionCenter(more = {}) {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const DATABASE_URL = more.DATABASE_URL ?? (await temporaryDatabase());
  const env = { ...SETTINGS, DATABASE_URL, SMTP_URL: mail.url, ...more };
  await runCli(['staff', 'add', ' Owner@Example.test '], env);
  const doorKey = (await runCli(['door', 'add', 'main'], env)).stdout.trim();
  const server = await startServe(env);
  const anonymous = clientFor(server.url);
  const signIn = signInThrough(mail, server.url);

  const staff = await signIn('owner@example.test');
  const [dayPass, monthly] = (await staff.call('GET /products')).items;
  const [discipline] = (await staff.call('GET /disciplines')).items;

  const center = {
    env,
    mail,
    server,
    anonymous,
    staff,
    doorKey,
    dayPass,
    signIn,
    /** On the same port, so that every client goes on working. */
    async startAgain(changes = {}) {
      center.server = await startServe({ ...env, PORT: server.port, ...changes });
    },
    async member(name) {
      const account = await signIn(`${name.toLowerCase()}@example.test`);
      await account.call('PATCH /me', { display_name: name });
      const sale = { email: account.email, product_id: monthly.id, method: 'cash' };
      await staff.call('POST /staff/sales', sale);
      return account;
    },
    members: (count) =>
      Promise.all(Array.from({ length: count }, (_, index) => center.member(`Member${index}`))),
    async addClass(startsIn = DAY, capacity = 20) {
      const { items } = await staff.call('POST /staff/sessions', {
        discipline_id: discipline.id,
        starts_at: new Date(Date.now() + startsIn).toISOString(),
        capacity,
        ...{ coach_name: 'Marta', duration_min: 60, level: 'all', room: 'Dojo' },
      });
      return items[0];
    },
    scan: ({ profile, qr_secret }, key = doorKey) =>
      clientFor(server.url, key).request('POST /door/verify', {
        payload: signDoorCode(profile.id, qr_secret, Date.now()),
        door_id: 'main',
      }),
  };
  return center;
}

/** The production server in this process, closed when the test ends. */
export async function openProductionApp(more = {}, store?) {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const settings = readSettings({ ...SETTINGS, SMTP_URL: mail.url, ...more });
  const server = await createProductionServer(settings, store ?? (await openTestStore()));
  onTestFinished(() => server.app.close());
  server.app.log.level = 'fatal';
  return { ...server, signIn: signInThrough(mail, server.app) };
}
