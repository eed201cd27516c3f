import type { ClassSession } from '@center/core/contracts';
import type { Page } from '@playwright/test';
import type { Center, Person } from './support/center';
import { button, choice, dialog, field, pressAndLoseReply } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';

const MONDAYS = ['2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29', '2027-04-05'];
const TOMORROW = '2027-03-11T19:00+01:00';

async function timetable(staff: Person): Promise<ClassSession[]> {
  const weeks = await Promise.all(MONDAYS.map((week) => staff.call(`GET /schedule?week=${week}`)));
  return weeks.flatMap((week) => week.sessions);
}

/** Thursdays at 19:00 from tomorrow, the last one after the clocks change. */
async function series(center: Center) {
  const staff = await center.staff();
  const { id } = await center.addClass(TOMORROW);
  await staff.call(`POST /staff/sessions/${id}/extend`, { weeks: 3 });
  return { staff, classes: await timetable(staff) };
}

async function fillClass(page: Page, day: string, time: string) {
  await choice(page, 'Judo').click();
  await field(page, 'Date').fill(day);
  await field(page, 'Start time').fill(time);
  await field(page, 'Coach').fill(' Oriol ');
  await field(page, 'Room').fill('Tatami 2');
}

async function repeat(page: Page, weeks: number) {
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await choice(page, String(weeks)).click();
}

test('Acceptance check 7: Staff cancels a session', async ({ center, open }) => {
  const session = await center.addClass(TOMORROW, { capacity: 2, discipline: 'Judo' });
  const members = [];
  for (const name of ['Ana', 'Biel', 'Carla']) {
    members.push(await center.member(name));
    await center.book(members.at(-1)!, session);
  }
  const phone = await open(members[0], 'notifications');
  const desk = await open(await center.staff(), `classes/${session.id}`);

  await button(desk, 'Edit or cancel the class').click();
  await button(desk, 'Cancel class').click();
  await expect(dialog(desk, 'Cancel class')).toContainText('3 members lose their bookings');
  await button(desk, 'Cancel this class').click();
  await expect(shown(desk, 'Fill in this field.')).toBeVisible();
  await field(desk, 'Reason').fill('The coach is ill');
  await button(desk, 'Cancel this class').click();

  await expect(shown(desk, 'This class is cancelled')).toBeVisible();
  await expect(phone.getByTestId('inbox-item')).toContainText('Reason: The coach is ill');
  for (const member of members) {
    expect((await member.call('GET /bookings')).items).toMatchObject([{ status: 'cancelled' }]);
    expect((await member.call('GET /notifications')).items).toMatchObject([
      { category: 'schedule_change', target_id: session.id },
    ]);
  }
});

test('a weekly repeat keeps the center’s wall time from Tokyo, and a retry adds nothing', async ({
  center,
  open,
}) => {
  const staff = await center.staff();
  const page = await open(staff, 'staff', { timezoneId: 'Asia/Tokyo' });
  await button(page, 'New class').click();
  await fillClass(page, '23-3-2027', '19h');
  await expect(field(page, 'Date')).toHaveValue('23/03/2027');
  await repeat(page, 2);
  await expect(shown(page, 'Every Tuesday at 19:00: 23 Mar – 30 Mar 2027')).toBeVisible();
  await pressAndLoseReply(button(page, 'Create 2 classes'), '/staff/sessions');
  await button(page, 'Create 2 classes').click();

  await expect(shown(page, /Tuesday,? 23 March · 19:00\W+20:00/)).toBeVisible();
  expect(await timetable(staff)).toMatchObject([
    { starts_at: '2027-03-23T18:00:00.000Z', coach_name: 'Oriol', capacity: 20 },
    { starts_at: '2027-03-30T17:00:00.000Z', room: 'Tatami 2', duration_min: 60 },
  ]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/staff$/);
});

test('a start that is past or does not exist is refused beside the field', async ({
  center,
  open,
}) => {
  const staff = await center.staff();
  const page = await open(staff, 'staff/classes/new');
  const skipped = shown(page, /There is no 02:30 on 28 March 2027/);

  await fillClass(page, '2027-03-10', '09:59');
  await expect(shown(page, 'That time has already passed.')).toBeVisible();
  await button(page, 'Create class').click();
  await expect(field(page, 'Start time')).toBeFocused();

  await fillClass(page, '2027-03-28', '02:30');
  await expect(skipped).toBeVisible();
  await field(page, 'Date').fill('2027-03-21');
  await expect(skipped).toBeHidden();
  await repeat(page, 2);
  await expect(skipped).toBeVisible();
  await button(page, 'Create 2 classes').click();

  await field(page, 'Start time').fill('03:00');
  await field(page, 'Duration in minutes').fill('5');
  await field(page, 'Capacity').fill('2,5');
  await button(page, 'Create 2 classes').click();
  await expect(shown(page, 'A class lasts 15 to 240 minutes.')).toBeVisible();
  await expect(shown(page, 'Enter 1 to 100 places.')).toBeVisible();
  expect(await timetable(staff)).toEqual([]);
});

