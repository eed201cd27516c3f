import type { Socket } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

/** Where the build puts the web app: beside the bundle. */
export const WEB_FOLDER = fileURLToPath(new URL('./web', import.meta.url));

const FINISH_WITHIN_MS = 25_000;

/** Kept alive, opened ahead by a browser, or left by a phone without signal: none is a request. */
function hangUpOnIdlers(app: FastifyInstance, sockets: Set<Socket>): void {
  app.server.closeIdleConnections();
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  for (const listener of app.websocketServer.clients) listener.terminate();
}

function shutDown(app: FastifyInstance, sockets: Set<Socket>): void {
  setInterval(() => hangUpOnIdlers(app, sockets), 100);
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
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) =>
    sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  const address = await app.listen(where).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${where.port} is already in use.`) : error;
  });
  // Under npm, one Ctrl+C arrives twice.
  void new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve)).then(() =>
    shutDown(app, sockets),
  );
  return Number(new URL(address).port || 80);
}
