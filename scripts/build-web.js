import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { npm, ROOT, say } from './npm.js';

const EXPORTED = join(ROOT, 'apps/mobile/dist/web');
const WEB = join(ROOT, 'dist/web');
const BUILT_FROM = join(ROOT, 'node_modules/.cache/web-inputs');

const SOURCES = ['apps/mobile', 'packages/core/src'];
const NOT_SOURCES = /^(node_modules|dist|ios|android|__tests__|\.expo)$/;
const SETTINGS = /^(EXPO_PUBLIC_|CENTER_NAME$)/;
const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|wasm|ico)$/;

async function filesUnder(folder, skipped) {
  const files = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (skipped?.test(entry.name)) continue;
    const path = join(folder, entry.name);
    files.push(...(entry.isDirectory() ? await filesUnder(path, skipped) : [path]));
  }
  return files;
}

async function hashInputs() {
  const settings = Object.entries(process.env).filter(([name]) => SETTINGS.test(name));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const sources = await Promise.all(
    SOURCES.map((each) => filesUnder(join(ROOT, each), NOT_SOURCES)),
  );
  for (const file of [join(ROOT, 'package-lock.json'), ...sources.flat().sort()]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function precompress(file) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

export async function buildWeb() {
  const inputs = await hashInputs();
  const builtFrom = await readFile(BUILT_FROM, 'utf8').catch(() => null);
  if (inputs === builtFrom && existsSync(WEB)) return say('The web app is up to date.');

  say('Building the web app. This takes about a minute, and is skipped until the app changes.');
  await rm(BUILT_FROM, { force: true });
  npm(['run', 'export:web', '--workspace', 'apps/mobile'], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  await rm(WEB, { recursive: true, force: true });
  await cp(EXPORTED, WEB, { recursive: true });
  const files = await filesUnder(WEB);
  await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map(precompress));
  await mkdir(dirname(BUILT_FROM), { recursive: true });
  await writeFile(BUILT_FROM, inputs);
}
