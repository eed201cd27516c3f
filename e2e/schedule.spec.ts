import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';
import { swipe } from './support/swipe';

const TONIGHT = '2027-03-10T19:00:00+01:00';

const choice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

test('days and times are the center’s on a phone in another time zone', async ({
  center,
  open,
}) => {
  await center.setClock('2026-12-28T00:30:00+01:00');
  await center.addClass('2027-01-04T00:30:00+01:00');
  const page = await open(await center.member('Anna'), 'schedule', {
    timezoneId: 'America/Los_Angeles',
  });

  await expect(choice(page, /Monday,? 28 December/)).toBeChecked();
  await expect(shown(page, /^Times are the center’s/)).toHaveCount(1);
  await expect(shown(page, 'No classes this day')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(shown(page, '4 – 10 January')).toBeVisible();
  await button(page, /^00:30/).click();
  await expect(shown(page, /Monday,? 4 January · 00:30\W+01:30/)).toBeVisible();
});

test('swiping turns days, crosses weeks, and on the strip turns whole weeks', async ({
  center,
  open,
}) => {
  await center.addClass('2027-03-15T18:00:00+01:00');
  const page = await open(await center.member('Anna'), 'schedule', { hasTouch: true });
  await expect(shown(page, /^Times are the center’s/)).toBeHidden();
  await page.getByTestId('day-2027-03-14').click();

  await swipe(page.getByTestId('day-classes'), { right: -150 });
  await expect(page.getByTestId('day-2027-03-15')).toBeChecked();
  await expect(button(page, /^18:00/)).toBeInViewport({ ratio: 1 });
  await swipe(page.getByTestId('week-strip'), { right: -150 });
  await expect(page.getByTestId('day-2027-03-22')).toBeChecked();
  await button(page, 'Today').click();
  await expect(page.getByTestId('day-2027-03-10')).toBeChecked();
});

test('a filter says what it hides, and survives opening a class with the day and the view', async ({
  center,
  open,
}) => {
  await center.addClass(TONIGHT, { discipline: 'Judo' });
  await center.addClass('2027-03-18T18:00:00+01:00', { discipline: 'Karate' });
  const page = await open(await center.member('Anna'), 'schedule');

  await choice(page, 'Karate').click();
  await expect(shown(page, 'No Karate classes this day')).toBeVisible();
  await button(page, 'Show all classes').click();
  await expect(button(page, /Judo/)).toBeVisible();

  await choice(page, 'Karate').click();
  await choice(page, 'Week').click();
  await button(page, 'Next week').click();
  await button(page, 'Karate, Thursday 18:00, 20/20 free').click();
  await expect(shown(page, /^Booking opens on Thursday,? 11 March at 18:00/)).toBeVisible();
  await page.goBack();
  await expect(choice(page, 'Karate')).toBeChecked();
  await expect(choice(page, 'Week')).toBeChecked();
  await expect(shown(page, '15 – 21 March')).toBeVisible();
});

test('the week folds empty hours, and stacks simultaneous classes only on a narrow screen', async ({
  center,
  open,
}) => {
  const anna = await center.member('Anna');
  await center.addClass('2027-03-11T10:00:00+01:00');
  await center.addClass(TONIGHT, { discipline: 'Judo' });
  await center.book(anna, await center.addClass(TONIGHT, { discipline: 'Karate' }));
  const page = await open(anna, 'schedule');
  await choice(page, 'Week').click();

  await expect(page.getByText('11:00 – 19:00 · no classes')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Now' })).toBeVisible();
  await expect(choice(page, /10 March, you have a booking/)).toBeVisible();
  await button(page, /^2 classes at once/).click();
  await page.getByRole('dialog').getByRole('button', { name: /Judo/ }).click();
  await expect(shown(page, 'It overlaps another class of yours.')).toBeVisible();
  await page.goBack();

  await page.setViewportSize({ width: 1280, height: 800 });
  const judo = button(page, 'Judo, Wednesday 19:00, 20/20 free');
  const karate = button(page, 'Karate, Wednesday 19:00, Booked');
  const [a, b] = [(await judo.boundingBox())!, (await karate.boundingBox())!];
  expect(a.y).toBe(b.y);
  expect(Math.abs(a.x - b.x)).toBeCloseTo(a.width, 0);

  const toggle = await choice(page, 'Day').boundingBox();
  await choice(page, 'Day').click();
  await expect(page.getByTestId('week-strip')).toBeVisible();
  expect(await choice(page, 'Day').boundingBox()).toEqual(toggle);
});

test('places, faces and cancellations arrive live', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const page = await open(await center.member('Anna'), 'schedule');
  const card = page.getByTestId(`class-${session.id}`);
  await expect(card).toContainText('20/20 free');

  const berta = await center.member('Berta Quer');
  await center.book(berta, session);
  await expect(card).toContainText('19/20 free');
  await expect(card).toContainText('BQ');
  await berta.call('PATCH /me', { show_in_attendee_lists: false });
  await expect(card).not.toContainText('BQ');

  await (
    await center.staff()
  ).call(`POST /staff/sessions/${session.id}/cancel`, { reason: 'Flooded mat' });
  await expect(card).toContainText(/Cancelled.*Flooded mat/);
});

test('without the live connection, pulling down refreshes', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const page = await open(await center.member('Anna'), undefined, { hasTouch: true });
  await page.routeWebSocket(/./, () => undefined);
  await page.goto('schedule');
  const card = page.getByTestId(`class-${session.id}`);
  await expect(card).toContainText('20/20 free');

  await center.book(await center.member('Berta'), session);
  await swipe(card, { down: 200 });
  await expect(card).toContainText('19/20 free');
});

