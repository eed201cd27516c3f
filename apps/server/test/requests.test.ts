import { endpoints } from '@center/core/contracts';
import { expect, test } from 'vitest';

import { seedBasics } from '../src/db/seed/basics';
import { useCenter } from './support/center';

const center = useCenter();

test('details are stored clean, however they are typed, and the role is not among them', async () => {
  const ana = await center.member();
  const typed = {
    display_name: '  Marcel·lí   S. ',
    birth_date: '5/3/1990',
    phone: '+34 600 12 34 56',
    emergency_contact: ' ',
    role: 'staff',
  };
  expect(await ana.call('PATCH /me', typed)).toMatchObject({
    display_name: 'Marcel·lí S.',
    birth_date: '1990-03-05',
    phone: '+34600123456',
    emergency_contact: null,
    role: 'member',
  });
  expect(Object.keys(await ana.call('PATCH /me', {}))).not.toContain('secret_version');
});

test.each([
  [{ display_name: '🥋' }, 'display_name: must have 2 to 40 characters'],
  [{ display_name: 'A\0na' }, 'display_name: holds a character that cannot be stored'],
  [{ birth_date: '31/2/1990' }, 'birth_date: must be a real date, such as 5/3/1990 or 1990-03-05'],
  [
    { birth_date: '1/1/2150', phone: 'none' },
    'birth_date: must not be in the future; phone: must be a phone number',
  ],
])('%j is refused with its cause', async (changes, message) => {
  expect(await center.staff.request('PATCH /me', changes)).toEqual({
    status: 422,
    body: { code: 'invalid_request', message },
  });
});

test.each([
  ['broken JSON', 422, { payload: '{"email":' }],
  ['no body', 422, { payload: '' }],
  [
    'a form',
    422,
    { payload: 'email=a', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
  ],
  ['too much', 413, { payload: JSON.stringify({ email: 'a'.repeat(70_000) }) }],
  ['an unknown address', 404, { url: '/nowhere' }],
  ['a broken address', 422, { url: '/sessions/%zz/bookings' }],
])('%s gets %i with a code and a message, and nothing else', async (_what, status, request) => {
  const reply = await center.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    ...request,
  });
  expect([reply.statusCode, Object.keys(reply.json())]).toEqual([status, ['code', 'message']]);
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await center.anonymous.call('GET /docs/json');
  for (const [endpoint, { summary }] of Object.entries(endpoints)) {
    const [method, path] = endpoint.split(' ');
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
});

test('production refuses a database that the demo made', async () => {
  await expect(seedBasics(center.ctx, 'production')).rejects.toThrow('made in demo mode');
});
