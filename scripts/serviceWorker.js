// Writes the service worker of the web app that is built in the folder given. It keeps the files
// listed here and nothing else, so never an API answer or the back office.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { API_ROOTS } from '../server/routes/roots.js';

const folder = process.argv[2];

const { warnings } = await generateSW({
  swDest: join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: [
    '{index.html,page.css,favicon.ico,icon.png}',
    '_expo/**/*.js',
    'assets/fonts/roboto-latin-*.woff2',
  ],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [
    new RegExp(`^(${[...API_ROOTS, '/office', '/_expo', '/assets'].join('|')})([/?]|$)`, 'i'),
    /^\/[^/?]*\.\w+(\?|$)/,
  ],
  // A new release serves the very next load. Open pages need no file of the old one.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
