import assert from 'node:assert/strict';
import test from 'node:test';
import { createLog } from '../log.js';
import { runInChildProcess } from '../childProcess.js';

test('a crash in a child process leaves its cause, for the terminal and the log', async () => {
  const crashing = `export const crash = () =>
    new Promise(() => setTimeout(() => { throw new Error(['The', 'cause'].join(' ')); }));`;
  const url = `data:text/javascript,${encodeURIComponent(crashing)}`;
  const error = await runInChildProcess(url, 'crash').catch((thrown) => thrown);
  assert.match(error.message, /cut short \(1\).*The cause/s);

  const lines = [];
  createLog({ write: (line) => lines.push(line) }).error(error, 'It failed');
  assert.match(lines[0], /The cause/);
});
