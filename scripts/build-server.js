import { cp, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, say } from './npm.js';

const DIST = join(ROOT, 'dist');
const SOURCE = join(ROOT, 'apps/server/src');

export async function buildServer() {
  say('Building the server.');
  await mkdir(DIST, { recursive: true });
  for (const name of await readdir(DIST)) {
    if (name !== 'web') await rm(join(DIST, name), { recursive: true });
  }
  // The package depends only on what cannot be bundled: native code and WebAssembly.
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: [join(SOURCE, 'cli.ts')],
    outdir: DIST,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    // The bundled CommonJS packages still call `require` for Node's own modules.
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
  });
  await cp(join(SOURCE, 'db/migrations'), join(DIST, 'migrations'), {
    recursive: true,
    filter: (file) => !file.endsWith('_snapshot.json'),
  });
}
