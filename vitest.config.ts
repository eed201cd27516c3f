import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => {
  const serverOnly = mode === 'postgres';
  const onPostgres = serverOnly || Boolean(process.env.TEST_DATABASE_URL);
  return {
    test: {
      include: [
        ...(serverOnly ? [] : ['packages/core/test/**/*.test.ts']),
        'apps/server/test/**/*.test.ts',
      ],
      exclude: onPostgres ? [] : ['apps/server/test/postgres/**'],
      globalSetup: serverOnly ? ['scripts/test-postgres.js'] : [],
      // No test asserts a duration; these only end one that hangs.
      testTimeout: 120_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 60_000 } },
    },
  };
});
