import { expect, test } from './support/fixtures';
import { shown, signIn } from './support/page';
import { doorCode } from './support/phone';

test('a newcomer picks a flag, signs up, buys a day pass, books a class and gets in', async ({
  center,
  page,
}) => {
  const session = await center.addClass('2027-03-10T11:00+01:00');

  await page.goto('/');
  await page.getByTestId('language-ca').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ca');
  await signIn(page, 'nova@example.test');

  await page.getByLabel('Nom visible').fill('Nova Serra');
  await page.getByLabel('Data de naixement').fill('05-03-1990');
  await page.getByLabel('Contacte d’emergència').fill('Anna, 600 000 000');
  await page.getByRole('button', { name: 'Continua' }).click();

  await page.getByTestId('shortcut-Shop').click();
  await page.getByTestId('product-1').getByRole('button').click();
  await page.getByTestId('pay').click();
  await expect(page).toHaveURL(/\/app\/receipts\//);
  await page.getByRole('button', { name: /QR/ }).click();
  await expect(page.getByTestId('access-status')).toHaveText('Passi de dia');

  await page.getByRole('tab', { name: 'Horari' }).click();
  await page.getByTestId(`class-${session.id}`).filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Reserva', exact: true }).click();
  // It starts within two hours, so the app first says that the place cannot be cancelled.
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Reserva/ })
    .click();
  await expect(shown(page, 'Tens plaça')).toBeVisible();
  await page.goBack();

  await page.getByRole('tab', { name: 'Accés' }).click();
  await expect(shown(page, 'Propera classe')).toBeVisible();
  expect(await center.scan(await doorCode(page))).toMatchObject({
    result: 'granted',
    member: { display_name: 'Nova Serra' },
  });

  await page.getByRole('tab', { name: 'Inici' }).click();
  await expect(page.getByTestId('stat-total_classes')).toHaveText('1');
});
