import assert from 'node:assert/strict';
import test from 'node:test';
import { runInChildProcess } from '../childProcess.js';
import { HOSTILE_FILES } from './support/hostileFiles.js';
import { clubFor } from './support/index.js';

test('each hostile file is read, or refused with its limit, while members go on writing', async (t) => {
  const { office, addMember } = await clubFor(t, { onDisk: true });
  const member = await addMember();
  for (const [name, [path, make, refusal]] of Object.entries(HOSTILE_FILES)) {
    const [{ status, body }, write] = await Promise.all([
      office.post(`${path}?dry_run=true`, Buffer.from(make())),
      member.patch('/me', { club: name }),
    ]);
    assert.deepEqual([status, write.status], [refusal ? 413 : 200, 200], name);
    if (refusal) assert.match(body.error.message, refusal);
  }
});

test('work that takes too long or fills its heap is stopped, and says so', async () => {
  const run = (code, seconds) =>
    runInChildProcess(`data:text/javascript,export const work = () => { ${code} }`, 'work', null, {
      limit: { seconds, until: 'saving' },
    });
  await assert.rejects(run('for (;;);', 1), /needs more than 1 seconds/);
  await assert.rejects(
    run('for (const all = []; ; ) all.push(Array(1e6).fill(0.5));', 60),
    /too much memory/,
  );
});
