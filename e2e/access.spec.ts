import { expect, test } from './support/fixtures';
import { readQr, shown } from './support/page';
import {
  coldStart,
  coldStartOffline,
  doorCode,
  holdClocks,
  openAccessAt,
  isApiCall,
  returnToForeground,
} from './support/phone';

const GRANTED = { result: 'granted' };
const windowOf = (code: string) => Number(code.split('.')[2]);

test('Acceptance check 2: QR without entitlement', async ({ center, open }) => {
  const page = await open(await center.member('Pau', { plan: null }), 'access');

  await expect(shown(page, 'You need a pass to come in')).toBeVisible();
  expect(await readQr(page)).toBeNull();
  await page.getByRole('button', { name: 'Go to the Shop' }).click();
  await expect(page).toHaveURL(/\/app\/shop$/);
});

test('Acceptance check 10: Offline QR', async ({ center, open }) => {
  const session = await center.addClass('2027-03-10T19:00+01:00');
  const online = await open(await center.member('Núria'), 'shop');
  const stored = () => online.evaluate('localStorage.queries ?? ""');
  await expect.poll(stored).toContain('price_cents');
  await online.goto(`classes/${session.id}`);
  await expect(online.getByRole('button', { name: 'Book', exact: true })).toBeEnabled();
  await expect.poll(stored).toContain(session.id);

  const page = await coldStartOffline(online, 'access');

  await expect(shown(page, 'You’re offline. Your code still works.')).toBeVisible();
  await expect(page.getByTestId('old-secret')).toBeHidden();
  expect(await center.scan(await doorCode(page))).toMatchObject(GRANTED);

  await page.goto(`classes/${session.id}`);
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeDisabled();
  await expect(shown(page, /Booking and cancelling need a connection/)).toBeVisible();
  await page.goto('shop');
  await expect(page.getByTestId('product-30').getByRole('button')).toBeDisabled();
  await expect(shown(page, /Buying needs a connection/)).toBeVisible();
});

const WRONG_PHONES = [
  { name: '10 s fast', aheadMs: 10_000 },
  { name: '5 min slow', aheadMs: -300_000 },
  { name: 'in another time zone', aheadMs: 0, timezoneId: 'Pacific/Auckland' },
];

for (const { name, aheadMs, timezoneId } of WRONG_PHONES) {
  test(`a phone that is ${name} opens the door offline`, async ({ center, open }) => {
    const online = await open(await center.member('Núria', { plan: 1 }), undefined, { timezoneId });
    await openAccessAt(online, '2027-03-10T18:00:00+01:00', aheadMs);

    // Five seconds before a boundary, in the evening: each wrong phone is already past one.
    const page = await coldStartOffline(online, 'access');
    await holdClocks(page, '2027-03-10T18:20:25+01:00', aheadMs);

    await expect(page.getByTestId('code-seconds')).toHaveText('5');
    await page.reload();
    expect(await center.scan(await doorCode(page))).toMatchObject(GRANTED);
  });
}

test('the code appears with an expired token while every request hangs', async ({
  center,
  open,
}) => {
  const online = await open(await center.member('Núria'));
  await openAccessAt(online, '2027-03-10T18:00:00+01:00');

  const hanging: string[] = [];
  const page = await coldStart(online, 'access', async () => {
    await holdClocks(online, '2027-03-12T18:00:00+01:00');
    await online.context().route(isApiCall, (route) => hanging.push(route.request().url()));
  });

  expect(await center.scan(await doorCode(page))).toMatchObject(GRANTED);
  await expect(page.getByTestId('old-secret')).toBeVisible();
  expect(hanging).toContain(`${center.url}/me/access`);

  await page.context().unrouteAll();
  await page.reload();
  await expect(page.getByTestId('door-code')).toBeVisible();
  await expect(page.getByTestId('old-secret')).toBeHidden();
});

test('the code and the ring are right at once after 95 s in the background', async ({
  center,
  open,
}) => {
  const page = await open(await center.member('Núria'));
  await openAccessAt(page, '2027-03-10T18:00:10+01:00');
  const before = await doorCode(page);

  await page.context().setOffline(true);
  await holdClocks(page, '2027-03-10T18:01:45+01:00');
  await returnToForeground(page);

  await expect(page.getByTestId('code-seconds')).toHaveText('15');
  const after = await doorCode(page);
  expect(windowOf(after) - windowOf(before)).toBe(3);
  expect(await center.scan(after)).toMatchObject(GRANTED);
});

test('a sale at the desk brings the code to an open screen', async ({ center, open }) => {
  const member = await center.member('Pau', { plan: null });
  const page = await open(member, 'access');
  await expect(page.getByTestId('no-entry')).toBeVisible();

  await center.sell(member, 30);

  await expect(page.getByTestId('access-status')).toHaveText('Active');
  expect(await center.scan(await doorCode(page))).toMatchObject(GRANTED);
});

test('a sale made while the phone was offline arrives with the connection', async ({
  center,
  open,
}) => {
  const member = await center.member('Pau', { plan: null });
  const page = await open(member, 'access');
  await expect(page.getByTestId('no-entry')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Go to the Shop' })).toBeDisabled();

  await center.sell(member, 1);
  await page.context().setOffline(false);

  await expect(page.getByTestId('access-status')).toHaveText('Day pass');
  await expect(page.getByTestId('offline-notice')).toBeHidden();
});

test('a covered tab is out of sight and out of the keyboard’s reach', async ({ center, open }) => {
  const page = await open(await center.member('Núria'));
  await expect(page.getByTestId('door-code')).toBeAttached();
  await expect(page.getByTestId('door-code')).toBeHidden();

  await page.getByTestId('shortcut-Access').click();

  await expect(page.getByTestId('door-code')).toBeVisible();
  await page.getByTestId('shortcut-Shop').focus();
  await expect(page.getByTestId('shortcut-Shop')).not.toBeFocused();
});

test('the whole code fits a small phone, under the offline banner', async ({ center, open }) => {
  const viewport = { width: 320, height: 568 };
  const online = await open(await center.member('Maria del Mar Puigdomènech'), 'access', {
    viewport,
  });
  await doorCode(online);

  const page = await coldStartOffline(online, 'access');

  await expect(page.getByTestId('offline-notice')).toBeVisible();
  expect(await center.scan(await doorCode(page))).toMatchObject(GRANTED);
});
