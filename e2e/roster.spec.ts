import { button, choice, dialog, field, pressAndLoseReply } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

test('a coach opens today’s class, sees every name and takes attendance', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-10T10:45+01:00', {
    capacity: 2,
    discipline: 'Judo',
  });
  const hidden = await center.member('Berta', {
    show_in_attendee_lists: false,
    emergency_contact: 'Pere 611 222 333',
  });
  const alex = await center.member('Àlex');
  for (const member of [hidden, alex, await center.member('Carla')])
    await center.book(member, session);
  const staff = await center.staff();
  const page = await open(staff, 'staff');

  await button(page, /10:45.*Judo.*2\/2 taken.*1 waiting/).click();
  await expect(page.getByTestId('roster')).toContainText(/Àlex.*Berta.*Pere 611 222 333/);
  await expect(page.getByTestId('waitlist')).toContainText(/Carla.*Waiting · 1/);

  await staff.call(`POST /staff/members/${alex.id}/check-in`);
  await expect(page.getByRole('checkbox', { name: 'Attended: Àlex' })).toBeChecked();
  const box = page.getByRole('checkbox', { name: 'Attended: Berta' });
  await box.press('Space');
  await expect(shown(page, '2 of 2 here')).toBeVisible();
  expect(await hidden.call('GET /me/stats')).toMatchObject({ total_classes: 1 });

  await box.click();
  await expect(shown(page, 'Missed')).toBeVisible();
  expect((await hidden.call('GET /bookings')).items).toMatchObject([{ status: 'no_show' }]);
});

test('removing a member frees the place, and adding one follows the rules', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-11T19:00+01:00', { capacity: 1 });
  for (const name of ['Ana', 'Biel']) await center.book(await center.member(name), session);
  await center.member('Marcel·lí');
  await center.member('Núria', { plan: null });
  const page = await open(await center.staff(), `staff/classes/${session.id}`);

  await expect(shown(page, 'Attendance opens an hour before the class.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, /^Ana/).click();
  await button(page, 'Remove from class').click();
  await button(dialog(page, 'Remove Ana?'), 'Cancel').click();
  await button(dialog(page, 'Ana'), 'Remove from class').click();
  await button(dialog(page, 'Remove Ana?'), 'Remove from class').click();
  await expect(page.getByTestId('roster')).toContainText('Biel');
  await expect(page.getByTestId('waitlist')).toBeHidden();

  await button(page, 'Add a member').click();
  await button(page, /^Núria/).click();
  await expect(shown(page, 'Núria: No pass or membership covers that day.')).toBeVisible();
  await field(page, 'Name or e-mail').fill('MARCELLI');
  await expect(button(page, /^Núria/)).toBeHidden();
  await field(page, 'Name or e-mail').press('Enter');
  await expect(page.getByTestId('waitlist')).toContainText('Marcel·lí');
});

test('an announcement reaches one class or everyone, once despite a lost reply', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-11T19:00+01:00', { discipline: 'Judo' });
  const [booked, other] = [await center.member('Ana'), await center.member('Biel')];
  await center.book(booked, session);
  const page = await open(await center.staff(), 'staff');

  async function announce(title: string, question: string) {
    await field(page, 'Title').fill(title);
    await field(page, 'Message').fill('<b>As typed</b> & {{so}} on');
    await button(page, 'Send').click();
    await pressAndLoseReply(button(dialog(page, question), 'Send'), '/staff/announcements');
    await button(page, 'Send').click();
    await button(dialog(page, question), 'Send').click();
    await expect(page).toHaveURL(/\/app\/staff$/);
  }

  await button(page, 'Announce').click();
  await choice(page, 'One class').click();
  await button(page, 'Next day').click();
  await button(page, /19:00.*Judo/).click();
  await expect(shown(page, '1 member booked or waiting')).toBeVisible();
  await announce('Bring a belt', 'Send it to this class?');
  await expect(shown(page, 'Sent to 1 person')).toBeVisible();

  await button(page, 'Announce').click();
  await announce('Closed on Friday', 'Send it to everyone?');

  const toAll = { title: 'Closed on Friday', body: '<b>As typed</b> & {{so}} on' };
  expect((await other.call('GET /notifications')).items).toMatchObject([toAll]);
  expect((await booked.call('GET /notifications')).items).toMatchObject([
    toAll,
    { title: 'Bring a belt' },
  ]);
});

test('a member has no staff tab, and a staff link shows them nothing', async ({ center, open }) => {
  const session = await center.addClass('2027-03-11T19:00+01:00');
  const page = await open(await center.member('Ana'));
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Staff' })).toBeHidden();

  await page.goto(`staff/classes/${session.id}`);
  await expect(shown(page, 'Page not found').first()).toBeVisible();
});
