import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const CLI_FOLDER = join(import.meta.dirname, '../../dist');

/** The bundled command line as a process, with no settings but those given. */
export const spawnCli = (args, env = {}) =>
  watch(spawn(process.execPath, [join(CLI_FOLDER, 'cli.js'), ...args], { env }));

export function watch(child) {
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const finished = once(child, 'close').then(([status]) => ({ status, ...printed }));
  return {
    child,
    printed,
    finished,
    /** The first match in its standard output, as soon as there is one. */
    async until(pattern) {
      while (!pattern.test(printed.stdout)) {
        const { stderr } = await Promise.race([once(child.stdout, 'data'), finished]);
        if (stderr !== undefined) throw new Error(`It ended before printing ${pattern}: ${stderr}`);
      }
      return pattern.exec(printed.stdout);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}

export const runCli = (args, env) => spawnCli(args, env).finished;
