import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@center/core/language';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { furnish, linkTo } from './support/furnish';
import { expectLegible, expectNoRawKeys } from './support/legibility';
import { signIn } from './support/page';

const ROUTE_FOLDER = 'apps/mobile/src/routes';

/** Read from the app's route files, so that a new screen is visited without being listed here. */
const ROUTE_SOURCE = readdirSync(ROUTE_FOLDER)
  .filter((file) => file.endsWith('.routes.ts'))
  .map((file) => readFileSync(`${ROUTE_FOLDER}/${file}`, 'utf8'))
  .join('');
const PATHS = [...ROUTE_SOURCE.matchAll(/path: '(.+?)'/g)].map(([, path]) => path);

async function inspect(page: Page, name: string) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('heading').first(), name).toBeVisible();
  await expect(page.getByRole('progressbar'), name).toHaveCount(0);

  await expectNoRawKeys(page, name);

  for (const width of [390, 320]) {
    // Tall, so that the screenshot holds what a phone would scroll to.
    await page.setViewportSize({ width, height: 1400 });
    await expectLegible(page, name);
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
