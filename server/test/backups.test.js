import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { DAY, today } from '../clock.js';
import { MIGRATIONS } from '../migrations/index.js';
import { isIntact } from '../models/files.js';
import { backUpIfDue } from '../storage/backups.js';
import { databaseIn, openDatabase } from '../storage/dataFolder.js';
import {
  addBackups,
  assertRefused,
  backupsIn,
  dailyOf,
  damageIndex,
  damageTable,
  FIXTURE,
  fixtureFolder,
  folderThatFailsBackups,
  openOffice,
  valueIn,
  withFileLimit,
} from './support/folders.js';
import { eventually, runCommand, temporaryFolder } from './support/index.js';

const dailies = (year, count) =>
  Array.from({ length: count }, (_, at) => dailyOf(`${year}-01-${10 + at}`));

const backupState = async (office) => (await office.read('/admin/overview')).backup;

test('a backup is made once a day, and 14 days of them stay', async () => {
  const folder = fixtureFolder();
  const old = dailies(2020, 20);
  addBackups(folder, [...old, '2020-01-01T000000000Z-before-migration.sqlite', 'mine.sqlite']);
  await backUpIfDue(databaseIn(folder));
  await backUpIfDue(databaseIn(folder));
  const names = backupsIn(folder);
  assert.deepEqual(names.toSpliced(13, 1), [...old.slice(7), 'mine.sqlite']);
  assert.ok(isIntact(join(folder, 'backups', names[13])));
});

for (const damage of [damageIndex, damageTable]) {
  test(`after ${damage.name}, no backup is written and none is pushed out`, async () => {
    const [folder, elsewhere] = [fixtureFolder(), temporaryFolder()];
    addBackups(folder, dailies(2020, 14));
    damage(databaseIn(folder));
    await assert.rejects(backUpIfDue(databaseIn(folder)), /is damaged/);
    assert.deepEqual(backupsIn(folder), dailies(2020, 14));
    await assertRefused(
      runCommand(folder, ['backup', join(elsewhere, 'copy.sqlite')]),
      /is damaged.*newest good backup is \S+2020-01-23/s,
    );
    assert.deepEqual(readdirSync(elsewhere), []);
  });
}

test('a backup is synced before it gets its name, and its name after', async () => {
  const watcher = new URL('support/fileFaults.js', import.meta.url);
  const words = ['backup', join(temporaryFolder(), 'copy.sqlite')];
  const environment = { NODE_OPTIONS: `--import=${watcher}` };
  const { output } = await runCommand(fixtureFolder(), words, { environment });
  assert.deepEqual(output.match(/(?<=^step )\w+/gm), ['sync', 'rename', 'sync']);
});

test('failed starts keep one copy from before the migration, and push out no other', async () => {
  const folder = fixtureFolder();
  const file = databaseIn(folder);
  const start = (...later) => openDatabase(file, { migrations: [...MIGRATIONS, ...later] });
  const working = { name: '998.js', up: (db) => db.schema.dropTable('vehicles'), down() {} };
  const failing = { name: '999.js', up: () => Promise.reject(new Error('No luck')), down() {} };
  addBackups(folder, dailies(2020, 14));
  await (await start(working)).destroy();
  for (let tries = 0; tries < 3; tries++) await assert.rejects(start(working, failing), /No luck/);

  const names = backupsIn(folder);
  assert.deepEqual(names.slice(0, 14), dailies(2020, 14));
  assert.deepEqual(
    names.slice(14).map((name) => name.slice(22)),
    Array(2).fill('before-migration.sqlite'),
  );
  assert.equal(valueIn(join(folder, 'backups', names[14]), 'select count(*) from vehicles'), 4);
});

test('files dated in the future push out nothing, and never stand in for a day’s backup', async (t) => {
  const folder = fixtureFolder();
  const planted = [...dailies(2020, 13), ...dailies(2999, 14)];
  addBackups(folder, planted);
  const made = () => backupsIn(folder).filter((name) => !planted.includes(name));
  await backUpIfDue(databaseIn(folder));
  assert.equal(backupsIn(folder).length, 28);
  assert.ok(made()[0].startsWith(today()));

  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2999-01-10') + DAY / 2 });
  await backUpIfDue(databaseIn(folder));
  assert.match(made()[1], /^2999-01-10T12/);
});

test('Overview tells of a damaged database, across a restart, until it is mended', async (t) => {
  const folder = fixtureFolder();
  const first = await openOffice(t, folder);
  const made_at = await eventually(async () => (await backupState(first.office)).made_at);
  assert.deepEqual(await backupState(first.office), { made_at, failure: null });
  await first.stop();

  // Today's backup is made, so only the record of the failure can tell.
  damageIndex(databaseIn(folder));
  await runCommand(folder, ['backup', join(temporaryFolder(), 'copy.sqlite')]);
  const second = await openOffice(t, folder);
  const state = await backupState(second.office);
  assert.equal(state.made_at, made_at);
  assert.match(state.failure.cause, /is damaged/);
  await second.stop();

  await runCommand(folder, ['restore', FIXTURE]);
  const { office } = await openOffice(t, folder);
  await eventually(async () => !(await backupState(office)).failure);
  assert.ok((await backupState(office)).made_at > made_at);
  assert.equal(backupsIn(folder).filter((name) => name.includes('daily')).length, 1);
});

test('Overview tells of a failure that the disk has no room to record', async (t) => {
  const folder = await folderThatFailsBackups();
  mkdirSync(join(folder, 'backup-state.json'));
  const { office } = await openOffice(t, folder);
  const failure = await eventually(async () => (await backupState(office)).failure);
  assert.match(failure.cause, /backups/);
  assert.equal((await backupState(office)).made_at, null);
});

test('on a full disk, export and backup leave no file', async () => {
  const folder = fixtureFolder(`
    with recursive cars (number) as (select 11000 union select number + 1 from cars limit 5000)
    insert into vehicles (vin_number, options, updated_at) select number, '[]', '' from cars`);
  const elsewhere = temporaryFolder();
  for (const command of ['export', 'backup']) {
    const words = [command, join(elsewhere, 'copy')];
    await assertRefused(runCommand(folder, words, withFileLimit(100)), /too large|disk/);
    assert.deepEqual(readdirSync(elsewhere), []);
  }
});
