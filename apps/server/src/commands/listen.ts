import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

/** Where the build puts the web app: beside the bundle. */
export const WEB_FOLDER = fileURLToPath(new URL('./web', import.meta.url));

const FINISH_WITHIN_MS = 25_000;

function shutDown(app: FastifyInstance): void {
  // A kept-alive connection would hold the server open long after its last answer.
  setInterval(() => app.server.closeIdleConnections(), 100);
  setTimeout(() => {
    console.error('Stopped with work still unfinished.');
    process.exit(1);
  }, FINISH_WITHIN_MS);
  void app.close().then(() => process.exit(0));
}

/** Serves until SIGTERM or SIGINT, then finishes the requests under way. Returns the port. */
export async function listen(
  app: FastifyInstance,
  where: { host: string; port: number },
): Promise<number> {
  const address = await app.listen(where).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${where.port} is already in use.`) : error;
  });
  // Under npm, one Ctrl+C arrives twice.
  void new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve)).then(() =>
    shutDown(app),
  );
  return Number(new URL(address).port || 80);
}
