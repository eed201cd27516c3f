import { expect, type Page } from '@playwright/test';
import { readQr } from './page';

/** Holds the server's clock at `now`, and the phone's `aheadMs` past it. */
export async function holdClocks(page: Page, now: string, aheadMs = 0) {
  const instant = new Date(now);
  await expect(await page.request.put('/demo/clock', { data: { now: instant } })).toBeOK();
  await page.clock.setFixedTime(instant.getTime() + aheadMs);
}

/** Holds the clocks, and opens Access once the app has learnt how far apart they are. */
export async function openAccessAt(page: Page, now: string, aheadMs = 0) {
  await holdClocks(page, now, aheadMs);
  await page.goto('access');
  const offset = () => page.evaluate<number>('JSON.parse(localStorage.clock).state.offset');
  await expect.poll(async () => (await offset()) + aheadMs).toBe(0);
  await expect(page.getByTestId('door-code')).toBeVisible();
}

/** Waits until the service worker has stored the whole app. */
export async function storeApp(page: Page) {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
    .toBe('activated');
}

/** Closes the page and opens `/app/<link>` anew on the same phone, after `meanwhile`. */
export async function coldStart(page: Page, link: string, meanwhile: () => Promise<unknown>) {
  await storeApp(page);
  const fresh = await page.context().newPage();
  await page.close();
  await meanwhile();
  await fresh.goto(link);
  return fresh;
}

export function coldStartOffline(page: Page, link: string) {
  return coldStart(page, link, () => page.context().setOffline(true));
}

export function returnToForeground(page: Page) {
  return page.evaluate(`
    for (const state of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  `);
}

/** The door code on screen, decoded from a screenshot of the whole page. */
export async function doorCode(page: Page): Promise<string> {
  let code: string | null = null;
  await expect.poll(async () => (code = await readQr(page))).not.toBeNull();
  return String(code);
}

export function isApiCall(url: URL): boolean {
  return !url.pathname.startsWith('/app/');
}
