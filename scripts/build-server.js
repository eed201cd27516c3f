import { cp, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { build } from 'esbuild';
import { ROOT, say } from './npm.js';

const SOURCE = join(ROOT, 'apps/server/src');
const SWAGGER_UI = join(ROOT, 'node_modules/@fastify/swagger-ui');

// The bundled CommonJS packages expect these.
const PREAMBLE = `
const require = process.getBuiltinModule('module').createRequire(import.meta.url);
const __distFolder = import.meta.dirname;`;

/** Swagger UI looks for its files beside its source. This points it at their copy in dist/. */
const relocateSwaggerUi = {
  name: 'relocate-swagger-ui',
  setup(bundler) {
    bundler.onLoad({ filter: /@fastify.swagger-ui.+\.js$/ }, async ({ path }) => {
      const folder = `(__distFolder + '/swagger-ui/${relative(SWAGGER_UI, dirname(path))}')`;
      return { contents: (await readFile(path, 'utf8')).replaceAll('__dirname', folder) };
    });
  },
};

export async function buildServer(folder = join(ROOT, 'dist')) {
  say('Building the server.');
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    if (name !== 'web') await rm(join(folder, name), { recursive: true });
  }
  // The package depends only on what cannot be bundled: native code and WebAssembly.
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: [join(SOURCE, 'cli.ts')],
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: PREAMBLE },
    plugins: [relocateSwaggerUi],
  });
  await cp(join(SOURCE, 'db/migrations'), join(folder, 'migrations'), {
    recursive: true,
    filter: (file) => !file.endsWith('_snapshot.json'),
  });
  await cp(join(SWAGGER_UI, 'static'), join(folder, 'swagger-ui/static'), { recursive: true });
}
