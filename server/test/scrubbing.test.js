import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import Database from 'better-sqlite3';
import { emptyLog, requestScrub, rewriteFile, withoutCheckpoints } from '../models/scrubbing.js';
import { eraseAccount } from '../services/erasure.js';
import { openDatabase } from '../storage/dataFolder.js';
import { rewriteDaily } from '../storage/scrubber.js';
import { digest } from '../tokens.js';
import { clubFor, eventually, PASSWORD, temporaryFolder } from './support/index.js';

const namesOnDisk = async ({ context: { file } }, names) => {
  await eventually(() => statSync(`${file}-wal`).size === 0);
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

test('the daily rewrite removes the copies that SQLite left when it rearranged its pages', async (t) => {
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
  await rewriteDaily(club.db, club.context.file);
  await club.office.delete(`/admin/members/${members[1].id}`);
  await rewriteDaily(club.db, club.context.file);
  const { erasures, erasures_rewritten } = await club.db('club').first();
  assert.equal(erasures - erasures_rewritten, 1, 'a second erasure waits for the next day');
  assert.deepEqual(
    await namesOnDisk(
      club,
      leavers.map(({ last_name }) => last_name),
    ),
    [],
  );
});

test('while another program reads, writes go on, and the log is emptied afterwards', async (t) => {
  const club = await clubFor(t, { onDisk: true });
  const [leaver, other] = [await club.addMember({ last_name: 'zanzibar' }), await club.addMember()];
  const reader = new Database(club.context.file);
  t.after(() => reader.close());
  reader.exec('begin; select * from members');
  await leaver.delete('/me', { password: PASSWORD });
  assert.equal(await emptyLog(club.db), false);
  assert.equal((await other.patch('/me', { city: 'Leeds' })).status, 200);
  reader.exec('commit');
  assert.deepEqual(await namesOnDisk(club, ['zanzibar']), []);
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
  assert.throws(() => rewriteFile(file), /damaged/);
});
