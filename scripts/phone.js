// Starts the demo for the local network, and Expo's development server beside it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import './install.js';
import { ROOT } from './run.js';

const { PORT = '3000', HOST = '0.0.0.0' } = process.env;
const start = (words, { folder, input }, environment) =>
  spawn(process.execPath, words, {
    cwd: join(ROOT, folder),
    env: { ...process.env, ...environment },
    stdio: [input, 'inherit', 'inherit'],
  });

const expo = createRequire(join(ROOT, 'app/')).resolve('expo/bin/cli');
const children = [
  start(['server/cli.js', 'demo'], { folder: '.', input: 'ignore' }, { PORT, HOST }),
  start(
    [expo, 'start', ...process.argv.slice(2)],
    { folder: 'app', input: 'inherit' },
    // Not offline, which would rule out signing in for Expo Go. The club's own address, in .env, is
    // for releases.
    { EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_PORT: PORT },
  ),
];

// Neither is of use without the other.
const stopBoth = () => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
