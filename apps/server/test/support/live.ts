import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** The messages that the account's live connection gets, as they come. */
export async function listenLive(url, { token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, ['bearer', token]);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  onTestFinished(() => socket.close());
  return { messages, topics: () => messages.flatMap(({ topics }) => topics) };
}
