/** The server's only source of time, in epoch milliseconds. */
export interface Clock {
  now: () => number;
  /** Holds the clock at an instant, lets it run on from there, or with null returns to real time. */
  set: (instant: number | null, running?: boolean) => void;
}

export function createClock(): Clock {
  let read = (): number => Date.now();
  return {
    now: () => read(),
    set(instant, running = false) {
      const offset = instant === null ? 0 : instant - Date.now();
      read = instant === null || running ? () => Date.now() + offset : () => instant;
    },
  };
}