test('days later and offline, the stored schedule and bookings show without faces or writes', async ({
  center,
  open,
}) => {
  const session = await center.addClass('2027-03-13T11:00:00+01:00');
  const anna = await center.member('Anna');
  for (const member of [anna, await center.member('Berta')]) await center.book(member, session);
  const page = await open(anna);
  const stored = () => page.evaluate(() => localStorage.getItem('queries'));
  await expect.poll(stored).toContain('"spots_left":18');
  await expect.poll(stored).toContain('"session":');
  await page.evaluate(() => navigator.serviceWorker.ready);
  expect(await stored()).not.toContain('Berta');

  await page.context().setOffline(true);
  await page.clock.install({ time: Date.now() + 2 * 24 * 3600_000 });
  await page.goto('schedule');
  await expect(shown(page, /offline.*Last updated/)).toBeVisible();
  await expect(page.getByTestId('day-2027-03-12')).toBeChecked();
  await button(page, 'See Saturday').click();
  await button(page, /11:00.*Booked.*18\/20 free/).click();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(shown(page, /Names aren’t stored/)).toBeVisible();
  await page.goBack();

  await button(page, 'Next week').dblclick();
  await expect(shown(page, 'This week isn’t downloaded')).toBeVisible();
  await button(page, /^My bookings/).click();
  await expect(button(page, /^Cancel: /)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, /^Cancel: /)).toBeEnabled();
});

test('a class is asked for as the finger lands on it', async ({ center, open }) => {
  const session = await center.addClass(TONIGHT);
  const page = await open(await center.member('Anna'), 'schedule');
  await page.getByTestId(`class-${session.id}`).hover();

  const asked = page.waitForRequest(`**/sessions/${session.id}`);
  await page.mouse.down();
  await asked;
  await expect(page).toHaveURL(/\/schedule$/);
  await page.mouse.up();
  await expect(page).toHaveURL(new RegExp(`/classes/${session.id}$`));
});

test('a long day stays where it was scrolled to when a class is added', async ({
  center,
  open,
}) => {
  const classes = [];
  for (let hour = 11; hour < 23; hour += 1) {
    classes.push(await center.addClass(`2027-03-10T${hour}:00:00+01:00`));
  }
  const page = await open(await center.member('Anna'), 'schedule');
  const card = page.getByTestId(`class-${classes[10].id}`);
  await card.scrollIntoViewIfNeeded();
  await expect(card).toBeInViewport();

  const added = await center.addClass('2027-03-10T23:00:00+01:00');
  await expect(page.getByTestId(`class-${added.id}`)).toBeAttached();
  await expect(card).toBeInViewport();
});
