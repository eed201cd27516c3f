import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

const named = (name: string | RegExp) => ({ name, exact: true });

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', named(name));
export const choice = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', named(name));
export const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', named(name));
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', named(name));

/** The server gets the request, and its answer never arrives. */
export async function pressAndLoseReply(control: Locator, path: string) {
  const page = control.page();
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith(path));
  await control.click();
  await lost;
}
