import type { LiveMessage, LiveTopic } from '@center/core/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import ReconnectingSocket from 'partysocket/ws';

import { SERVER_ADDRESS } from '@configs/serverAddress';
import { useSessionStore } from '@stores/session.store';

import { callApi } from './api';

// partysocket copies each message into a MessageEvent, which React Native lacks. The copy is unused.
if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent: Event });

interface LiveListener {
  onTopic(topic: LiveTopic): void;
  /** The connection has opened, and whatever changed before then went unheard. */
  onGap(): void;
}

/** Listens for what changes on the server until the returned function is called. */
export function listenLive({ onTopic, onGap }: LiveListener): () => void {
  let attempts = 0;

  async function credentials(): Promise<string[]> {
    attempts += 1;
    // A socket cannot tell why it was refused. A request can, and renews an expired token.
    if (attempts > 1) await callApi('GET /me');
    return ['bearer', useSessionStore.getState().tokens?.access_token ?? ''];
  }

  const socket = new ReconnectingSocket(
    `${SERVER_ADDRESS.replace(/^http/, 'ws')}/live`,
    credentials,
    {
      // Spread out, so that a restarted server does not meet every phone in the same instant.
      minReconnectionDelay: 1000 + Math.random() * 2000,
      maxReconnectionDelay: 20_000,
    },
  );
  socket.onopen = onGap;
  socket.onmessage = ({ data }) => {
    const { topics }: LiveMessage = JSON.parse(data);
    topics.forEach(onTopic);
  };

  // A socket that slept or changed networks can look open and be dead.
  const reconnect = (isBack: boolean): void => {
    if (isBack) socket.reconnect();
  };
  const subscriptions = [onlineManager.subscribe(reconnect), focusManager.subscribe(reconnect)];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.close();
  };
}
