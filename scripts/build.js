// Builds the app's web version and the back office, each only when its sources have changed.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { filesIn, QUIET_EXPO, ROOT, run, whenChanged } from './run.js';
import { completeExport } from './webApp.js';

const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

// Once, here, so that the server never spends time on it.
const compress = (folder) => {
  for (const file of filesIn(folder).filter((name) => /\.(js|css|ico)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
};

const build = (folder, sources, command, { environment, complete } = {}) =>
  whenChanged(
    `${folder}/dist/.built`,
    [
      'rules',
      'scripts/build.js',
      'scripts/webApp.js',
      ...['package.json', ...sources].map((source) => `${folder}/${source}`),
    ],
    () => {
      run(command, { folder, environment });
      complete?.(join(ROOT, folder, 'dist'));
      compress(join(ROOT, folder, 'dist'));
    },
  );

build(
  'app',
  ['App.js', 'app.json', 'app.config.js', 'index.js', 'metro.config.js', 'assets', 'public', 'src'],
  'npx expo export --platform web',
  { environment: { ...QUIET_EXPO, ...TREE_SHAKING }, complete: completeExport },
);
// Apart, since it also depends on which paths are the API's.
whenChanged('app/dist/.worker', ['app/dist/.built', 'server/routes'], () =>
  run('node scripts/serviceWorker.js app/dist'),
);
build('back-office', ['index.html', 'vite.config.js', 'src'], 'npx vite build --logLevel warn');
