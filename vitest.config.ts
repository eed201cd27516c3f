import { defineConfig } from 'vitest/config';

const CORE = 'packages/core/test/**/*.test.ts';
const SERVER = 'apps/server/test/*.test.ts';
const POSTGRES_ONLY = 'apps/server/test/postgres/*.test.ts';

/** By `--mode`, which is `test` unless given. */
const SUITES: Record<string, string[]> = {
  test: [CORE, SERVER, ...(process.env.TEST_DATABASE_URL ? [POSTGRES_ONLY] : [])],
  postgres: [SERVER, POSTGRES_ONLY],
  package: ['apps/server/test/package/*.test.ts'],
};

export default defineConfig(({ mode }) => ({
  test: {
    include: SUITES[mode],
    globalSetup: ['apps/server/test/support/global-setup.ts'],
    // By default a machine with two cores would run one file at a time.
    maxWorkers: '100%',
    // No test asserts a duration; these only end one that hangs.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
}));
