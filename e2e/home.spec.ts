import { expect, test } from './support/fixtures';
import { shown } from './support/page';

test('Acceptance check 12: Streak count', async ({ center, open }) => {
  await center.setClock('2027-02-22T10:00+01:00');
  const staff = await center.staff();
  const nuria = await center.member('Núria');
  for (const day of ['2027-02-23', '2027-03-02', '2027-03-09']) {
    await center.setClock(`${day}T18:50+01:00`);
    await center.book(nuria, await center.addClass(`${day}T19:00+01:00`));
    await staff.call(`POST /staff/members/${nuria.id}/check-in`);
  }
  await center.setClock('2027-03-10T10:00+01:00');

  const phone = await open(nuria);
  await expect(phone.getByTestId('stat-streak')).toHaveText('3');
  await expect(phone.getByTestId('stat-total_classes')).toHaveText('3');
  await expect(phone.getByTestId('stat-training_days_this_month')).toHaveText('2');

  await staff.call(`POST /staff/members/${nuria.id}/check-in`);
  await expect(phone.getByTestId('stat-training_days_this_month')).toHaveText('3');
});

test('the welcome message changes with the day', async ({ center, open }) => {
  const nuria = await center.member('Núria');
  const { items } = await nuria.call('GET /welcome-messages');
  const phone = await open(nuria);
  // 10 March is the 69th day of the year.
  await expect(phone.getByTestId('welcome-message')).toHaveText(items[69 % items.length].text_en);
  await center.setClock('2027-03-11T00:00+01:00');
  await phone.reload();
  await expect(phone.getByTestId('welcome-message')).toHaveText(items[70 % items.length].text_en);
});

test('news rings the bell, and the inbox leads to the class', async ({ center, open }) => {
  const nuria = await center.member('Núria');
  const judo = await center.addClass('2027-03-11T19:00+01:00', { discipline: 'Judo' });
  await center.book(nuria, judo);
  const phone = await open(nuria);
  await expect(phone.getByTestId(`class-${judo.id}`)).toContainText('Tomorrow');

  const staff = await center.staff();
  await staff.call(`POST /staff/sessions/${judo.id}/cancel`, { reason: 'The mats are wet' });
  await phone.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  const item = phone.getByTestId('inbox-item');
  await expect(item.getByText('Judo is cancelled')).toHaveCSS('font-weight', '700');
  await item.click();
  await expect(shown(phone, 'This class is cancelled')).toBeVisible();
  await phone.goBack();
  await expect(item.getByText('Judo is cancelled')).toHaveCSS('font-weight', '400');
});

test('near the center the QR comes first, and the position is sent nowhere', async ({
  center,
  open,
}) => {
  const nuria = await center.member('Núria');
  const { latitude, longitude } = await nuria.call('GET /center');
  const geolocation = { latitude: latitude + 0.00123, longitude };
  const phone = await open(nuria, 'home', { geolocation, permissions: ['geolocation'] });
  const sent: string[] = [];
  phone.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await phone.reload();
  await expect(phone.getByTestId('nearby-shortcut')).toBeVisible();

  await phone.context().setGeolocation({ latitude: latitude + 0.002, longitude });
  await expect(phone.getByTestId('nearby-shortcut')).toBeHidden({ timeout: 45_000 });
  expect(sent.join()).not.toContain(geolocation.latitude.toFixed(3));
});
