/**
 * Runs `task` for a key at once. Requests for that key made while it runs, or in the pause after,
 * become one more run, so the last of them is never lost and a burst costs two.
 */
export function paced<Key>(
  task: (key: Key) => Promise<void>,
  pauseMs: () => number,
): (key: Key) => void {
  const running = new Set<Key>();
  const wanted = new Set<Key>();

  function request(key: Key): void {
    if (running.has(key)) {
      wanted.add(key);
      return;
    }
    running.add(key);
    void task(key).finally(() =>
      setTimeout(() => {
        running.delete(key);
        if (wanted.delete(key)) request(key);
      }, pauseMs()),
    );
  }

  return request;
}
