// npm run screenshots: photographs the demo in Chromium for the README.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { startNode } from '../bench/processes';
import { signIn } from '../e2e/support/page';
import config from '../playwright.config';

const PHONE = { width: 390, height: 844 };
const GAP = 16;
const CORNERS = Buffer.from(
  `<svg><rect width="${PHONE.width}" height="${PHONE.height}" rx="28"/></svg>`,
);

async function photograph(page: Page): Promise<Buffer> {
  await page.waitForLoadState('networkidle');
  // Lets the tab bar's spring come to rest.
  await page.waitForTimeout(1000);
  return sharp(await page.screenshot())
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .toBuffer();
}

async function tour(page: Page): Promise<Buffer[]> {
  await page.goto('welcome');
  await page.getByTestId('language-ca').click();
  const pictures = [await photograph(page)];
  await page.getByTestId('language-en').click();
  await signIn(page, 'member@demo.test');
  for (const step of [
    () => page.getByRole('tab', { name: 'Access' }).click(),
    async () => {
      await page.getByRole('tab', { name: 'Schedule' }).click();
      await page.getByRole('radio', { name: 'Week' }).click();
    },
    () =>
      page
        .getByRole('button', { name: /Jiu-jitsu.*Booked/ })
        .last()
        .click(),
  ]) {
    await step();
    pictures.push(await photograph(page));
  }
  await page.goto('home');
  return pictures.toSpliced(1, 0, await photograph(page));
}

const data = await mkdtemp(join(tmpdir(), 'center-screenshots-'));
const demo = await startNode(['dist/cli.js', 'demo', '--port', '0', '--data-dir', data], {});
const browser = await chromium.launch(config.use?.launchOptions);
try {
  const options = { viewport: PHONE, timezoneId: 'Europe/Madrid', baseURL: `${demo.url}/app/` };
  const pictures = await tour(await browser.newPage(options));
  await sharp(pictures, { join: { across: pictures.length, shim: GAP, background: 'transparent' } })
    .png({ palette: true })
    .toFile('docs/screenshots.png');
} finally {
  await Promise.all([browser.close(), demo.stop()]);
  await rm(data, { recursive: true });
}
