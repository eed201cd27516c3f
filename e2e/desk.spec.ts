import { button, choice, dialog, field, pressAndLoseReply } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

test('reception sells to someone new, who finds the plan at their first sign-in', async ({
  center,
  open,
}) => {
  const page = await open(await center.staff(), 'staff');
  await button(page, 'Sell').click();
  await field(page, 'Name or e-mail').fill(' Laia@Example.test ');
  await button(page, /Sell to someone new/).click();
  await choice(page, 'Monthly · €49.90').click();
  await choice(page, 'Card').click();
  await expect(shown(page, '10 Mar – 8 Apr 2027')).toBeVisible();
  await button(page, 'Record sale · €49.90').click();

  await expect(page.getByTestId('member-purchases')).toContainText(/Monthly.*€49.90 · Card/);
  const laia = await center.member('Laia', { email: 'laia@example.test', plan: null });
  const phone = await open(laia, 'access');
  await expect(phone.getByTestId('door-code')).toBeVisible();
});

test('a renewal queues, overlaps are refused, and a lost reply sells nothing twice', async ({
  center,
  open,
}) => {
  const ana = await center.member('Ana');
  const page = await open(await center.staff(), `staff/members/${ana.id}`);
  await button(page, 'Sell').click();
  await choice(page, /Day pass/).click();
  await expect(shown(page, /That day is already covered/)).toBeVisible();

  await choice(page, /Monthly/).click();
  const chooseStart = page.getByRole('switch', { name: 'Choose the first day' });
  await chooseStart.click();
  await field(page, 'First day').fill('2027-04-08');
  await expect(shown(page, /Those dates overlap/)).toBeVisible();
  await expect(button(page, /Record sale/)).toBeDisabled();
  await chooseStart.click();
  await expect(shown(page, '9 Apr – 8 May 2027')).toBeVisible();

  await pressAndLoseReply(button(page, /Record sale/), '/staff/sales');
  await button(page, /Record sale/).click();
  await expect(page).toHaveURL(new RegExp(`staff/members/${ana.id}$`));
  await expect(page.getByTestId('member-plans')).toContainText(/10 Mar – 8 Apr.*9 Apr – 8 May/);
  expect((await ana.call('GET /purchases')).items).toHaveLength(2);
});

test('a refund says who gives the money back, and ends the access', async ({ center, open }) => {
  const ana = await center.member('Ana');
  await center.book(ana, await center.addClass('2027-03-11T19:00+01:00'));
  const page = await open(await center.staff(), `staff/members/${ana.id}`);

  await button(page, /^Refund: Monthly/).click();
  const question = dialog(page, 'Refund “Monthly”?');
  await expect(question).toContainText('give back the €49.90 at the desk (Cash)');
  await button(question, 'Refund').click();

  await expect(page.getByTestId('member-purchases')).toContainText('Refunded');
  await expect(button(page, 'Check in')).toBeHidden();
  expect((await ana.call('GET /bookings')).items).toMatchObject([{ status: 'cancelled' }]);
});

test('a member with a dead phone is found without accents and checked in', async ({
  center,
  open,
}) => {
  await center.member('Núria Àlvarez');
  const page = await open(await center.staff(), 'staff/entries');
  await expect(shown(page, 'Nobody has come in yet')).toBeVisible();

  await button(page, 'Check someone in by hand').click();
  await field(page, 'Name or e-mail').fill('alvarez NURIA');
  await button(page, /^Núria Àlvarez/).click();
  await button(page, 'Check in').click();
  await expect(shown(page, 'Núria Àlvarez is checked in')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /Núria Àlvarez.*Today · 10:\d\d · by hand.*Came in/)).toBeVisible();
});

test('staff correct an e-mail, change a role and reset access', async ({ center, open }) => {
  const staff = await center.staff();
  const ana = await center.member('Ana');
  const phone = await open(ana);
  const page = await open(staff, `staff/members/${ana.id}`);

  async function confirm(action: string) {
    await button(page, action).click();
    await button(page.getByRole('dialog'), action).click();
  }

  await confirm('Make staff');
  await expect(phone.getByRole('tab', { name: 'Staff' })).toBeVisible();
  await confirm('Remove from staff');
  await expect(phone.getByRole('tab', { name: 'Staff' })).toBeHidden();
  await confirm('Reset access');
  await expect(phone.getByTestId('email-input')).toBeVisible();

  await button(page, 'Correct the e-mail').click();
  await field(page, 'E-mail').fill(staff.email);
  await button(page, 'Save').click();
  await expect(shown(page, 'Another account has that e-mail address.')).toBeVisible();
  await field(page, 'E-mail').fill('Ana@Example.test ');
  await button(page, 'Save').click();
  await expect(shown(page, 'ana@example.test')).toBeVisible();

  await page.goto(`staff/members/${staff.id}`);
  await confirm('Remove from staff');
  await expect(shown(page, 'The center needs at least one staff member.')).toBeVisible();
});

test('a deletion request shows its due date and is completed', async ({ center, open }) => {
  const staff = await center.staff();
  const ana = await center.member('Ana');
  await ana.call('POST /me/deletion-request');
  await center.setClock('2027-04-07T10:00+02:00');
  const page = await open(staff, 'staff');

  await button(page, /Deletion requests.*1/).click();
  await button(page, /Ana.*Due by 9 Apr.*2 days/).click();
  await button(page, 'Complete').click();
  await button(dialog(page, 'Delete Ana for good?'), 'Delete their data').click();

  await expect(shown(page, 'No requests waiting')).toBeVisible();
  await expect(staff.call(`GET /staff/members/${ana.id}`)).rejects.toThrow('404');
});
