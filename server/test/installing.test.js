import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { runCommand, temporaryFolder } from './support/index.js';

test('a signal to `npm start` alone stops the server cleanly', { timeout: 60_000 }, async (t) => {
  const npm = spawn('npm', ['start', '--ignore-scripts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, PORT: '0', DATA_DIR: temporaryFolder() },
    // A group of its own, so that a server left behind can be ended.
    detached: true,
  });
  t.after(() => npm.stdout.readable && process.kill(-npm.pid, 'SIGKILL'));
  for await (const [text] of on(npm.stdout, 'data')) if (text.includes('App:')) break;
  npm.kill('SIGTERM');
  // The server shares npm's output, which closes only when both have ended.
  assert.deepEqual(await once(npm, 'close'), [0, null]);
});

test('what follows `npm run phone --` reaches its script', () => {
  // Ends the script before it can install, build or serve.
  const showWords = join(temporaryFolder(), 'showWords.cjs');
  writeFileSync(
    showWords,
    `if (process.argv[1].endsWith('phone.js')) {
      console.log(process.argv.slice(2).join());
      process.exit();
    }`,
  );
  const printed = execFileSync('npm', ['run', '--silent', 'phone', '--', '--offline'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, NODE_OPTIONS: `--require "${showWords}"` },
    timeout: 60_000,
  });
  assert.equal(String(printed), '--offline\n');
});

test('without its SQLite driver, the program says what to run', async () => {
  const unbuilt = join(temporaryFolder(), 'unbuilt.cjs');
  writeFileSync(unbuilt, "process.dlopen = () => { throw new Error('No such file'); };");
  const environment = { NODE_OPTIONS: `--require "${unbuilt}"` };
  const { code, output } = await runCommand(temporaryFolder(), ['serve'], { environment });
  assert.equal(code, 1);
  assert.match(output, /^The SQLite driver was not built.*npm rebuild better-sqlite3\n$/s);
});
