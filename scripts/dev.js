// The demo server and the app's bundler, each reloading as its files change.
import concurrently from 'concurrently';
import { say } from './npm.js';

say('Open the app at http://localhost:8081. In development, port 3000 serves only the API.');

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false apps/server/src/cli.ts demo' },
    {
      name: 'app',
      command: 'npm exec --workspace apps/mobile -- expo start --web',
      env: { EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000', EXPO_OFFLINE: '1' },
    },
  ],
  { killOthersOn: ['failure'], prefix: 'name', prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
