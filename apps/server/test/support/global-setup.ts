import { buildServer } from '../../../../scripts/build-server.js';
import { startCluster } from '../../../../scripts/postgres.js';
import { CLI_FOLDER } from './cli';

/** Bundles the command line for the tests that run it, and gives `test:postgres` its database. */
export async function setup({ vite }) {
  await buildServer(CLI_FOLDER);
  if (vite.config.mode !== 'postgres' || process.env.TEST_DATABASE_URL) return;
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
