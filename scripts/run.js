// Shared by the scripts. These run before anything is installed, so they use only Node's own modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo's commands would otherwise report to, and ask things of, Expo's servers. */
export const QUIET_EXPO = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command line in the project, and ends this script if it fails. */
export const run = (command, { folder = '.', environment } = {}) => {
  const options = { cwd: join(ROOT, folder), env: { ...process.env, ...environment } };
  const { status } = spawnSync(command, { ...options, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
};

export const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

/** Does `work` unless the file `stamp` says it was last done for these same `sources`. */
export const whenChanged = (stamp, sources, work) => {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of sources.flatMap((source) => filesIn(join(ROOT, source)))) {
    hash.update(readFileSync(file));
  }
  const state = hash.digest('hex');
  const path = join(ROOT, stamp);
  if (existsSync(path) && readFileSync(path, 'utf8') === state) return;
  work();
  writeFileSync(path, state);
};

export const whenLockChanged = (work) =>
  whenChanged('node_modules/.installed', ['package-lock.json'], work);
