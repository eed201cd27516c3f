// Makes dist/: the command line, with the migrations and the web app beside it.
// With --server, the web app is left as it is.
import { installIfNeeded } from './npm.js';

installIfNeeded();

// Imported late, because they use what was just installed.
const { buildServer } = await import('./build-server.js');
const { buildWeb } = await import('./build-web.js');

await buildServer();
if (!process.argv.includes('--server')) await buildWeb();
