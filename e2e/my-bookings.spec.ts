import { expect, test } from './support/fixtures';
import { shown } from './support/page';
import { swipe } from './support/swipe';

test('a swipe or a button cancels after a question, until it is too late', async ({
  center,
  open,
}) => {
  const anna = await center.member('Anna');
  const book = async (startsAt: string) => {
    const session = await center.addClass(startsAt);
    await center.book(anna, session);
    return `class-${session.id}`;
  };
  const soon = await book('2027-03-10T11:00:00+01:00');
  const thursday = await book('2027-03-11T19:00:00+01:00');
  const friday = await book('2027-03-12T19:00:00+01:00');
  const page = await open(anna, 'schedule', { hasTouch: true });
  await page.getByRole('button', { name: 'My bookings: 3 upcoming' }).click();
  const card = (id: string) => page.getByTestId(id).last();
  const answer = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

  await expect(card(soon)).toContainText('Too late to cancel');
  await expect(card(soon).getByRole('button', { name: /^Cancel/ })).toBeDisabled();

  await card(friday)
    .getByRole('button', { name: /^Cancel/ })
    .click();
  await answer('Keep my booking');
  await swipe(card(thursday), { right: -160 });
  await answer('Cancel booking');
  await expect(card(thursday)).toBeHidden();
  await expect(card(friday)).toContainText('Booked');

  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(card(thursday)).toContainText('Booking cancelled');
});

test('past bookings load a page at a time', async ({ center, open }) => {
  const anna = await center.member('Anna');
  for (let minute = 10; minute < 35; minute++) {
    const booking = await center.book(
      anna,
      await center.addClass(`2027-03-11T19:${minute}:00+01:00`),
    );
    await anna.call(`DELETE /bookings/${booking.id}`);
  }
  const page = await open(anna, 'bookings');
  await expect(shown(page, 'No upcoming bookings')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await shown(page, '19:34').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await shown(page, '19:10').isVisible()).toBe(true);
  }).toPass();
});

test('the calendar link is made, copied and revoked', async ({ center, open }) => {
  const anna = await center.member('Anna');
  await center.book(anna, await center.addClass('2027-03-11T19:00:00+01:00'));
  const page = await open(anna, 'bookings', { permissions: ['clipboard-read', 'clipboard-write'] });
  const button = (name: string) => page.getByRole('button', { name });

  await button('Add to calendar').click();
  await button('Create my link').click();
  await button('Copy link').click();
  await expect(button('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(link)).text()).toContain('DTSTART:20270311T180000Z');

  await button('Revoke link').click();
  await page
    .getByRole('dialog', { name: 'Revoke this link?' })
    .getByRole('button', { name: 'Revoke link' })
    .click();
  await expect(button('Create my link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
});
