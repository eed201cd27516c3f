import { spawn } from 'node:child_process';

import { watch } from '../../apps/server/test/support/cli';

const COORDINATES = { CENTER_LATITUDE: '41.3874', CENTER_LONGITUDE: '2.1686' };

interface DemoServer {
  url: string;
  /** All that it has printed, which includes its mail. */
  output(): string;
  stop(): Promise<void>;
}

export async function startDemo(dataDir: string): Promise<DemoServer> {
  const options = ['--empty', '--port', '0', '--data-dir', dataDir];
  const env = { ...process.env, ...COORDINATES };
  const demo = watch(spawn(process.execPath, ['dist/cli.js', 'demo', ...options], { env }));
  const [url] = await demo.until(/http:\/\/[\d.]+:\d+(?=\/app)/);
  return {
    url,
    output: () => demo.printed.stdout + demo.printed.stderr,
    stop: async () => void (await demo.stop()),
  };
}
