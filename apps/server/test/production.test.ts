import { expect, test } from 'vitest';

import { useCenter } from './support/center';
import { openProductionApp } from './support/production';

const CODES_PER_ADDRESS = 300;
const PROXY = '10.0.0.1';

const demo = useCenter();

const askForCode = (app, remoteAddress, forwardedFor) =>
  app.inject({
    method: 'POST',
    url: '/auth/code',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
    // An empty request counts like any other, and costs the test no mail.
    payload: {},
  });

async function countUntilLimited(send, most = 2 * CODES_PER_ADDRESS) {
  let count = 0;
  while (count < most && (await send(count)).statusCode !== 429) count++;
  return count;
}

test('a forged forwarding header wins no extra requests', async () => {
  const { app } = await openProductionApp();
  const forging = (count) => askForCode(app, '203.0.113.7', `2001:db8:${count}::1`);
  expect(await countUntilLimited(forging)).toBe(CODES_PER_ADDRESS);

  const refused = await forging(0);
  expect(refused.json()).toEqual({ code: 'rate_limited', message: expect.any(String) });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
});

test('behind its proxy, each visitor has a limit of their own, which they cannot shed', async () => {
  const { app } = await openProductionApp({ TRUST_PROXY: PROXY });
  const throughProxy = (count) => askForCode(app, PROXY, `2001:db8:${count}::1, 203.0.113.7`);
  const aroundProxy = (count) => askForCode(app, `2001:db8::${count}`, `2001:db8:${count}::1`);

  expect(await countUntilLimited(throughProxy)).toBe(CODES_PER_ADDRESS);
  expect(await countUntilLimited(aroundProxy)).toBe(CODES_PER_ADDRESS);
  expect((await askForCode(app, PROXY, '203.0.113.8')).statusCode).toBe(422);
});

test('a member who floods a route is stopped, and their neighbours and the door are not', async () => {
  const { app, signIn } = await openProductionApp();
  const [ana, berta] = [await signIn('ana@example.test'), await signIn('berta@example.test')];
  const confirm = async (member) => ({
    statusCode: (await member.request('POST /purchases/confirm', {})).status,
  });

  expect(await countUntilLimited(() => confirm(ana))).toBe(30);
  expect(await confirm(berta)).toEqual({ statusCode: 422 });
  expect((await ana.request('GET /me/access')).status).toBe(200);
  const scan = () => app.inject({ method: 'POST', url: '/door/verify', payload: {} });
  expect(await countUntilLimited(scan, 6100)).toBe(6100);
});

test('the demo limits nothing', async () => {
  const asking = () => askForCode(demo.app, '203.0.113.7', '');
  expect(await countUntilLimited(asking)).toBe(2 * CODES_PER_ADDRESS);
});

test('every answer has the security headers, and only production insists on https', async () => {
  const { app } = await openProductionApp();
  for (const url of ['/health', '/me', '/docs', '/no-such-page']) {
    const { headers } = await app.inject({ url, headers: { origin: 'https://other.example' } });
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  }
  const { headers } = await demo.app.inject('/health');
  expect(headers).not.toHaveProperty('strict-transport-security');
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('the app-link files name the phone app', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { app } = await openProductionApp({
    APP_ID: 'org.example.club',
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  });
  expect((await app.inject('/.well-known/apple-app-site-association')).json()).toEqual({
    applinks: {
      details: [{ appIDs: ['A1B2C3D4E5.org.example.club'], components: [{ '/': '/app/*' }] }],
    },
  });
  expect((await app.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'org.example.club', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});
