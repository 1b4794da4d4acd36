import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { runInChildProcess } from '../childProcess.js';
import { requestScrub, scrubFile, scrubIsDue, withoutCheckpoints } from '../models/scrubbing.js';
import { eraseAccount } from '../services/erasure.js';
import { openDatabase } from '../storage/dataFolder.js';
import { digest } from '../tokens.js';
import { clubFor, PASSWORD, temporaryFolder } from './support/index.js';

const namesOnDisk = async ({ context: { db, file } }, names) => {
  while (await scrubIsDue(db)) await sleep(20);
  // In another process: closing the file here would drop the server's locks on it.
  const bytes = execFileSync('cat', [file, `${file}-wal`], { maxBuffer: Infinity });
  return names.filter((name) => bytes.includes(name));
};

test('an erased member’s name leaves the file and its log', async (t) => {
  const club = await clubFor(t, { onDisk: true });
  const names = ['zanzibar', 'quixote', 'xenakis', 'remains'];
  const add = (at, status) => club.addMember({ last_name: names[at], status });
  const [leaver, deleted, rejected] = [
    await add(0, 'verified'),
    await add(1, 'verified'),
    await add(2, 'pending'),
    await add(3, 'verified'),
  ];
  await leaver.delete('/me', { password: PASSWORD });
  assert.deepEqual(await namesOnDisk(club, names), names.slice(1));
  await club.office.delete(`/admin/members/${deleted.id}`);
  await club.office.post(`/admin/members/${rejected.id}/reject`);
  assert.deepEqual(await namesOnDisk(club, names), ['remains']);
});

test('so do the copies that SQLite left behind when it rearranged its pages', async (t) => {
  const club = await clubFor(t, { onDisk: true });
  const names = Array.from({ length: 1500 }, (_, at) =>
    digest(String(at))
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 10 + (at % 9)),
  );
  const members = await club.addMembers(
    names.map((name) => ({
      last_name: name,
      login_id: name,
      email: `${name}@example.org`,
    })),
  );
  const leavers = members.filter((_, at) => at % 3 === 0);
  await club.context.write(async (trx) => {
    for (const { id } of leavers) await eraseAccount(trx, id);
  });
  assert.deepEqual(
    await namesOnDisk(
      club,
      leavers.map(({ last_name }) => last_name),
    ),
    [],
  );
});

test('a scrub succeeds beside a server that is busy with checkpoints of its own', async () => {
  const file = join(temporaryFolder(), 'club.sqlite');
  await (await openDatabase(file)).destroy();
  const server = new Database(file);
  server.exec('create table ballast as select randomblob(8000000)');
  const scrubbing = new URL('../models/scrubbing.js', import.meta.url);
  for (let round = 0; round < 3; round++) {
    server.exec('update club set unscrubbed = 1');
    let finished = false;
    const scrub = runInChildProcess(scrubbing, 'scrubFile', file).finally(() => (finished = true));
    const work = async () => {
      for (; !finished; await sleep(0)) server.pragma('wal_checkpoint(PASSIVE)');
    };
    await Promise.all([scrub, work()]);
    assert.equal(server.prepare('select unscrubbed from club').pluck().get(), 0);
  }
  server.close();
});

test('the server leaves checkpoints to a scrub, and takes them up again even if it fails', async () => {
  const file = join(temporaryFolder(), 'club.sqlite');
  const db = await openDatabase(file);
  const BALLAST = 8_000_000;
  const failing = async () => {
    await db.raw(`create table ballast as select randomblob(${BALLAST})`);
    throw new Error('Cut short');
  };
  await assert.rejects(withoutCheckpoints(db, failing), /Cut short/);
  assert.ok(statSync(file).size < BALLAST);
  await requestScrub(db);
  assert.ok(statSync(file).size > BALLAST);
  await db.destroy();
});

test('a damaged file is not written anew, which would hide the damage', async () => {
  const file = join(temporaryFolder(), 'club.sqlite');
  await (await openDatabase(file)).destroy();
  new Database(file).exec('pragma ignore_check_constraints = on; update club set id = 2').close();
  await assert.rejects(scrubFile(file), /damaged/);
});
