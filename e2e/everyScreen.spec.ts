import { readdirSync, readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { LOCALES } from '@center/core/language';
import type { Page } from '@playwright/test';
import type { Center } from './support/center';
import { expect, test } from './support/fixtures';
import { signIn } from './support/page';

const ROUTE_FOLDER = 'apps/mobile/src/routes';
const FEATURES = readdirSync('apps/mobile/src/locales/en').map((file) => file.replace('.ts', ''));
const RAW_KEY = new RegExp(`\\b(${FEATURES.join('|')})\\.[a-z][\\w.]*|{{\\w+}}`, 'g');

/** Read from the app's route files, so that a new screen is visited without being listed here. */
const ROUTE_SOURCE = readdirSync(ROUTE_FOLDER)
  .filter((file) => file.endsWith('.routes.ts'))
  .map((file) => readFileSync(`${ROUTE_FOLDER}/${file}`, 'utf8'))
  .join('');
const PATHS = [...ROUTE_SOURCE.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);

/** A center with something on every screen, and the ids that links need. */
async function furnish(center: Center) {
  const staff = await center.staff();
  const member = await center.member('Montserrat Puigdomènech i Casadevall');
  const other = await center.member('Àlex', { show_in_attendee_lists: false });
  const { purchase } = await center.sell(member, 365);
  const full = await center.addClass('2027-03-10T19:00+01:00', { capacity: 2, level: 'advanced' });
  const dropped = await center.addClass('2027-03-11T19:00+01:00');
  await center.book(other, full);
  for (const session of [full, dropped]) await center.book(member, session);
  await center.book(await center.member('Laia'), full);
  await staff.call(`POST /staff/sessions/${dropped.id}/cancel`, { reason: 'Tatami 1' });
  await staff.call(`POST /staff/members/${member.id}/check-in`);
  const post = await member.call('POST /posts', { text: 'Oss!' });
  await other.call(`POST /posts/${post.id}/comments`, { text: 'Oss!' });
  await other.call(`POST /posts/${post.id}/reports`, { reason: 'Spam' });
  await other.call('POST /me/deletion-request');

  const ids = { classes: full.id, receipts: purchase.id, posts: post.id, members: member.id };
  return { staff, member, ids: new Map(Object.entries(ids)) };
}

function linkTo(path: string, ids: Map<string, string>) {
  return path.replace('*', 'nowhere').replace(/(\w+)\/:id/, (_, kind) => {
    if (!ids.has(kind)) throw new Error(`To visit ${path}, furnish() must make one of ${kind}.`);
    return `${kind}/${ids.get(kind)}`;
  });
}

/** Text that outgrows its box or the screen, or breaks inside a word. Runs in the page. */
function overflowingText() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const tooWide = document.documentElement.scrollWidth > innerWidth ? ['the page'] : [];
  for (const text of document.querySelectorAll('#root *')) {
    if (text.firstChild?.nodeType !== Node.TEXT_NODE) continue;
    const { left, right, width } = text.getBoundingClientRect();
    if (width === 0 || scrollsSideways(text)) continue;
    const isShortened = getComputedStyle(text).textOverflow === 'ellipsis';
    const spills = text.scrollWidth > text.clientWidth + 1 && !isShortened;
    if (spills || left < -1 || right > innerWidth + 1) tooWide.push(text.textContent ?? '');

    // Addresses and keys may break anywhere; a word may not.
    const node = text.firstChild;
    for (const word of node.textContent?.matchAll(/(?<!\S)[\p{L}·’]+(?=[.,:?!]?(\s|$))/gu) ?? []) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        tooWide.push(word[0]);
    }
  }
  return tooWide;
}

async function inspect(page: Page, name: string) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('heading').first(), name).toBeVisible();
  await expect(page.getByRole('progressbar'), name).toHaveCount(0);

  const words = `${await page.title()} ${await page.locator('body').ariaSnapshot()}`;
  expect.soft(words.match(RAW_KEY), `raw keys on ${name}`).toBeNull();

  for (const width of [390, 320]) {
    // Tall, so that the screenshot holds what a phone would scroll to.
    await page.setViewportSize({ width, height: 1400 });
    const file = `${name.replace(/\W+/g, '-')}-${width}.png`;
    await page.screenshot({ path: test.info().outputPath(file) });
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(overflowingText), `${name} at ${width}`)
      .toEqual([]);

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
    expect.soft(serious, `accessibility of ${name} at ${width}`).toEqual([]);
  }
}

test('no route is missing from the visit', () => {
  expect(PATHS).toHaveLength(ROUTE_SOURCE.split('defineScreen(').length - 1);
});

for (const locale of LOCALES) {
  test.describe(`in ${locale}`, () => {
    test.describe.configure({ timeout: 600_000 });

    test('the way in reads well', async ({ page }) => {
      await page.goto('welcome');
      await page.getByTestId(`language-${locale}`).click();
      await inspect(page, 'welcome');
      await signIn(page, 'new@example.test');
      await expect(page.getByTestId('name-input')).toBeVisible();
      await inspect(page, 'first-run');
    });

    for (const role of ['member', 'staff'] as const) {
      test(`every ${role} screen reads well`, async ({ center, open }) => {
        const { ids, [role]: person } = await furnish(center);
        await person.call('PATCH /me', { locale });
        const page = await open(person);
        await expect(page.locator('html')).toHaveAttribute('lang', locale);
        for (const path of PATHS.filter((one) => one.startsWith('staff') === (role === 'staff'))) {
          await page.goto(linkTo(path, ids));
          await inspect(page, path);
        }
      });
    }
  });
}
