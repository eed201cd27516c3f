import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, dialog, field } from './support/controls';
import { expect, test } from './support/fixtures';
import { shown } from './support/page';
import { doorCode, holdClocks, openAccessAt } from './support/phone';

async function pair(kiosk: Page, key = 'demo-door-key') {
  await kiosk.goto('door');
  await kiosk.getByTestId('door-key-input').fill(key);
  await kiosk.getByTestId('pair-door').click();
}

/** Types as a USB scanner does, with the ending that many of them send twice. */
async function scanByUsb(kiosk: Page, text: string) {
  await expect(kiosk.getByTestId('door-reader')).toBeVisible();
  await kiosk.keyboard.type(`${text}\n\n`);
}

async function showCode(phone: Page) {
  await openAccessAt(phone, '2027-03-10T18:00:10+01:00');
  return doorCode(phone);
}

test('the kiosk grants a code shown to its camera, once', async ({
  center,
  open,
  baseURL,
  launchOptions,
}, info) => {
  const phone = await open(await center.member('Núria Arnau'));
  await showCode(phone);
  const video = info.outputPath('phone.mjpeg');
  await sharp(await phone.screenshot())
    .resize(1280, 720, { fit: 'contain' })
    .jpeg()
    .toFile(video);
  const tablet = await chromium.launch({
    ...launchOptions,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  });

  try {
    const kiosk = await tablet.newPage({ baseURL, permissions: ['camera'] });
    const requests: URL[] = [];
    kiosk.on('request', (request) => requests.push(new URL(request.url())));
    await pair(kiosk);

    await expect(kiosk.getByTestId('door-granted')).toContainText('Núria Arnau');
    await expect(kiosk.getByTestId('door-granted')).toBeHidden();
    expect(requests.filter(({ pathname }) => pathname.endsWith('.wasm'))).toHaveLength(1);
    expect(requests.filter(({ origin }) => origin !== center.url)).toEqual([]);
    const { items } = await (await center.staff()).call('GET /staff/entries');
    expect(items.filter(({ result }: { result: string }) => result === 'granted')).toHaveLength(1);
  } finally {
    await tablet.close();
  }
});

test('the kiosk reads a garbled USB scan, resets, and says why it denies', async ({
  center,
  open,
  page,
}) => {
  const phone = await open(await center.member('Núria Arnau'));
  const code = await showCode(phone);
  await pair(page);
  // Enter would press the button that has the focus.
  await page.getByRole('button', { name: 'Unpair' }).focus();

  await scanByUsb(page, code.toUpperCase().replaceAll('-', "'"));
  await expect(page.getByTestId('door-granted')).toContainText('Núria Arnau');
  await expect(page.getByTestId('door-granted')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();

  await holdClocks(phone, '2027-03-10T18:00:30+01:00');
  await scanByUsb(page, code);
  await expect(page.getByTestId('door-denied')).toContainText('This code has been used.');

  await expect(page.getByTestId('door-denied')).toBeHidden();
  await page.getByTestId('language-ca').click();
  await scanByUsb(page, '8412345678905');
  await expect(page.getByTestId('door-denied')).toContainText('Això no és un codi d’accés.');
});

test('the kiosk never grants without the server, and recovers', async ({ center, open, page }) => {
  const code = await showCode(await open(await center.member('Núria')));
  await pair(page);
  await expect(page.getByTestId('door-reader')).toBeVisible();

  await page.context().setOffline(true);
  await scanByUsb(page, code);
  await expect(page.getByTestId('door-unreachable')).toBeVisible();
  await expect(page.getByTestId('door-unreachable')).toBeHidden();
  await expect(page.getByTestId('door-trouble')).toContainText('can’t reach the server');

  await page.context().setOffline(false);
  await expect(page.getByTestId('door-trouble')).toBeHidden();
  await scanByUsb(page, code);
  await expect(page.getByTestId('door-granted')).toBeVisible();
});

test('the kiosk is paired once, until its key is revoked', async ({ center, page }) => {
  const staff = await center.staff();
  const { key } = await staff.call('POST /staff/doors', { id: 'side' });
  await pair(page, 'not-the-key');
  await expect(page.getByRole('alert')).toContainText('key');

  await pair(page, ` ${key} `);
  await expect(shown(page, 'Door: side')).toBeVisible();
  await staff.call('DELETE /staff/doors/side');
  await page.reload();
  await expect(page.getByTestId('door-trouble')).toContainText('revoked');

  await page.getByRole('button', { name: 'Unpair' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();
  await expect(button(page, 'Pair')).toBeVisible();
});

test('unpairing takes the door’s key, and a question left open gives way to the scanner', async ({
  page,
}) => {
  await page.clock.install();
  await pair(page);
  const question = dialog(page, 'Unpair this reader?');
  await button(page, 'Unpair').click();
  await button(question, 'Unpair').click();
  await expect(question).toContainText('That isn’t this door’s key.');
  await field(question, 'Door key').fill('a-guess');
  await expect(question).not.toContainText('That isn’t this door’s key.');
  await page.keyboard.press('Enter');
  await expect(question).toContainText('That isn’t this door’s key.');

  await page.clock.fastForward('00:30');
  await expect(question).toBeHidden();
  await scanByUsb(page, '8412345678905');
  await expect(page.getByTestId('door-denied')).toBeVisible();

  await button(page, 'Unpair').click();
  await expect(field(question, 'Door key')).toBeFocused();
  await page.keyboard.type(' demo-door-key\n');
  await expect(button(page, 'Pair')).toBeVisible();
});

test('staff who open the reader can go back without pairing it', async ({ center, open }) => {
  const page = await open(await center.staff(), 'staff/doors');
  await button(page, /^Use this device as a reader/).click();
  await expect(button(page, 'Pair')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Add a door')).toBeVisible();
});
