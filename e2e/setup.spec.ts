import type { Page } from '@playwright/test';
import { button, choice, dialog, field } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

async function name(page: Page, names: Record<'Spanish' | 'Catalan' | 'English', string>) {
  for (const [language, text] of Object.entries(names)) {
    await field(page, `Name in ${language}`).fill(text);
  }
}

test('a product takes its price as people type it, and can be taken off sale', async ({
  center,
  open,
}) => {
  const phone = await open(await center.member('Ana'), 'shop');
  const page = await open(await center.staff(), 'staff/catalog');

  await button(page, 'Add a product').click();
  await name(page, { Spanish: 'Verano', Catalan: 'Estiu', English: 'Summer' });
  await field(page, 'Days').fill('60');
  await field(page, 'Price in euros').fill('eighty');
  await button(page, 'Save').click();
  await expect(shown(page, /Enter a price/)).toBeVisible();
  await field(page, 'Price in euros').fill('89,9 €');
  await button(page, 'Save').click();
  await expect(phone.getByTestId('product-60')).toContainText('€89.90');

  await button(page, /Summer.*€89.90 · 60 days/).click();
  await page.getByRole('switch', { name: 'On sale' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Summer.*€89.90.*Not on sale/)).toBeVisible();
  await expect(phone.getByTestId('product-60')).toBeHidden();
});

test('a new discipline is offered in the editor, and closing its sheet asks first', async ({
  center,
  open,
}) => {
  const page = await open(await center.staff(), 'staff');
  await button(page, 'Products and disciplines').click();
  await button(page, 'Add a discipline').click();
  await name(page, { Spanish: 'Esgrima', Catalan: 'Esgrima', English: 'Fencing' });
  await expect(dialog(page, 'Add a discipline')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose one.')).toBeVisible();
  await choice(page, 'Green').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Fencing')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'New class').click();
  await expect(choice(page, 'Fencing')).toBeVisible();
});

test('a door’s key is shown once, works, and stops working when revoked', async ({
  center,
  open,
  request,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(await center.staff(), 'staff/doors', { permissions });
  await button(page, 'Add a door').click();
  await field(page, 'Name').fill('Side door');
  await button(page, 'Make its key').click();
  await button(page, 'Copy key').click();
  await expect(shown(page, 'Key copied')).toBeVisible();

  const key = await page.evaluate<string>('navigator.clipboard.readText()');
  const pairing = () =>
    request.get('/door/pairing', { headers: { authorization: `Bearer ${key}` } });
  await expect(page.getByTestId('door-key')).toHaveText(key);
  expect(await (await pairing()).json()).toEqual({ door_id: 'side-door' });

  await page.reload();
  await button(page, 'Revoke: side-door').click();
  await expect(page.getByTestId('door-key')).toBeHidden();
  await button(dialog(page, 'Revoke the key of “side-door”?'), 'Revoke').click();
  await expect(button(page, 'Revoke: side-door')).toBeHidden();
  expect((await pairing()).status()).toBe(401);
});
