import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { Center, type Person } from './center';
import { signIn } from './page';
import { startDemo } from './server';

export { expect };

/** Every test starts at 10:00 on this Wednesday, by the server's clock. */
const START = '2027-03-10T10:00:00+01:00';

interface Fixtures {
  /** A real server with an empty center, for this test alone. */
  center: Center;
  /** Signs `person` in on a phone of their own, and opens `/app/<link>` there. */
  open(person: Person, link?: string, options?: BrowserContextOptions): Promise<Page>;
}

const makeDirectory = () => mkdtemp(join(tmpdir(), 'center-e2e-'));

export const test = base.extend<Fixtures, { blankData: string }>({
  // Creating a database is the slow part of a start, so a worker does it once and tests copy it.
  blankData: [
    async ({}, use) => {
      const directory = await makeDirectory();
      await (await startDemo(directory)).stop();
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  center: async ({ blankData }, use) => {
    const directory = await makeDirectory();
    await cp(blankData, directory, { recursive: true });
    const server = await startDemo(directory);
    const center = new Center(server.url, server.output);
    await center.setClock(START);
    await use(center);
    await server.stop();
    await rm(directory, { recursive: true });
  },

  baseURL: ({ center }, use) => use(`${center.url}/app/`),

  open: async ({ browser, baseURL }, use) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async (person, link, options) => {
      const page = await (await browser.newContext({ baseURL, ...options })).newPage();
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await page.goto('welcome');
      await signIn(page, person.email);
      await expect(page).toHaveURL(/\/app\/home$/);
      if (link) await page.goto(link);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});
