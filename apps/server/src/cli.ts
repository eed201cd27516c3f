import { InvalidArgumentError, program } from 'commander';

import { rootCause } from './db/failures';

function toPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number up to 65535.');
  }
  return Number(text);
}

program
  .name('martial-arts-center')
  .description('The server of a martial arts center, with its web app.');

// Each command loads only what it needs.
program
  .command('demo')
  .description('run a demo center with sample data, where anyone signs in with 000000')
  .option('--port <port>', 'the port to listen on', toPort, 3000)
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--data-dir <dir>', 'where the embedded database lives', '.data')
  .option('--database-url <url>', 'use this PostgreSQL database instead')
  .option('--empty', 'start without members, classes or posts', false)
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? rootCause(error).message : error);
  process.exit(1);
}
