import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import {
  copyFileSync,
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import Database from 'better-sqlite3';
import { HOUR } from '../clock.js';
import { MIGRATIONS } from '../migrations/index.js';
import { isIntact } from '../models/files.js';
import { databaseIn } from '../storage/dataFolder.js';
import { restore } from '../services/restoring/restore.js';
import {
  addBackups,
  assertRefused,
  backupsIn,
  dailyOf,
  damageIndex,
  FIXTURE,
  fixtureFolder,
  openOffice,
  valueIn,
} from './support/folders.js';
import {
  clientFor,
  eventually,
  PASSWORD,
  runCommand,
  startServer,
  temporaryFolder,
  times,
} from './support/index.js';

const COUNTER = "select seq from sqlite_sequence where name = 'updates'";
const CLUB_NAME = 'select name from club';

const signIn = async (address) => {
  const harper = { login_id: 'harper', password: PASSWORD };
  const { body } = await clientFor(address).post('/auth/login', harper);
  return { id: body.member_id, ...clientFor(address, body.access_token) };
};

const submit = async (member) =>
  (await member.post('/updates', { type: 'comment', text: 'Hello' })).body.reference;

/** As a killed server leaves it: the last change is in the log alone. */
const crashedFolder = () => {
  const [running, crashed] = [fixtureFolder(), temporaryFolder()];
  const database = new Database(databaseIn(running));
  database.exec("pragma journal_mode = WAL; update club set name = 'In the log'");
  cpSync(running, crashed, { recursive: true });
  database.close();
  return crashed;
};

test('a restore ends sessions and codes, repeats no reference, and says what it carried forward', async (t) => {
  const folder = fixtureFolder();
  const backup = join(temporaryFolder(), 'backup.sqlite');
  const before = await openOffice(t, folder);
  const member = await signIn(before.address);
  const { code } = (await before.office.post(`/admin/members/${member.id}/reset-code`)).body;
  await runCommand(folder, ['backup', backup]);
  assert.equal(await submit(member), 'UPD-0003');
  await member.patch('/me/released', { withdraw: ['city'] });
  await before.stop('SIGKILL');

  const { output } = await runCommand(folder, ['restore', backup]);
  const { address, office } = await openOffice(t, folder);
  assert.equal((await clientFor(address, member.token).get('/me')).status, 401);
  assert.equal((await clientFor(address, before.office.token).get('/admin/overview')).status, 401);
  const reset = { login_id: 'harper', code, password: 'another long password' };
  assert.equal((await clientFor(address).post('/auth/reset', reset)).code, 'wrong_code');
  assert.equal(await submit(await signIn(address)), 'UPD-0004');
  assert.equal((await office.read('/admin/history')).items[0].action, 'restore');
  assert.match(output, /Withdrawn details: 1\n +Blocks: 0/);
  assert.doesNotMatch(output, /UPD/);
});

test('references go on from a backup that had none, and never go back', async () => {
  const noUpdates = "delete from updates; delete from sqlite_sequence where name = 'updates'";
  for (const [inFolder, inBackup] of [
    ['', noUpdates],
    [noUpdates, ''],
  ]) {
    const folder = fixtureFolder(inFolder);
    await restore(folder, databaseIn(fixtureFolder(inBackup)));
    assert.equal(valueIn(databaseIn(folder), COUNTER), 2);
  }
});

test('a restore replaces a database too damaged to read, and keeps its bytes', async () => {
  const folder = temporaryFolder();
  const later = fixtureFolder("update sqlite_sequence set seq = 40 where name = 'updates'");
  copyFileSync(databaseIn(later), addBackups(folder, [dailyOf('2020-01-01')])[0]);
  writeFileSync(databaseIn(folder), 'not a database'.repeat(1000));
  await assertRefused(runCommand(folder, ['serve']), /cannot be read.*newest good backup/s);
  const { output } = await runCommand(folder, ['restore', FIXTURE]);
  assert.match(output, /UPD references may be issued again/);
  assert.match(readFileSync(output.match(/is now (.*)/)[1], 'utf8'), /^not a database/);
  assert.equal(valueIn(databaseIn(folder), COUNTER), 40);
});

test('a later release migrates a backup of 1.0.0 before the swap, or changes nothing', async () => {
  const folder = crashedFolder();
  const under = (up) =>
    restore(folder, FIXTURE, { migrations: [...MIGRATIONS, { name: '999.js', up, down() {} }] });
  await assert.rejects(
    under(() => Promise.reject(new Error('No luck'))),
    /No luck/,
  );
  assert.equal(valueIn(databaseIn(folder), CLUB_NAME), 'In the log');
  await under((db) => db.schema.renameTable('vehicles', 'cars'));
  assert.equal(valueIn(databaseIn(folder), 'select count(*) from cars'), 4);

  // And back again, under the release before.
  assert.equal((await runCommand(folder, ['restore', FIXTURE])).code, 0);
  assert.equal(valueIn(databaseIn(folder), 'select count(*) from vehicles'), 4);
});

test('a restore refuses while another program has the database open', async () => {
  const folder = crashedFolder();
  const other = new Database(databaseIn(folder));
  other.prepare(CLUB_NAME).get();
  await assertRefused(runCommand(folder, ['restore', FIXTURE]), /Another program has/);
  other.close();
  assert.equal(valueIn(databaseIn(folder), CLUB_NAME), 'In the log');
});

for (const FAULT of ['kill', 'fail']) {
  test(`a ${FAULT} at any step of a restore leaves the old database or the new, whole`, async () => {
    const NODE_OPTIONS = `--import=${new URL('support/fileFaults.js', import.meta.url)}`;
    const backup = databaseIn(fixtureFolder("update club set name = 'Restored'"));
    const run = (folder, FAULT_AT) =>
      runCommand(folder, ['restore', backup], { environment: { NODE_OPTIONS, FAULT, FAULT_AT } });
    const all = (await run(crashedFolder(), 0)).output.match(/^step .*/gm);
    // Up to the sync that follows the swap. The steps after that are a backup's.
    const steps = all.slice(0, all.findIndex((step) => /rename.*club.sqlite/.test(step)) + 2);

    const found = await times(steps.length, async (at) => {
      const folder = crashedFolder();
      const file = databaseIn(folder);
      assert.equal((await run(folder, at + 1)).code, FAULT === 'kill' ? null : 1, steps[at]);
      assert.ok(isIntact(file), steps[at]);
      const name = valueIn(file, CLUB_NAME);
      if (name !== 'Restored') await restore(folder, backup);
      assert.equal(valueIn(file, CLUB_NAME), 'Restored');
      for (const kept of backupsIn(folder).filter((one) => one.endsWith('restore.sqlite'))) {
        assert.equal(valueIn(join(folder, 'backups', kept), CLUB_NAME), 'In the log');
      }
      return name;
    });
    assert.deepEqual([...new Set(found)], ['In the log', 'Restored']);
  });
}

for (const [state, lose] of Object.entries({
  missing: rmSync,
  empty: (file) => writeFileSync(file, ''),
})) {
  test(`with its database ${state}, a club does not start afresh, and is told how to restore`, async (t) => {
    const folder = join(temporaryFolder(), "the club's data");
    const days = ['2020-01-01', '2020-01-02', '2020-01-03', '2999-01-01'];
    const [, good, damaged] = addBackups(folder, days.map(dailyOf));
    damageIndex(damaged);
    copyFileSync(FIXTURE, databaseIn(folder));
    lose(databaseIn(folder));

    await assertRefused(runCommand(folder, ['admin', 'add', 'deputy']), /newest good backup/);
    const output = await assertRefused(runCommand(folder, ['serve']), /missing or empty/);
    assert.ok(output.includes(`newest good backup is ${good}.`), output);
    assert.equal(existsSync(databaseIn(folder)), state === 'empty');
    execSync(output.match(/DATA_DIR=.*/)[0]);
    const { office } = await openOffice(t, folder);
    assert.equal((await office.read('/admin/overview')).cars, 4);
  });
}

test('backups that are all damaged still stop a new club from starting', async () => {
  const folder = temporaryFolder();
  damageIndex(addBackups(folder, [dailyOf('2020-01-01')])[0]);
  await assertRefused(runCommand(folder, ['serve']), /no good backup.*move \S+ away/s);
});

test('into a fresh club, a restore hides all details until confirmed, and is backed up', async (t) => {
  const folder = temporaryFolder();
  const fresh = await startServer(folder);
  await eventually(() => existsSync(join(folder, 'backup-state.json')));
  await fresh.stop();
  const backup = join(temporaryFolder(), 'backup.sqlite');
  await runCommand(fixtureFolder(), ['backup', backup]);
  utimesSync(backup, 0, 0);
  assert.match((await runCommand(folder, ['restore', backup])).output, /review the owners/);
  assert.equal(
    valueIn(join(folder, 'backups', backupsIn(folder).at(-1)), 'select count(*) from vehicles'),
    4,
  );

  const { address, office } = await openOffice(t, folder);
  const { restore: notice, backup: state } = await office.read('/admin/overview');
  assert.ok(
    Date.now() - Date.parse(notice.backup_made_at) < HOUR && state.made_at > notice.restored_at,
  );
  const harper = await signIn(address);
  const { released, to_confirm, city } = await harper.read('/me');
  assert.deepEqual([released, to_confirm.includes('city'), city], [[], true, 'Austin']);
  const { body } = await harper.patch('/me/released', { release: to_confirm });
  assert.deepEqual([body.released, body.to_confirm], [to_confirm, []]);
  await office.delete('/admin/overview/restore');
  assert.equal((await office.read('/admin/overview')).restore, null);
});

test('what an earlier release deleted without a record does not come back either', async () => {
  const folder = fixtureFolder(
    "pragma foreign_keys = on; delete from messages where state = 'held'; delete from members where login_id = 'harper'",
  );
  await restore(folder, FIXTURE);
  await restore(folder, FIXTURE);
  const value = (sql) => valueIn(databaseIn(folder), sql);
  assert.equal(value("select count(*) from messages where state = 'held'"), 0);
  assert.equal(value("select status from members where login_id = 'harper'"), 'suspended');
});

test('with no DATA_DIR, a restore makes no new club', async () => {
  const cwd = temporaryFolder();
  await assertRefused(runCommand('', ['restore', FIXTURE], { cwd }), /Set DATA_DIR/);
  assert.deepEqual(readdirSync(cwd), []);
});
