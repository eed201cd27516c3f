import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';

const MANIFEST = 'manifest.webmanifest';
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;
const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/;

/** Serves the web app under /app/. Any address there that is not a file is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  folder: string,
  centerName: string,
): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(staticFiles, {
        root: folder,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const policy = HASHED_FILE.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache';
          reply.header('cache-control', policy);
        },
      });
      // The app is built once for every center, and installs under this one's name.
      web.get(`/${MANIFEST}`, { schema: { hide: true } }, async (_request, reply) => {
        const manifest: object = JSON.parse(await readFile(join(folder, MANIFEST), 'utf8'));
        return reply
          .type('application/manifest+json')
          .send(JSON.stringify({ ...manifest, name: centerName }));
      });
      web.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || FILE_ADDRESS.test(request.url))
          throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
