import { listenLive } from '@services/live.service';
import { saveTokens } from '@services/session.service';

import { api } from '../support/fakeApi';

jest.unmock('@services/live.service');
jest.useFakeTimers();

// A phone has no MessageEvent.
jest.mock('partysocket/ws', () => {
  delete globalThis.MessageEvent;
  return jest.requireActual('partysocket/ws');
});

let sockets: FakeSocket[];

class FakeSocket extends EventTarget {
  readyState = 1;
  close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    super();
    sockets.push(this);
  }

  emit(type: string, fields = {}) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

const listener = { onTopic: jest.fn(), onGap: jest.fn() };
let stop;

beforeEach(async () => {
  sockets = [];
  jest.clearAllMocks();
  Object.assign(globalThis, { WebSocket: FakeSocket });
  api.answer('GET /me', {});
  await saveTokens({ access_token: 'first', refresh_token: 'r' });
  stop = listenLive(listener);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].emit('open');
});

afterEach(() => stop());

test('signs in through the subprotocol and passes on each topic', () => {
  sockets[0].emit('message', { data: '{"topics":["schedule","access"]}' });

  expect(sockets[0]).toMatchObject({
    url: 'wss://center.test/live',
    protocols: ['bearer', 'first'],
  });
  expect(listener.onTopic.mock.calls.map(([topic]) => topic)).toEqual(['schedule', 'access']);
});

test('outlasts an outage, comes back with the current token, and reports the gap', async () => {
  api.drop();
  sockets[0].emit('close');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sockets).toHaveLength(1);

  api.answer('GET /me', () => saveTokens({ access_token: 'renewed', refresh_token: 'r' }));
  while (sockets.length < 2) await jest.advanceTimersToNextTimerAsync();
  sockets[1].emit('open');

  expect(sockets[1].protocols).toEqual(['bearer', 'renewed']);
  expect(listener.onGap).toHaveBeenCalledTimes(2);
});

test('stays closed once stopped', async () => {
  stop();
  sockets[0].emit('close');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
