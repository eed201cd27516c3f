import type { Locator } from '@playwright/test';

const STEPS = 8;

/** Drags a finger from the middle of an element, near its top. The context needs `hasTouch`. */
export async function swipe(target: Locator, { right = 0, down = 0 }) {
  const page = target.page();
  await target.hover({ trial: true });
  const box = (await target.boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const x = box.x + box.width / 2 + (right * step) / STEPS;
    const y = box.y + 30 + (down * step) / STEPS;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
