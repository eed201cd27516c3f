import type { PushGateway, PushMessage, PushTarget } from './pushGateway';

interface ScriptedPush extends PushGateway {
  /** Plays a tap on a notification. */
  open(target: PushTarget): void;
}

function channel<Value>(): {
  emit(value: Value): void;
  listen(listener: (value: Value) => void): () => void;
} {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The local gateway: it emits what it is told to, and involves no system. */
export function scriptedPush(token: string | null): ScriptedPush {
  const received = channel<PushMessage>();
  const opened = channel<PushTarget>();
  return {
    register: async () => token,
    onReceive: received.listen,
    onOpen: opened.listen,
    show: async (message) => received.emit(message),
    setReminders: async () => undefined,
    open: opened.emit,
  };
}
