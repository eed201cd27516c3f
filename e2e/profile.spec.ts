import { expect, test } from './support/fixtures';
import { shown } from './support/page';

test('details are checked, kept from a slip, and saved as people type them', async ({
  center,
  open,
}) => {
  const nuria = await center.member('Núria');
  const phone = await open(nuria, 'profile');
  await phone.getByRole('button', { name: 'Edit details' }).click();
  await phone.getByTestId('birth-date-input').fill('31/2/1991');
  await phone.getByTestId('phone-input').fill('+34 600 12 34 56');
  await phone.getByTestId('save-profile').click();
  await expect(shown(phone, /Enter a real date/)).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: /Keep/ }).click();
  await phone.getByTestId('birth-date-input').fill('1-2-1991');
  await phone.getByTestId('save-profile').click();

  await expect(shown(phone, '1 February 1991')).toBeVisible();
  expect(await nuria.call('GET /me')).toMatchObject({ phone: '+34600123456' });
});

test('deletion can be requested and withdrawn', async ({ center, open }) => {
  const nuria = await center.member('Núria');
  const phone = await open(nuria, 'profile');
  await phone.getByRole('button', { name: 'Request data deletion' }).click();
  await phone.getByRole('button', { name: 'Send the request' }).click();
  await expect(shown(phone, /gone by 9 April 2027/)).toBeVisible();
  expect((await nuria.call('GET /me')).deletion_requested_at).toMatch(/^2027-03-10/);

  await phone.getByRole('button', { name: 'Withdraw the request' }).click();
  await expect(phone.getByRole('button', { name: 'Request data deletion' })).toBeVisible();
  expect((await nuria.call('GET /me')).deletion_requested_at).toBeNull();
});

test('preferences reach the profile, and signing out returns to Welcome', async ({
  center,
  open,
}) => {
  const nuria = await center.member('Núria');
  const phone = await open(nuria, 'preferences');
  for (const name of ['Announcements', 'Community', 'Show me in attendee lists']) {
    await phone.getByRole('switch', { name }).click();
  }
  await expect
    .poll(() => nuria.call('GET /me'))
    .toMatchObject({
      muted_categories: ['announcement', 'community'],
      show_in_attendee_lists: false,
    });

  await phone.getByTestId('sign-out').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByTestId('email-input')).toBeVisible();
});

test('the browser’s Back leaves no sheet lying over another tab', async ({ center, open }) => {
  const page = await open(await center.member('Ana'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Change your photo' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});
