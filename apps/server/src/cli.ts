#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander';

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
  .option('--bundler-url <url>', 'in development, send /app/ to the bundler at this address')
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

program
  .command('serve')
  .description('run a real center on PostgreSQL, with its settings in the environment')
  .action(async () => (await import('./commands/serve')).runServe());

program
  .command('staff')
  .description('manage the staff of the center in DATABASE_URL')
  .command('add <email>')
  .description('make this address staff, whether or not it has signed up')
  .action(async (email) => (await import('./commands/add')).runStaffAdd(email));

program
  .command('door')
  .description('manage the doors of the center in DATABASE_URL')
  .command('add <id>')
  .description('make a door, and print its key once')
  .action(async (id) => (await import('./commands/add')).runDoorAdd(id));

program
  .command('reader')
  .description('verify each scan on standard input, with the key in DOOR_KEY')
  .requiredOption('--server <url>', "the server's address")
  .requiredOption('--door <id>', "the door's id")
  .option('--unlock-url <url>', 'the relay to call on a grant')
  .action(async (options) => (await import('./commands/reader')).runReader(options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
