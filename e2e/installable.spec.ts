import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, test as base } from './support/fixtures';
import { shown } from './support/page';
import { coldStartOffline, returnToForeground, storeApp } from './support/phone';

/** The real web app behind a proxy that can publish it as a new release. */
const test = base.extend<{ site: { url: string; release: number } }>({
  site: async ({ center }, use) => {
    const site = { url: '', release: 1 };
    const proxy = createServer(async ({ url = '' }, response) => {
      const upstream = await fetch(center.url + url).catch(() => null);
      if (!upstream) return void response.destroy();
      const type = upstream.headers.get('content-type') ?? '';
      response.writeHead(upstream.status, { 'content-type': type });
      if (!type.includes('html') && url !== '/app/sw.js') {
        return void response.end(Buffer.from(await upstream.arrayBuffer()));
      }
      response.end(
        (await upstream.text())
          .replace('<body>', `<body data-release="${site.release}">`)
          .replace('"index.html",revision:"', `$&${site.release}`),
      );
    }).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    site.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}/app/`;
    await use(site);
    proxy.close().closeAllConnections();
  },
});

test('the manifest is complete and its icons are served', async ({ page }) => {
  await page.goto('welcome');
  const devtools = await page.context().newCDPSession(page);
  const { url, data, errors } = await devtools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  const manifest = JSON.parse(data ?? '');
  const { name } = await (await page.request.get('/center')).json();
  expect(manifest).toMatchObject({ name, display: 'standalone', start_url: '/app/' });
  for (const { src } of manifest.icons) {
    await expect(await page.request.get(new URL(src, url).href)).toBeOK();
  }
});

test('a new release waits to be asked for, and then starts offline too', async ({ page, site }) => {
  await page.goto(site.url);
  await storeApp(page);
  await page.getByTestId('email-input').fill('half-typed@');

  site.release = 2;
  await returnToForeground(page);
  await expect(shown(page, 'A new version is ready.')).toBeVisible();
  await expect(page.getByTestId('email-input')).toHaveValue('half-typed@');
  await expect(page.locator('body')).toHaveAttribute('data-release', '1');

  await page.getByRole('button', { name: 'Update' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');

  const offline = await coldStartOffline(page, `${site.url}door`);
  await expect(offline.getByTestId('door-key-input')).toBeVisible();
  await expect(offline.locator('body')).toHaveAttribute('data-release', '2');
});
