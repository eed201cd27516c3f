import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const COORDINATES = { CENTER_LATITUDE: '41.3874', CENTER_LONGITUDE: '2.1686' };

export interface DemoServer {
  url: string;
  /** All that it has printed, which includes its mail. */
  output(): string;
  stop(): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startDemo(dataDir: string): Promise<DemoServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const options = ['--empty', '--port', String(port), '--data-dir', dataDir];
  const child = spawn(process.execPath, ['dist/cli.js', 'demo', ...options], {
    env: { ...process.env, ...COORDINATES },
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The demo server did not start:\n${output}`);
    await pause(50);
  }
  return {
    url,
    output: () => output,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
