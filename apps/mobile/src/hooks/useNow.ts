import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { serverNow, useClockStore } from '@stores/clock.store';

interface Ticker {
  subscribe: (listener: () => void) => () => void;
  read: () => number;
}

/** It reads the clock instead of counting, so it is right after the background or a correction. */
function tickEvery(intervalMs: number, onTick: () => void): () => void {
  const wind = (): ReturnType<typeof setTimeout> =>
    setTimeout(tick, intervalMs - (serverNow() % intervalMs));
  let timer = wind();
  function tick(): void {
    clearTimeout(timer);
    timer = wind();
    onTick();
  }
  const subscriptions = [focusManager.subscribe(tick), useClockStore.subscribe(tick)];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

function createTicker(intervalMs: number): Ticker {
  const listeners = new Set<() => void>();
  let stop: (() => void) | undefined;

  return {
    subscribe(listener) {
      listeners.add(listener);
      stop ??= tickEvery(intervalMs, () => listeners.forEach((hear) => hear()));
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stop?.();
        stop = undefined;
      };
    },
    read: () => Math.floor(serverNow() / intervalMs) * intervalMs,
  };
}

const tickers: Record<number, Ticker> = {};

/** The server's time, rounded down to `intervalMs`. All who ask for one interval share a timer. */
export function useNow(intervalMs: number): number {
  const { subscribe, read } = (tickers[intervalMs] ??= createTicker(intervalMs));
  return useSyncExternalStore(subscribe, read);
}
