import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

const TONIGHT = '2027-03-10T19:00:00+01:00';

const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('Acceptance check 4: Booking a full class', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT, { capacity: 2 });
  for (const name of ['Anna', 'Berta']) await center.book(await center.member(name), session);
  const carla = await center.member('Carla');

  const page = await open(carla, 'schedule');
  await button(page, /19:00.*0\/2 free/).click();
  await button(page, 'Join waitlist').click();

  await expect(shown(page, 'You’re number 1 on the waitlist')).toBeVisible();
  await expect(shown(page, '1 person on the waitlist')).toBeVisible();
  expect((await carla.call('GET /bookings')).items).toMatchObject([
    { status: 'waitlisted', waitlist_pos: 1 },
  ]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Waiting · 1')).toBeVisible();
});

test('Acceptance check 5: Waitlist promotion', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT, { capacity: 2 });
  const [anna, berta, carla] = [
    await center.member('Anna'),
    await center.member('Berta'),
    await center.member('Carla'),
  ];
  for (const member of [anna, berta, carla]) await center.book(member, session);
  await center.setClock('2027-03-10T16:00:00+01:00');
  const waiting = await open(carla, `classes/${session.id}`);
  await expect(shown(waiting, 'You’re number 1 on the waitlist')).toBeVisible();

  const leaving = await open(anna, `classes/${session.id}`);
  await expect(shown(leaving, 'You can cancel until 17:00 today')).toBeVisible();
  await button(leaving, 'Cancel booking').click();
  await confirm(leaving, 'Cancel booking');

  await expect(button(leaving, 'Join waitlist')).toBeVisible();
  await expect(shown(waiting, 'You have a place')).toBeVisible();
  await expect(waiting.getByRole('listitem')).toHaveText([/Carla/, /Berta/]);
  await waiting.goto('notifications');
  await expect(waiting.getByTestId('inbox-item')).toHaveText([/place/]);
});

test('Acceptance check 6: Late cancellation', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const anna = await center.member('Anna');
  await center.book(anna, session);
  await center.setClock('2027-03-10T17:30:00+01:00');

  const page = await open(anna, `classes/${session.id}`);
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(shown(page, 'Too late to cancel')).toBeVisible();
});

test('Acceptance check 8: Attendee list privacy', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const hidden = await center.member('Helena', { show_in_attendee_lists: false });
  const zoe = await center.member('Zoe');
  for (const member of [hidden, await center.member('Berta'), await center.member('Àlex'), zoe]) {
    await center.book(member, session);
  }

  const page = await open(zoe, `classes/${session.id}`);
  await expect(page.getByRole('listitem')).toHaveText([/Zoe/, /Àlex/, /Berta/, /Member$/]);
  expect(await page.content()).not.toContain('Helena');

  const own = await open(hidden, `classes/${session.id}`);
  await button(own, /Helena Hidden from others/).click();
  await own.getByRole('switch', { name: 'Show me in attendee lists' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/Zoe/, /Àlex/, /Berta/, /Helena/]);
});

test('a newcomer sees counts but no names, buys that day’s pass and comes back to book', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-12T19:00:00+01:00');
  await center.book(await center.member('Berta'), session);

  const page = await open(await center.member('Nil', { plan: null }), `classes/${session.id}`);
  await expect(shown(page, /you’ll see who’s coming once/)).toBeVisible();
  await expect(shown(page, '19/20 free')).toBeVisible();
  expect(await page.content()).not.toContain('Berta');

  await button(page, 'Get a pass for this day').click();
  await page.getByTestId('product-1').getByRole('button').click();
  await page.getByTestId('pay').click();
  await button(page, 'Back to the class').click();
  await button(page, 'Book').click();
  await expect(page.getByRole('listitem')).toHaveText([/Nil/, /Berta/]);
});

test('the action follows the clock while the class is open, even offline', async ({
  center,
  open,
}) => {
  const session = await center.addClass(TONIGHT);
  const anna = await center.member('Anna');
  await center.book(anna, session);
  const page = await open(anna);
  await page.clock.install();
  await page.goto(`classes/${session.id}`);
  await expect(button(page, 'Cancel booking')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await page.clock.fastForward('07:01:00');
  await expect(shown(page, 'Too late to cancel')).toBeVisible();
  await page.clock.fastForward('03:00:00');
  await expect(shown(page, 'This class has finished')).toBeVisible();
});

test('a double tap books once', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const anna = await center.member('Anna');
  const page = await open(anna, `classes/${session.id}`);

  await button(page, 'Book').dblclick();

  await expect(shown(page, '19/20 free')).toBeVisible();
  expect((await anna.call('GET /bookings')).items).toMatchObject([{ status: 'booked' }]);
});

test('a lost reply ends with the truth on screen, also without the live connection', async ({
  center,
  open,
}) => {
  const session = await center.addClass(TONIGHT);
  const anna = await center.member('Anna');
  const page = await open(anna, undefined, { serviceWorkers: 'block' });
  await page.routeWebSocket(/./, () => undefined);
  await page.route('**/sessions/*/bookings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.goto(`classes/${session.id}`);

  await button(page, 'Book').click();

  await expect(shown(page, 'You have a place')).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await anna.call('GET /bookings')).items).toMatchObject([{ status: 'booked' }]);
});

test('a room’s name stays on one line on a narrow phone', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT, { room: 'Tatami gran' });
  const page = await open(await center.member('Ana'), `classes/${session.id}`);
  for (const width of [320, 360, 390]) {
    await page.setViewportSize({ width, height: 844 });
    await expect(shown(page, 'Tatami gran')).toHaveCSS('height', '24px');
  }
});
