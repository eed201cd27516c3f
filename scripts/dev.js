// The demo server and the app's bundler, each reloading as its files change.
import concurrently from 'concurrently';

const BUNDLER_PORT = 8081;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `tsx watch --clear-screen=false apps/server/src/cli.ts demo --bundler-url http://localhost:${BUNDLER_PORT}`,
    },
    {
      name: 'app',
      command: `npm exec --workspace apps/mobile -- expo start --web --port ${BUNDLER_PORT}`,
      env: { EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000', EXPO_OFFLINE: '1' },
    },
  ],
  { killOthersOn: ['failure'], prefix: 'name', prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
