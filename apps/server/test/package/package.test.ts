import { execFile, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { watch } from '../support/cli';
import { driveDemo } from '../support/client';
import { newPhoto } from '../support/photos';

const npm = (args, cwd?) =>
  promisify(execFile)(process.execPath, [process.env.npm_execpath, ...args], { cwd });

async function pack(folder) {
  const { stdout } = await npm(['pack', '--json', '--pack-destination', folder]);
  return join(folder, JSON.parse(stdout)[0].filename);
}

// PACKAGE_SOURCE=git+file:///path/to/checkout tries an install from git instead.
test(
  'installed in an empty folder, the package runs the main job',
  { timeout: 900_000 },
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'center-package-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'package.json'), '{}');
    const source = process.env.PACKAGE_SOURCE ?? (await pack(folder));
    await npm(['install', '--prefer-offline', '--no-audit', source], folder);
    for (const tool of ['expo', 'react-native', 'typescript', 'esbuild']) {
      expect(existsSync(join(folder, 'node_modules', tool)), tool).toBe(false);
    }

    const program = join(folder, 'node_modules/.bin/martial-arts-center');
    const demo = watch(spawn(program, ['demo', '--port', '0', '--empty'], { cwd: folder }));
    onTestFinished(() => demo.stop());
    const [url] = await demo.until(/http:\/\/[\d.]+:\d+(?=\/app)/);

    const center = await driveDemo(url);
    await center.setClock('2026-10-20T18:45');
    const ana = await center.member('Ana', { plan: null });
    await ana.call('POST /purchases/confirm', {
      product_id: center.products[1].id,
      receipt: 'local:paid:1',
    });
    await center.book(ana, await center.addClass('2026-10-20T19:00'));
    expect(await center.enter(ana)).toMatchObject({ result: 'granted' });
    expect((await ana.call('GET /bookings')).items).toMatchObject([{ status: 'attended' }]);
    expect(await newPhoto({ url }, ana)).toMatch(/^\/media\//);

    const page = await (await fetch(`${url}/app/schedule`)).text();
    const script = await fetch(url + /<script src="([^"]+)"/.exec(page)[1]);
    expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'gzip']);
    expect(await script.text()).not.toBe('');
    for (const path of ['/app/sw.js', '/docs/json', '/docs/static/swagger-ui.css']) {
      expect((await fetch(url + path, { method: 'HEAD' })).status, path).toBe(200);
    }
  },
);
