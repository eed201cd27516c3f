import { expect, test } from 'vitest';

import { readCenter, readSettings } from '../src/settings';
import { runCli } from './support/cli';
import { SETTINGS } from './support/production';

test('serve names every missing setting in one message', async () => {
  const { status, stderr } = await runCli(['serve'], { SMTP_URL: ' ' });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'APP_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

test('serve says so when it cannot reach its database', async () => {
  expect(await runCli(['serve'], SETTINGS)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL: .*\n$/),
  });
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/center'],
  ['PUBLIC_URL', 'http://center.test'],
  ['PUBLIC_URL', 'https://center.test/members'],
  ['PUBLIC_URL', 'center.test'],
  ['APP_SECRET', 'only-31-characters-in-this-text'],
  ['SMTP_URL', 'mail.center.test:587'],
  ['MAIL_FROM', 'The Center'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['CENTER_TIME_ZONE', 'Europe/Barcelona'],
  ['CENTER_LATITUDE', '141.2'],
  ['APP_STORE_ROOT_CERTS', '/no/such/file'],
  ['PLAY_SERVICE_ACCOUNT', import.meta.filename],
])('%s cannot be %s, and the message does not repeat it', (name, value) => {
  const reading = () => readSettings({ ...SETTINGS, [name]: value });
  expect(reading).toThrow(`${name} must be`);
  expect(reading).not.toThrow(value);
});

test('a setting that needs another names it', () => {
  expect(() => readCenter({ CENTER_LATITUDE: '41.4' })).toThrow('CENTER_LONGITUDE is missing');
  expect(() => readSettings({ ...SETTINGS, APPLE_TEAM_ID: 'A1B2C3D4E5' })).toThrow(
    'APP_ID is missing',
  );
});

test('settings are read as people write them', () => {
  expect(
    readSettings({ ...SETTINGS, PUBLIC_URL: ' HTTPS://Center.test/ ', PORT: '' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://center.test',
    PORT: 3000,
  });
  expect(readCenter({ CENTER_LATITUDE: '41,39', CENTER_LONGITUDE: '2.17' })).toEqual({
    name: 'Martial Arts Center',
    time_zone: 'Europe/Madrid',
    latitude: 41.39,
    longitude: 2.17,
  });
});
