import { button, choice, dialog, field } from './support/controls';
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

test('a question starts on its way out, and stops only on its buttons', async ({
  center,
  open,
}) => {
  const page = await open(await center.member('Ana'), 'preferences');
  await button(page, 'Sign out').press('Enter');
  const question = dialog(page, 'Sign out?');
  for (const name of ['Cancel', 'Sign out', 'Cancel']) {
    await expect(button(question, name)).toBeFocused();
    await page.keyboard.press('Tab');
  }

  await page.mouse.click(5, 5);
  await expect(question).toBeHidden();
  await expect(button(page, 'Sign out')).toBeFocused();
});

test('a sheet that starts in a field gives the focus back', async ({ center, open }) => {
  const page = await open(await center.staff(), 'staff/doors');
  await button(page, 'Add a door').press('Enter');
  await expect(field(dialog(page, 'Add a door'), 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add a door')).toBeFocused();
});

test('a field that Enter sent keeps the focus, to be corrected', async ({ page }) => {
  await page.goto('welcome');
  await field(page, 'E-mail').fill('ana@');
  await page.keyboard.press('Enter');
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await page.keyboard.type('example.test\n');
  await expect(field(page, 'Six-digit code')).toBeFocused();
});
