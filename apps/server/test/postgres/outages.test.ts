import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { postgresProgram } from '../../../../scripts/postgres.js';
import { newPhoto } from '../support/photos';
import { openProductionCenter, temporaryDatabase, temporaryFile } from '../support/production';
import { codeIn } from '../support/smtp';

const run = (program, ...args) => promisify(execFile)(postgresProgram(program), args);

test('mail written while the mail server is down arrives afterwards, across a restart', async () => {
  const center = await openProductionCenter();
  const { email } = await center.member('Ana');
  await center.mail.stop();

  await center.staff.call('POST /staff/announcements', { title: 'Closed', body: 'On Friday.' });
  await center.anonymous.call('POST /auth/code', { email: 'new@example.test' });
  await center.server.until(/(mail not sent[^]*){3}/);
  await center.server.stop();
  await center.startAgain();
  await center.mail.start();

  const code = codeIn(await center.mail.take('new@example.test'));
  const { status } = await center.anonymous.request('POST /auth/verify', {
    email: 'new@example.test',
    code,
  });
  expect(status).toBe(200);
  expect((await center.mail.take(email)).subject).toBe('Closed');
});

test('restored from a dump, it has its members, photos and bookings, and phones open the door', async () => {
  const center = await openProductionCenter();
  const ana = await center.member('Ana');
  const booking = await ana.call(`POST /sessions/${(await center.addClass()).id}/bookings`);
  const url = await newPhoto(center.server, ana);
  const profile = await ana.call('PATCH /me', { avatar_url: url });
  const readPhoto = async () =>
    Buffer.from(await (await fetch(center.server.url + url)).arrayBuffer());
  const photo = await readPhoto();

  const dump = temporaryFile();
  await run('pg_dump', '--format=custom', '--file', dump, center.env.DATABASE_URL);
  await center.server.stop();
  const DATABASE_URL = await temporaryDatabase();
  await run('pg_restore', '--exit-on-error', '--no-owner', '--dbname', DATABASE_URL, dump);
  await center.startAgain({ DATABASE_URL });

  expect(await ana.call('GET /me')).toEqual(profile);
  expect((await ana.call('GET /bookings')).items).toMatchObject([
    { id: booking.id, status: 'booked' },
  ]);
  expect(photo.subarray(0, 2).toString('hex')).toBe('ffd8');
  expect(await readPhoto()).toEqual(photo);
  expect((await center.scan(ana)).body.result).toBe('granted');
  expect((await center.signIn(ana.email)).qr_secret).toBe(ana.qr_secret);
});
