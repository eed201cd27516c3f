import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const FEATURES = readdirSync('apps/mobile/src/locales/en').map((file) => file.replace('.ts', ''));
const RAW_KEY = new RegExp(`\\b(${FEATURES.join('|')})\\.[a-z][\\w.]*|{{\\w+}}`, 'g');

/** Text that outgrows its box or the screen, or breaks inside a word. Runs in the page. */
function overflowingText() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const tooWide = document.documentElement.scrollWidth > innerWidth ? ['the page'] : [];
  for (const text of document.querySelectorAll('body *')) {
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

export async function expectNoRawKeys(page: Page, name: string) {
  const words = `${await page.title()} ${await page.locator('body').ariaSnapshot()}`;
  expect.soft(words.match(RAW_KEY), `raw keys on ${name}`).toBeNull();
}

/** Checks the text's fit, and accessibility `within` a selector, and keeps a screenshot. */
export async function expectLegible(page: Page, name: string, within = 'html') {
  const place = `${name} at ${page.viewportSize()?.width}`;
  await page.screenshot({ path: test.info().outputPath(`${place.replace(/\W+/g, '-')}.png`) });
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(overflowingText), place)
    .toEqual([]);

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include(within).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(serious, `accessibility of ${place}`).toEqual([]);
}
