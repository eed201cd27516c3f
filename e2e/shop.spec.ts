import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { readQr, shown } from './support/page';

const buyButton = (phone: Page, days: number) =>
  phone.getByTestId(`product-${days}`).getByRole('button');

async function buy(phone: Page, days: number, answer = 'pay') {
  await buyButton(phone, days).click();
  await phone.getByTestId(answer).click();
}

test('Acceptance check 3: Buying a day pass', async ({ center, open }) => {
  const nuria = await center.member('Núria', { plan: null });
  const phone = await open(nuria, 'shop');
  await buy(phone, 1);

  await expect(shown(phone, 'Payment completed')).toBeVisible();
  expect((await nuria.call('GET /purchases')).items).toMatchObject([{ status: 'paid' }]);
  expect((await nuria.call('GET /me/access')).entitlements).toMatchObject([
    {
      kind: 'day_pass',
      valid_from: '2027-03-09T23:00:00.000Z',
      valid_to: '2027-03-10T22:59:59.999Z',
    },
  ]);

  await phone.getByRole('button', { name: 'Show my QR' }).click();
  const windowOnScreen = async () => Number((await readQr(phone))?.split('.')[2]);
  let first = 0;
  await expect.poll(async () => (first = await windowOnScreen())).toBeGreaterThan(0);
  await expect.poll(windowOnScreen, { timeout: 45_000, intervals: [1000] }).toBe(first + 1);
  expect(await center.scan(String(await readQr(phone)))).toMatchObject({ result: 'granted' });

  await phone.goto('shop');
  await expect(phone.getByTestId('product-1')).toContainText('That day is already covered.');
  await expect(buyButton(phone, 1)).toHaveCount(0);
});

test('a cancelled payment leaves nothing, and a failed one only its record', async ({
  center,
  open,
}) => {
  const nuria = await center.member('Núria', { plan: null });
  const phone = await open(nuria, 'shop');
  await buyButton(phone, 30).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(buyButton(phone, 1)).toBeEnabled();
  expect((await nuria.call('GET /purchases')).items).toEqual([]);

  await buy(phone, 30, 'pay-fail');
  await expect(phone.getByRole('alert')).toContainText('Payment not completed');
  expect((await nuria.call('GET /me/access')).entitlements).toEqual([]);
  await phone.goto('profile');
  await expect(phone.getByTestId('purchases')).toContainText('Not completed');
});

test('a second membership gets the dates shown before paying', async ({ center, open }) => {
  const phone = await open(await center.member('Núria'), 'shop');
  await expect(phone.getByTestId('product-30')).toContainText('9 Apr – 8 May 2027');
  await buy(phone, 30);
  await expect(phone).toHaveURL(/receipts/);
  await expect(shown(phone, '9 Apr – 8 May 2027')).toBeVisible();

  await phone.goto('profile');
  await expect(phone.getByTestId('plans')).toContainText(
    /10 Mar – 8 Apr 2027Active.*9 Apr – 8 May 2027Upcoming/,
  );
});

test('a pass bought for a class is for its day, and leads back to it', async ({ center, open }) => {
  const friday = await center.addClass('2027-03-12T19:00+01:00');
  const phone = await open(await center.member('Núria', { plan: null }), `classes/${friday.id}`);
  await phone.getByRole('button', { name: 'Get a pass for this day' }).click();
  await expect(phone.getByTestId('product-1')).toContainText('12 March 2027');
  await buy(phone, 1);
  await phone.getByRole('button', { name: 'Back to the class' }).click();
  await phone.getByRole('button', { name: 'Book', exact: true }).click();
  await expect(shown(phone, 'You have a place')).toBeVisible();
});

test('a receipt outlives a restart between paying and confirming', async ({ center, open }) => {
  const nuria = await center.member('Núria', { plan: null });
  const phone = await open(nuria, 'shop', { serviceWorkers: 'block' });
  await phone.route('**/purchases/confirm', (route) => route.abort());
  await buy(phone, 1);
  await expect(phone.getByTestId('product-1')).toContainText('no need to pay again');
  await phone.goto('about:blank');
  expect((await nuria.call('GET /purchases')).items).toEqual([]);

  await phone.unrouteAll();
  await phone.goto('access');
  await expect(phone.getByTestId('door-code')).toBeVisible();
  expect((await nuria.call('GET /purchases')).items).toMatchObject([{ status: 'paid' }]);
});
