import { button, choice } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

test('a class is found and booked by keyboard, which then carries on from its card', async ({
  center,
  open,
}) => {
  await center.addClass('2027-03-11T19:00+01:00', { discipline: 'Judo' });
  const page = await open(await center.member('Ana', { plan: 30 }), 'home');

  await page.getByRole('tab', { name: 'Home' }).press('ArrowRight');
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeFocused();

  await choice(page, /Wednesday,? 10 March/).press('ArrowRight');
  await expect(choice(page, /Thursday,? 11 March/)).toBeChecked();
  const card = button(page, /^19:00/);
  await expect(card).toBeVisible();
  for (const stop of [button(page, 'My bookings'), choice(page, 'All'), card]) {
    await page.keyboard.press('Tab');
    await expect(stop).toBeFocused();
  }

  await page.keyboard.press('Enter');
  await button(page, 'Book').press('Enter');
  await expect(shown(page, 'You have a place')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await expect(card).toBeFocused();
});

test('on a wide window every discipline is in reach of a mouse', async ({ center, open }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await open(await center.member('Ana'), 'schedule', { viewport });
  await expect(choice(page, 'Self-defence')).toBeInViewport({ ratio: 1 });
});
