import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { serverNow, useClockStore } from '@stores/clock.store';

/**
 * The server's time, renewed on each multiple of `intervalMs`. It reads the clock instead of
 * counting ticks, so it is right at once after the background or a corrected offset.
 */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const step = (time: number): number => Math.floor(time / intervalMs);
    function tick(): void {
      const time = serverNow();
      setNow((shown) => (step(shown) === step(time) ? shown : time));
      clearTimeout(timer);
      timer = setTimeout(tick, intervalMs - (time % intervalMs));
    }
    tick();
    const subscriptions = [focusManager.subscribe(tick), useClockStore.subscribe(tick)];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [intervalMs]);

  return now;
}
