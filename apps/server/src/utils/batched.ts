import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_BATCH = 250;

interface Waiting<In, Out> {
  input: In;
  resolve: (output: Out) => void;
  reject: (error: unknown) => void;
}

/**
 * Serves the calls that arrive while one batch is at the database as the next batch, in order.
 * A lone call waits for nothing, and a rush costs a few round trips and one commit. No call joins
 * a batch that began before it, so it never gets a stale answer.
 *
 * `run` returns one output for each input; an Error in its place fails that call alone.
 */
export function batched<In, Out>(
  run: (inputs: In[]) => Promise<(Out | Error)[]>,
): (input: In) => Promise<Out> {
  const queue: Waiting<In, Out>[] = [];
  let draining = false;

  async function serve(batch: Waiting<In, Out>[]): Promise<void> {
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) =>
        output instanceof Error ? batch[index]?.reject(output) : batch[index]?.resolve(output),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      await nextTurn();
      await serve(queue.splice(0, MAX_BATCH));
    }
    draining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!draining) void drain();
    });
}
