import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

export function postgresProgram(name) {
  try {
    return join(output('pg_config', '--bindir'), name);
  } catch (cause) {
    throw new Error('This needs PostgreSQL installed, with pg_config on the PATH.', { cause });
  }
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
const clusterOwner = () =>
  process.getuid?.() === 0
    ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
    : null;

/** A throwaway PostgreSQL server on loopback, with its default, durable settings. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'center-postgres-'));
  const owner = clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (name, ...args) =>
    promisify(execFile)(postgresProgram(name), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () => run('pg_ctl', '--wait', '--log', 'log', '-o', options, 'start');
  const stop = (mode) => run('pg_ctl', '--wait', '--mode', mode, 'stop');

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}