test('a change spreads to the following classes, and only what was changed', async ({
  center,
  open,
}) => {
  const { staff, classes } = await series(center);
  await staff.call(`PATCH /staff/sessions/${classes[2].id}`, { coach_name: 'Aiko' });
  const page = await open(staff, `staff/classes/${classes[1].id}`);

  await button(page, 'Edit').click();
  await field(page, 'Start time').fill('20:15');
  await button(page, 'Save').click();
  await choice(page, /This and the following.*3 classes/).click();
  await button(dialog(page, 'Which classes?'), 'Save').click();

  await expect(shown(page, /18 March · 20:15\W+21:15/)).toBeVisible();
  expect(await timetable(staff)).toMatchObject([
    { starts_at: '2027-03-11T18:00:00.000Z', coach_name: 'Marta' },
    { starts_at: '2027-03-18T19:15:00.000Z', coach_name: 'Marta' },
    { starts_at: '2027-03-25T19:15:00.000Z', coach_name: 'Aiko' },
    { starts_at: '2027-04-01T18:15:00.000Z', coach_name: 'Marta' },
  ]);
});

test('a series is extended, then cancelled from one class on', async ({ center, open }) => {
  const { staff, classes } = await series(center);
  const page = await open(staff, `staff/classes/${classes[2].id}`);

  await button(page, 'Add weeks').click();
  await choice(page, '1').click();
  await pressAndLoseReply(button(page, 'Add 1 class'), '/extend');
  await button(page, 'Add 1 class').click();
  await expect(shown(page, 'The series now runs until 8 April 2027')).toBeVisible();

  await button(page, 'Cancel class').click();
  await choice(page, /This and the following/).click();
  await field(page, 'Reason').fill('Works');
  await button(page, 'Cancel 3 classes').click();
  await expect(shown(page, '3 classes cancelled')).toBeVisible();
  await expect(shown(page, 'Cancelled: Works')).toBeVisible();
  const statuses = (await timetable(staff)).map(({ status }) => status);
  expect(statuses).toEqual(['scheduled', 'scheduled', 'cancelled', 'cancelled', 'cancelled']);
});

test('a refusal keeps the form, and a class that has started cannot move', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-10T10:30+01:00');
  for (const name of ['Ana', 'Biel']) await center.book(await center.member(name), session);
  await center.setClock('2027-03-10T10:40+01:00');
  const page = await open(await center.staff(), `staff/classes/${session.id}/edit`);

  await expect(field(page, 'Start time')).toBeDisabled();
  await field(page, 'Room').fill('Ring');
  await field(page, 'Capacity').fill('1');
  await button(page, 'Save').click();
  await expect(shown(page, /capacity can’t be lower/)).toBeVisible();

  await field(page, 'Capacity').fill('2');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await timetable(await center.staff())).toMatchObject([{ room: 'Ring', capacity: 2 }]);
});

test('leaving the editor asks first, by either back button', async ({ center, open }) => {
  const page = await open(await center.staff(), 'staff');
  await button(page, 'New class').click();
  await field(page, 'Coach').fill('Aiko');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Coach')).toHaveValue('Aiko');
  await expect(page).toHaveURL(/staff\/classes\/new/);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/app\/staff$/);
});

test('the date and time can be picked, and read day first on a 24-hour clock in any browser', async ({
  center,
  open,
}) => {
  const page = await open(await center.staff(), 'staff/classes/new', { locale: 'en-US' });
  await button(page, 'Create class').click();
  await expect(shown(page, 'Choose one.')).toBeInViewport();

  await field(page, 'Date').fill('31/2/2027');
  await expect(shown(page, /Enter a date, day first/)).toBeVisible();
  await page.getByLabel('Open the calendar').fill('2027-04-06');
  await page.getByLabel('Choose from a list').selectOption('19:45');
  await expect(field(page, 'Date')).toHaveValue('06/04/2027');
  await expect(field(page, 'Start time')).toHaveValue('19:45');
  await expect(shown(page, /Tuesday,? 6 April · 19:45/)).toBeVisible();
});
