// Loaded into a command with --import. Before each step that changes or syncs a file it prints the
// step, and at step number FAULT_AT it kills the process or fails the step, as FAULT says.
import { writeSync } from 'node:fs';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import Database from 'better-sqlite3';

const { FAULT, FAULT_AT } = process.env;
let steps = 0;

const watch = (owner, name, applies = () => true) => {
  const original = owner[name];
  owner[name] = function (...input) {
    if (applies(...input)) {
      writeSync(2, `step ${name} ${input[0] ?? ''}\n`);
      if (++steps === Number(FAULT_AT)) {
        if (FAULT === 'kill') process.kill(process.pid, 'SIGKILL');
        throw Object.assign(new Error('The disk failed.'), { code: 'EIO' });
      }
    }
    return original.apply(this, input);
  };
};

const handle = await files.open(process.execPath);
await handle.close();
watch(Object.getPrototypeOf(handle), 'sync');
watch(files, 'rename');
watch(files, 'copyFile');
watch(files, 'rm', (path) => !path.includes('.unfinished'));
watch(Database.prototype, 'pragma', (sql) => /checkpoint|integrity/.test(sql));
syncBuiltinESMExports();
