// vitest's global set-up for `npm run test:postgres`.
import { startCluster } from './postgres.js';

export async function setup() {
  if (process.env.TEST_DATABASE_URL) return;
  const cluster = await startCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
