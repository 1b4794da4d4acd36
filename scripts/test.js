// Everything that must pass, quickest first.
import { readdirSync } from 'node:fs';
import './install.js';
import { QUIET_EXPO, run } from './run.js';

const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

run('npm run lint');
run(
  `node --test --test-timeout=300000 --test-reporter=spec ${['rules/test', 'server/test'].flatMap(testsIn).join(' ')}`,
);
run('npx jest', { folder: 'app', environment: QUIET_EXPO });

// The phone bundles catch what only a browser would accept. Hermes has no compiler for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(
  `npx expo export --platform ios --platform android --output-dir .expo/phone-bundles ${bytecode}`,
  {
    folder: 'app',
    environment: { ...QUIET_EXPO, EXPO_PUBLIC_SERVER_URL: 'https://owners.example.org' },
  },
);

(await import('./browser.js')).installBrowser();
run('npx playwright test');
