import { SECOND } from '@center/core';
import type { LiveMessage, LiveTopic } from '@center/core/contracts';
import type { WebSocket } from 'ws';

import type { Routes } from '../../plugins/route';

const QUIET_MS = SECOND;
const HEARTBEAT_MS = 30 * SECOND;

/** The first signal goes at once; whatever follows is merged into one message a second. */
function pacedSender(socket: WebSocket): (topics: LiveTopic[]) => void {
  const pending = new Set<LiveTopic>();
  let quiet: NodeJS.Timeout | undefined;

  function send(): void {
    quiet = undefined;
    if (pending.size === 0) return;
    socket.send(JSON.stringify({ topics: [...pending] } satisfies LiveMessage));
    pending.clear();
    quiet = setTimeout(send, QUIET_MS).unref();
  }

  return (topics) => {
    for (const topic of topics) pending.add(topic);
    quiet ??= setTimeout(send);
  };
}

/** Pings keep proxies from closing the socket, and show when a phone has gone. */
function keepAliveWhile(socket: WebSocket, isAllowed: () => boolean): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered || !isAllowed()) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(heartbeat));
}

export const liveRoutes: Routes = (_route, ctx, app) => {
  app.get('/live', { websocket: true, schema: { hide: true } }, (socket, { caller }) => {
    const unsubscribe = ctx.live.subscribe({
      audiences: ['everyone', caller.id, ...(caller.role === 'staff' ? ['staff'] : [])],
      hear: pacedSender(socket),
      drop: () => socket.terminate(),
    });
    socket.on('close', unsubscribe);
    keepAliveWhile(socket, () => ctx.clock.now() < caller.tokenExpiresAt);
  });
};
