// Writes sw.js into an exported web app, so that it starts without a network.
import { generateSW } from 'workbox-build';

const [directory] = process.argv.slice(2);

const { warnings } = await generateSW({
  globDirectory: directory,
  globPatterns: ['**/*.{html,js,css,png,ico,ttf,woff2,webmanifest}'],
  // By default Workbox leaves out node_modules, which is where Metro puts the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // These carry a hash in their name, so the copies that the page just fetched will do.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  swDest: `${directory}/sw.js`,
  navigateFallback: 'index.html',
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// A file left out of the cache would only be missed at the door.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
